import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SECOND_MS } from '../../domain/time/elapsedTime';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import type { Playback } from './usePlayback';

const MAXIMUM_STEP_COUNT = 500;
const ADJUSTMENT_COUNT = 20;
const RATE_OPTIONS = [1, 10, 60].map((value) => ({ value, label: `${value}×` }));

interface PlaybackControlsProps {
  playback: Playback;
  startedAtMs: number;
  durationMs: number;
}

export function PlaybackControls({
  playback,
  startedAtMs,
  durationMs,
}: PlaybackControlsProps): ReactElement {
  const { accentColor } = usePalette();
  const { offsetMs, isPlaying } = playback;
  const isSinglePoint = durationMs === 0;
  // Android's slider needs at least one step.
  const durationSeconds = Math.max(1, Math.ceil(durationMs / SECOND_MS));
  const offsetText = formatDuration(offsetMs);
  const durationText = formatDuration(durationMs);
  const seekToSecond = (seconds: number): void => playback.seekTo(seconds * SECOND_MS);
  return (
    <>
      <View style={styles.scrubber}>
        <AppSlider
          label="Position in the trip"
          valueText={`${offsetText} of ${durationText}`}
          maximumValue={durationSeconds}
          step={Math.ceil(durationSeconds / MAXIMUM_STEP_COUNT)}
          adjustmentStep={Math.ceil(durationSeconds / ADJUSTMENT_COUNT)}
          value={Math.ceil(offsetMs / SECOND_MS)}
          isDisabled={isSinglePoint}
          onDrag={seekToSecond}
          onCommit={seekToSecond}
        />
        <View style={styles.times}>
          <AppText variant="caption" tone="secondary" style={styles.time}>
            {offsetText} · at {formatClockTime(startedAtMs + offsetMs)}
          </AppText>
          <AppText variant="caption" tone="secondary" style={styles.time}>
            {durationText}
          </AppText>
        </View>
      </View>
      <View style={styles.transport}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          tone="onAccent"
          iconSize={30}
          disabled={isSinglePoint}
          onPress={playback.togglePlayback}
          style={[styles.playButton, { backgroundColor: accentColor }]}
        />
        <SegmentedControl
          label="Replay speed"
          options={RATE_OPTIONS}
          selectedValue={playback.rate}
          onSelect={playback.setRate}
          style={styles.rates}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrubber: { marginTop: -SPACING.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.xs },
  time: { fontVariant: ['tabular-nums'] },
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  playButton: {
    width: TOUCH_TARGET.underWay,
    height: TOUCH_TARGET.underWay,
    borderRadius: RADIUS.pill,
  },
  rates: { flex: 1 },
});
