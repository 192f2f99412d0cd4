import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ValueText } from '../../../components/ValueText';
import { usePalette } from '../../../hooks/usePalette';
import { useSetting, useStoreValue } from '../../../hooks/useStoreValue';
import { SPACING } from '../../../theme/metrics';
import { getDialRatio } from './dialGeometry';
import type { TachometerProps } from './TachometerProps';

const SEGMENT_COUNT = 28;

const SegmentBar = memo(function SegmentBar({ height }: { height: number }): ReactElement {
  const { accentColor, controlColor, criticalFillColor } = usePalette();
  const rpmMax = useSetting('rpmMax');
  const rpmRedline = useSetting('rpmRedline');
  const litCount = useStoreValue('engine', ({ sample }) =>
    Math.ceil(getDialRatio(sample.rpm ?? 0, rpmMax) * SEGMENT_COUNT),
  );
  const firstRedIndex = Math.floor(getDialRatio(rpmRedline, rpmMax) * SEGMENT_COUNT);

  function renderSegment(index: number): ReactElement {
    const isLit = index < litCount;
    const paint =
      index >= firstRedIndex
        ? { backgroundColor: criticalFillColor, opacity: isLit ? 1 : 0.45 }
        : { backgroundColor: isLit ? accentColor : controlColor };
    return <View key={index} style={[styles.segment, paint]} />;
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.segments, { height }]}>{range(SEGMENT_COUNT).map(renderSegment)}</View>
      <View style={styles.scale}>
        <AppText variant="caption" tone="secondary">
          0
        </AppText>
        <AppText variant="caption" tone="secondary">
          Redline {rpmRedline} · max {rpmMax}
        </AppText>
      </View>
    </View>
  );
});

export function DigitalTachometer({
  width,
  height,
  valueText,
  caption,
  tone,
}: TachometerProps): ReactElement {
  const fontSize = Math.min(width * 0.31, height * 0.5);
  return (
    <View style={{ width, height }}>
      {caption === null ? (
        <View style={[styles.readout, styles.liveReadout]}>
          <ValueText valueText={valueText} fontSize={fontSize} tone={tone} />
        </View>
      ) : (
        <View style={styles.readout}>
          <ValueText valueText={valueText} fontSize={fontSize / 2} />
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
      )}
      <SegmentBar height={Math.min(36, height * 0.16)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  liveReadout: { alignItems: 'flex-end' },
  bar: { gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: 2 },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
