import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SeriesLine } from '../../components/charts/SeriesLine';
import { COOLANT_HISTORY_DURATION_MS } from '../../domain/engine/coolant';
import { FRAME_TIMEOUT_MS } from '../../domain/engine/engineState';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { getToneColor, type Tone } from '../../theme/palettes';

/** The least that the chart shows under the threshold, so that sensor noise looks flat. */
const MINIMUM_SPAN_C = 25;
const FLOOR_MARGIN_C = 5;
/** Room for the dot on the latest sample. */
const EDGE_INSET = 4;

/** The last 5 minutes under a dashed threshold line. Its shape is the same in °C and °F. */
export const CoolantTrend = memo(function CoolantTrend({ tone }: { tone: Tone }): ReactElement {
  const palette = usePalette();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const coolantWarnC = useSetting('coolantWarnC');
  const history = useStoreValue('engine', ({ coolantHistory }) => coolantHistory);

  const values = history.map(({ value }) => value);
  const floorC = Math.min(coolantWarnC - MINIMUM_SPAN_C, Math.min(...values) - FLOOR_MARGIN_C);
  const scaleValue = scaleLinear([floorC, Math.max(coolantWarnC, ...values)], [height, EDGE_INSET]);
  const endMs = history.at(-1)?.timestampMs ?? 0;
  const scaleTime = scaleLinear(
    [endMs - COOLANT_HISTORY_DURATION_MS, endMs],
    [0, width - EDGE_INSET],
  );
  const thresholdY = scaleValue(coolantWarnC);

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <Svg width={width} height={height}>
        <Line
          x2={width - EDGE_INSET}
          y1={thresholdY}
          y2={thresholdY}
          stroke={palette.criticalColor}
          strokeDasharray="3 4"
        />
        <SeriesLine
          series={history}
          maximumGapMs={FRAME_TIMEOUT_MS}
          scaleTime={scaleTime}
          scaleValue={scaleValue}
          baselineY={height}
          color={getToneColor(palette, tone)}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { position: 'absolute', top: 4, right: 0, bottom: 2, left: 0 },
});
