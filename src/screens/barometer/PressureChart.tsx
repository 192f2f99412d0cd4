import { scaleLinear, scaleTime } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { SeriesLine } from '../../components/charts/SeriesLine';
import {
  PRESSURE_CHART_DURATION_MS,
  PRESSURE_CHART_GAP_MS,
  type PressureReading,
} from '../../domain/barometer/pressure';
import { formatClockTime } from '../../domain/time/formatTime';
import { type DisplayUnit, toDisplayValue } from '../../domain/units/displayUnits';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';

/** The chart's height for a window's height. */
const getChartHeight = scaleLinear([390, 930], [150, 320]).clamp(true);
const MARGIN = { top: 8, right: 4, bottom: 26, left: 42 };
const TICK_COUNT = 4;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 16;
/** Added above and below the readings, so that a steady day does not look stormy. */
const VALUE_MARGIN_HPA = 1.5;

interface PressureChartProps {
  readings: readonly PressureReading[];
  lowHPa: number;
  highHPa: number;
  unit: DisplayUnit;
}

function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      allowFontScaling={false}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

export function PressureChart({
  readings,
  lowHPa,
  highHPa,
  unit,
}: PressureChartProps): ReactElement {
  const { accentColor, borderColor } = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const height = getChartHeight(useWindowDimensions().height);
  const baselineY = height - MARGIN.bottom;
  const rightX = width - MARGIN.right;
  const endMs = readings.at(-1)?.timestampMs ?? 0;
  const getX = scaleTime([endMs - PRESSURE_CHART_DURATION_MS, endMs], [MARGIN.left, rightX]);
  // In the display unit, so that the grid lines fall on round numbers of that unit.
  const getY = scaleLinear(
    [lowHPa - VALUE_MARGIN_HPA, highHPa + VALUE_MARGIN_HPA].map((hPa) => toDisplayValue(hPa, unit)),
    [baselineY, MARGIN.top],
  ).nice(TICK_COUNT);
  const valueTicks = getY.ticks(TICK_COUNT);
  const formatValueTick = getY.tickFormat(TICK_COUNT, 'f');

  return (
    <View accessible role="img" aria-label="Chart of the last 24 hours" onLayout={handleLayout}>
      <Svg width={width} height={height}>
        {valueTicks.map((tick) => (
          <Line
            key={tick}
            x1={MARGIN.left}
            x2={rightX}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={borderColor}
          />
        ))}
        <SeriesLine
          series={readings}
          maximumGapMs={PRESSURE_CHART_GAP_MS}
          scaleTime={getX}
          scaleValue={(hPa) => getY(toDisplayValue(hPa, unit))}
          baselineY={baselineY}
          color={accentColor}
        />
      </Svg>
      {valueTicks.map((tick) => (
        <AxisLabel
          key={tick}
          text={formatValueTick(tick)}
          style={{ top: getY(tick) - LABEL_HEIGHT / 2 }}
        />
      ))}
      {getX.ticks(TICK_COUNT).map((tick) => (
        <AxisLabel
          key={tick.getTime()}
          text={formatClockTime(tick.getTime())}
          style={{ bottom: 0, left: getX(tick) - LABEL_WIDTH / 2, textAlign: 'center' }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
