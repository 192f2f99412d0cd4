import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapWithPanel } from '../../components/map/MapWithPanel';
import { Statistic } from '../../components/Statistic';
import { suppressSpeedNoise } from '../../domain/navigation/fix';
import { getReplayFrame, type ReplayTrack } from '../../domain/trips/replay';
import type { Trip } from '../../domain/trips/trip';
import { RPM_UNIT, SPEED_UNITS, TEMPERATURE_UNITS } from '../../domain/units/displayUnits';
import { formatValue, formatValueWithUnit } from '../../domain/units/formatValue';
import { useSetting } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { ExportControl } from './ExportControl';
import { PlaybackControls } from './PlaybackControls';
import { ReplayMap } from './ReplayMap';
import { usePlayback } from './usePlayback';

const MISSING_CAPTION = 'Not logged';

export function ReplayPlayer({ trip, track }: { trip: Trip; track: ReplayTrack }): ReactElement {
  const speedUnit = SPEED_UNITS[useSetting('speedUnit')];
  const temperatureUnit = TEMPERATURE_UNITS[useSetting('tempUnit')];
  const playback = usePlayback(track.durationMs);
  const frame = getReplayFrame(track, playback.offsetMs);
  const { speedMs: loggedSpeedMs = null, rpm = null, coolantC = null } = frame.point ?? {};
  const speedMs = loggedSpeedMs === null ? null : suppressSpeedNoise(loggedSpeedMs);
  const labelParts = [
    speedMs !== null && formatValueWithUnit(speedMs, speedUnit),
    rpm !== null && formatValueWithUnit(rpm, RPM_UNIT),
  ];
  const markerText = labelParts.filter(Boolean).join(' · ') || 'No data';

  return (
    <MapWithPanel
      renderMap={(padding) => (
        <ReplayMap track={track} frame={frame} markerText={markerText} padding={padding} />
      )}
      footer={<ExportControl trip={trip} />}
    >
      <View style={styles.statistics}>
        <Statistic
          label="Speed"
          valueText={formatValue(speedMs, speedUnit)}
          unit={speedUnit}
          missingCaption={MISSING_CAPTION}
        />
        <Statistic
          label="RPM"
          valueText={formatValue(rpm, RPM_UNIT)}
          missingCaption={MISSING_CAPTION}
        />
        <Statistic
          label="Coolant"
          valueText={formatValue(coolantC, temperatureUnit)}
          unit={temperatureUnit}
          missingCaption={MISSING_CAPTION}
        />
      </View>
      <PlaybackControls
        playback={playback}
        startedAtMs={trip.startedAtMs}
        durationMs={track.durationMs}
      />
    </MapWithPanel>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: SPACING.sm },
});
