import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveAlertBanner } from '../../components/alerts/ActiveAlertBanner';
import { ImageryStatusBar } from '../../components/map/ImageryStatusBar';
import type { Pin } from '../../domain/pins/pin';
import { useBoatHeading } from '../../hooks/useBoatHeading';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { LiveMap } from './LiveMap';
import { MapControls } from './MapControls';
import { PinSheet } from './pins/PinSheet';

/** In landscape the pin sheet leaves this share of the map's width free for the pin. */
const PIN_AREA_WIDTH_RATIO = 0.3;

export function MapScreen(): ReactElement {
  const { pins } = useServices();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const headingDeg = useBoatHeading();
  const [isFollowing, setIsFollowing] = useState(true);
  const [isHeadingUp, setIsHeadingUp] = useState(false);
  const [editedPin, setEditedPin] = useState<Pin | null>(null);
  const [screenSize, handleScreenLayout] = useLayoutSize();
  const [bannerSize, handleBannerLayout] = useLayoutSize();
  const [topPanelsSize, handleTopPanelsLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  // The map is mounted anew on each visit, so it starts on the boat.
  useFocusEffect(useCallback(() => setIsFollowing(true), []));

  const sideInsets = { left: insets.left + SPACING.md, right: insets.right + SPACING.md };
  const bannerTop = insets.top + SPACING.sm;
  const controlsTop = bannerTop + bannerSize.height;
  const controlsBottom = insets.bottom + SPACING.md;
  const sheetLeft = isLandscape ? screenSize.width * PIN_AREA_WIDTH_RATIO : 0;
  const controlsPadding = {
    top: controlsTop + topPanelsSize.height,
    bottom: controlsBottom + TOUCH_TARGET.underWay,
  };
  const sheetPadding = isLandscape
    ? { top: controlsTop, right: screenSize.width - sheetLeft }
    : { top: controlsTop, bottom: sheetHeight };

  return (
    <View onLayout={handleScreenLayout} style={styles.screen}>
      <ImageryStatusBar />
      <LiveMap
        boatHeadingDeg={headingDeg}
        mapHeadingDeg={isHeadingUp ? (headingDeg ?? 0) : 0}
        isFollowing={isFollowing}
        editedPin={editedPin}
        padding={{ ...insets, ...(editedPin ? sheetPadding : controlsPadding) }}
        onPan={() => setIsFollowing(false)}
        onLongPress={(coordinate) => setEditedPin(pins.createDraftPin(coordinate))}
        onPinPress={setEditedPin}
      />
      {editedPin ? (
        <PinSheet
          key={editedPin.id}
          pin={editedPin}
          screenHeight={screenSize.height}
          topInset={controlsTop}
          leftInset={sheetLeft}
          onHeightChange={setSheetHeight}
          onClose={() => setEditedPin(null)}
        />
      ) : (
        <MapControls
          isHeadingUp={isHeadingUp}
          hasHeading={headingDeg !== null}
          isFollowing={isFollowing}
          onToggleOrientation={() => setIsHeadingUp(!isHeadingUp)}
          onRecenter={() => setIsFollowing(true)}
          onTopPanelsLayout={handleTopPanelsLayout}
          style={{ ...sideInsets, top: controlsTop, bottom: controlsBottom }}
        />
      )}
      {/* Last, so that an alarm can be acknowledged while the pin sheet is open. */}
      <View
        onLayout={handleBannerLayout}
        style={[styles.bannerSlot, sideInsets, { top: bannerTop }]}
      >
        <ActiveAlertBanner style={styles.banner} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bannerSlot: { position: 'absolute' },
  banner: { marginBottom: SPACING.sm },
});
