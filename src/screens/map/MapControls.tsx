import { type ReactElement, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { RecenterButton } from '../../components/map/RecenterButton';
import type { Trip } from '../../domain/trips/trip';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { MapNotices } from './MapNotices';
import { OrientationButton } from './OrientationButton';
import { RecordControl } from './RecordControl';
import { SpeedCard } from './SpeedCard';
import { TripStoppedNotice } from './TripStoppedNotice';

interface MapControlsProps {
  isHeadingUp: boolean;
  hasHeading: boolean;
  isFollowing: boolean;
  onToggleOrientation: () => void;
  onRecenter: () => void;
  /** Reports the size of the panels at the top, which the boat has to stay clear of. */
  onTopPanelsLayout: (event: LayoutChangeEvent) => void;
  style: StyleProp<ViewStyle>;
}

/** The panels over the map. Touches between them reach the map. */
export function MapControls({
  isHeadingUp,
  hasHeading,
  isFollowing,
  onToggleOrientation,
  onRecenter,
  onTopPanelsLayout,
  style,
}: MapControlsProps): ReactElement {
  const hasImagery = useServices().deviceProfile.mapProvider !== null;
  const isRecording = useStoreValue('trips', ({ recording }) => recording !== null);
  const [stopResult, setStopResult] = useState<{ trip: Trip | null } | null>(null);
  const isLandscape = useIsLandscape();
  // At the top, because the map's legal label sits above the bottom row.
  const notice =
    stopResult && !isRecording ? (
      <TripStoppedNotice trip={stopResult.trip} onClose={() => setStopResult(null)} />
    ) : (
      <MapNotices isHeadingMissing={isHeadingUp && !hasHeading} />
    );
  const orientationButton = hasImagery && (
    <OrientationButton isHeadingUp={isHeadingUp} onPress={onToggleOrientation} />
  );
  return (
    <View style={[styles.controls, style]}>
      <View testID="map-top-panels" onLayout={onTopPanelsLayout} style={styles.topPanels}>
        <View style={styles.row}>
          <SpeedCard />
          {isLandscape ? <View style={styles.noticeInRow}>{notice}</View> : orientationButton}
        </View>
        {!isLandscape && notice}
      </View>
      <View style={styles.row}>
        <RecordControl onStop={(trip) => setStopResult({ trip })} />
        <View style={styles.row}>
          {isLandscape && orientationButton}
          {hasImagery && <RecenterButton isFollowing={isFollowing} onPress={onRecenter} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // On the smallest screens the notice is cut, and the bottom row stays in reach.
  topPanels: { flexShrink: 1, overflow: 'hidden', gap: SPACING.sm, pointerEvents: 'box-none' },
  noticeInRow: { flex: 1, pointerEvents: 'box-none' },
});
