import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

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
  style: StyleProp<ViewStyle>;
}

/** The panels over the map. Touches between them reach the map. */
export function MapControls({
  isHeadingUp,
  hasHeading,
  isFollowing,
  onToggleOrientation,
  onRecenter,
  style,
}: MapControlsProps): ReactElement {
  const hasImagery = useServices().deviceProfile.mapProvider !== null;
  const isRecording = useStoreValue('trips', ({ recording }) => recording !== null);
  const [stopResult, setStopResult] = useState<{ trip: Trip | null } | null>(null);
  return (
    <View style={[styles.controls, style]}>
      <View style={styles.row}>
        <SpeedCard />
        {hasImagery && (
          <OrientationButton isHeadingUp={isHeadingUp} onPress={onToggleOrientation} />
        )}
      </View>
      <View style={[styles.notices, useIsLandscape() && styles.noticesBesideSpeed]}>
        {stopResult && !isRecording ? (
          <TripStoppedNotice trip={stopResult.trip} onClose={() => setStopResult(null)} />
        ) : (
          <MapNotices isHeadingMissing={isHeadingUp && !hasHeading} />
        )}
      </View>
      <View style={styles.row}>
        <RecordControl onStop={(trip) => setStopResult({ trip })} />
        {hasImagery && <RecenterButton isFollowing={isFollowing} onPress={onRecenter} />}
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
  // Under the top row rather than above the bottom one, where the map's legal label sits.
  notices: { flex: 1, pointerEvents: 'box-none' },
  noticesBesideSpeed: { position: 'absolute', top: 0, left: '29%', right: '23%' },
});
