import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { usePanelStyle } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { SECOND_MS } from '../../domain/time/elapsedTime';
import { formatDuration } from '../../domain/time/formatTime';
import type { Recording } from '../../domain/trips/recording';
import type { Trip } from '../../domain/trips/trip';
import { DISTANCE_UNITS } from '../../domain/units/displayUnits';
import { formatValueWithUnit } from '../../domain/units/formatValue';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { getLocationProblem } from '../../store/permissionState';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';

function RecordingProgress({ recording }: { recording: Recording }): ReactElement {
  const { trip, clockOffsetMs } = recording;
  const unit = DISTANCE_UNITS[useSetting('speedUnit')];
  const elapsedMs = useCurrentTime(SECOND_MS) + clockOffsetMs - trip.startedAtMs;
  const progressTexts =
    trip.pointCount === 0
      ? ['Waiting for GPS']
      : [formatDuration(elapsedMs), formatValueWithUnit(trip.distanceM, unit)];
  return (
    <View
      accessible
      aria-label={['Recording', ...progressTexts].join(', ')}
      style={styles.progress}
    >
      {progressTexts.map((text, index) => (
        <AppText
          key={index}
          variant="figure"
          tone={index === 0 ? 'primary' : 'secondary'}
          style={styles.progressText}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

interface RecordControlProps {
  /** `trip` is null if the recording had no points and was discarded. */
  onStop: (trip: Trip | null) => void;
}

export function RecordControl({ onStop }: RecordControlProps): ReactElement {
  const services = useServices();
  const { controlColor } = usePalette();
  const pillStyle = [usePanelStyle(), styles.pill];
  const recording = useStoreValue('trips', (state) => state.recording);
  const canLocate = useStoreValue('permissions', (state) => getLocationProblem(state) === null);

  if (recording === null) {
    return (
      <View style={pillStyle}>
        <Touchable
          aria-label="Record trip"
          disabled={!canLocate}
          onPress={() => services.recording.startTrip()}
          style={styles.recordButton}
        >
          <Icon name="record-circle-outline" size={24} tone="critical" />
          <AppText variant="heading">Record trip</AppText>
        </Touchable>
      </View>
    );
  }
  return (
    <View style={[pillStyle, styles.recordingPill]}>
      <Icon name="record" size={18} tone="critical" />
      <RecordingProgress recording={recording} />
      <Touchable
        aria-label="Stop recording"
        onPress={() => onStop(services.recording.stopTrip())}
        style={styles.stopTarget}
      >
        <View style={[styles.stopButton, { backgroundColor: controlColor }]}>
          <Icon name="stop" size={18} tone="primary" />
          <AppText variant="control">Stop</AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  recordingPill: { flex: 1, maxWidth: 360, gap: SPACING.xs, paddingLeft: SPACING.md },
  recordButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.underWay - 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
  },
  progress: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  // Two lines fit the pill at the largest text size.
  progressText: { flexShrink: 1, lineHeight: 19 },
  stopTarget: { minHeight: TOUCH_TARGET.underWay - 2, padding: SPACING.xs + 1 },
  stopButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
