import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { splitAtGaps, type TimedValue } from '../../domain/time/timeSeries';

interface SeriesLineProps {
  series: readonly TimedValue[];
  /** The line breaks between samples that are further apart. */
  maximumGapMs: number;
  scaleTime: (timestampMs: number) => number;
  scaleValue: (value: number) => number;
  baselineY: number;
  color: string;
}

/** A line over a translucent fill, for use inside an `Svg`. */
export function SeriesLine({
  series,
  maximumGapMs,
  scaleTime,
  scaleValue,
  baselineY,
  color,
}: SeriesLineProps): ReactElement {
  const getX = ({ timestampMs }: TimedValue): number => scaleTime(timestampMs);
  const getY = ({ value }: TimedValue): number => scaleValue(value);
  const segments = splitAtGaps(series, maximumGapMs);
  const linePath = segments.map(line(getX, getY).digits(1)).join('');
  const areaPath = segments.map(area(getX, baselineY, getY).digits(1)).join('');
  // A lone sample has no line, and the latest one is marked.
  const dots = segments.flatMap((segment, index) =>
    segment.length === 1 || index === segments.length - 1 ? segment.slice(-1) : [],
  );
  return (
    <G>
      <Path d={areaPath} fill={color} fillOpacity={0.15} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      {dots.map((sample, index) => (
        <Circle key={index} cx={getX(sample)} cy={getY(sample)} r={3} fill={color} />
      ))}
    </G>
  );
}
