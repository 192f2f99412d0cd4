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
        ? { backgroundColor: criticalFillColor, opacity: isLit ? 1 : 0.3 }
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
  return (
    <View style={{ width, height }}>
      <View style={styles.readout}>
        {caption !== null && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
        <View style={styles.value}>
          <ValueText
            valueText={valueText}
            fontSize={Math.min(width * 0.31, height * 0.5)}
            tone={tone}
          />
        </View>
      </View>
      <SegmentBar height={Math.min(36, height * 0.16)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, alignItems: 'flex-end' },
  bar: { gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: 2 },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
