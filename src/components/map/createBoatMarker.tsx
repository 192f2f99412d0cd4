import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../domain/navigation/geodesy';
import type { MapMarker } from '../../platform/MapView';
import { MAP_COLORS } from '../../theme/mapColors';

const SIZE = 44;
const HULL_PATH = 'M22 3C28.5 10 31 19 30.5 27L29.5 39H14.5L13.5 27C13 19 15.5 10 22 3Z';

/** A hull that points along `headingDeg`, or a dot without one. Gray if the position is stale. */
export function createBoatMarker(
  coordinate: Coordinate,
  headingDeg: number | null,
  isCurrent: boolean,
): MapMarker {
  const paint = {
    fill: isCurrent ? MAP_COLORS.marker : MAP_COLORS.inactive,
    stroke: MAP_COLORS.outline,
    strokeWidth: 2,
  };
  return {
    id: 'boat',
    coordinate,
    headingDeg: headingDeg ?? 0,
    width: SIZE,
    height: SIZE,
    accessibilityLabel: isCurrent ? 'Boat' : 'Boat, last known position',
    contentKey: `${paint.fill}:${headingDeg === null ? 'dot' : 'hull'}`,
    content: (
      <Svg width={SIZE} height={SIZE}>
        {headingDeg === null ? (
          <Circle cx={SIZE / 2} cy={SIZE / 2} r={10} {...paint} />
        ) : (
          <Path d={HULL_PATH} strokeLinejoin="round" {...paint} />
        )}
      </Svg>
    ),
  };
}
