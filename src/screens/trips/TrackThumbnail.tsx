import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import type { Coordinate } from '../../domain/navigation/geodesy';
import { projectPath } from '../../domain/navigation/simplifyPath';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS } from '../../theme/metrics';

const SIZE = 72;
const DRAWING_SIZE = 50;

/** Centers the outline in the thumbnail, north up, keeping its proportions. */
function fitOutline(outline: Coordinate[]): [x: number, y: number][] {
  const points = projectPath(outline);
  const [westM = 0, eastM = 0] = extent(points, ({ x }) => x);
  const [southM = 0, northM = 0] = extent(points, ({ y }) => y);
  const scale = DRAWING_SIZE / Math.max(eastM - westM, northM - southM, 1);
  return points.map(({ x, y }) => [
    SIZE / 2 + (x - (westM + eastM) / 2) * scale,
    SIZE / 2 - (y - (southM + northM) / 2) * scale,
  ]);
}

export function TrackThumbnail({ outline }: { outline: Coordinate[] }): ReactElement {
  const { accentColor, controlColor } = usePalette();
  const points = fitOutline(outline);
  const [start] = points;
  return (
    <Svg width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={RADIUS.control} fill={controlColor} />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={accentColor}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {start && (
        <Circle
          cx={start[0]}
          cy={start[1]}
          r={3}
          fill={controlColor}
          stroke={accentColor}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
