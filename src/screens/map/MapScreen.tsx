import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveAlertBanner } from '../../components/alerts/ActiveAlertBanner';
import { ImageryStatusBar } from '../../components/map/ImageryStatusBar';
import type { Pin } from '../../domain/pins/pin';
import type { Trip } from '../../domain/trips/trip';
import { useBoatHeading } from '../../hooks/useBoatHeading';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { LiveMap } from './LiveMap';
import { MapNotices } from './MapNotices';
import { OrientationButton } from './OrientationButton';
import { PinSheet } from './pins/PinSheet';
import { RecenterButton } from './RecenterButton';
import { RecordControl } from './RecordControl';
import { SpeedCard } from './SpeedCard';
import { TripStoppedNotice } from './TripStoppedNotice';

export function MapScreen(): ReactElement {
  const { pins } = useServices();
  const insets = useSafeAreaInsets();
  const headingDeg = useBoatHeading();
  const [isFollowing, setIsFollowing] = useState(true);
  const [isHeadingUp, setIsHeadingUp] = useState(false);
  const [editedPin, setEditedPin] = useState<Pin | null>(null);
  const [stoppedTrip, setStoppedTrip] = useState<{ trip: Trip | null } | null>(null);
  const [bannerSize, handleBannerLayout] = useLayoutSize();
  // The map is mounted anew on each visit, so it starts on the boat.
  useFocusEffect(useCallback(() => setIsFollowing(true), []));

  const sideInsets = { left: insets.left + SPACING.md, right: insets.right + SPACING.md };
  const bannerTop = insets.top + SPACING.sm;
  const controlsTop = bannerTop + bannerSize.height;
  const controlsBottom = insets.bottom + SPACING.md;

  return (
    <View style={styles.screen}>
      <ImageryStatusBar />
      <LiveMap
        boatHeadingDeg={headingDeg}
        mapHeadingDeg={isHeadingUp ? (headingDeg ?? 0) : 0}
        isFollowing={isFollowing}
        editedPin={editedPin}
        padding={{ ...insets, bottom: controlsBottom + TOUCH_TARGET.underWay }}
        onPan={() => setIsFollowing(false)}
        onLongPress={(coordinate) => setEditedPin(pins.createDraftPin(coordinate))}
        onPinPress={setEditedPin}
      />
      <View style={[styles.controls, sideInsets, { top: controlsTop, bottom: controlsBottom }]}>
        <View style={styles.row}>
          <SpeedCard />
          <OrientationButton
            isHeadingUp={isHeadingUp}
            onPress={() => setIsHeadingUp(!isHeadingUp)}
          />
        </View>
        <View style={styles.notices}>
          {stoppedTrip && (
            <TripStoppedNotice {...stoppedTrip} onClose={() => setStoppedTrip(null)} />
          )}
          <MapNotices isHeadingMissing={isHeadingUp && headingDeg === null} />
        </View>
        <View style={styles.row}>
          <RecordControl onStop={(trip) => setStoppedTrip({ trip })} />
          <RecenterButton isFollowing={isFollowing} onPress={() => setIsFollowing(true)} />
        </View>
      </View>
      {editedPin && (
        <PinSheet
          key={editedPin.id}
          pin={editedPin}
          topInset={controlsTop}
          onClose={() => setEditedPin(null)}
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
  controls: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // Under the top row rather than above the bottom one, where the map's legal label sits.
  notices: { flex: 1, width: '100%', maxWidth: 420, gap: SPACING.sm, pointerEvents: 'box-none' },
  bannerSlot: { position: 'absolute' },
  banner: { marginBottom: SPACING.sm },
});
