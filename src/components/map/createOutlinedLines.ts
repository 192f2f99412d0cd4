import type { MapPolyline } from '../../platform/MapView';
import { MAP_COLORS } from '../../theme/mapColors';

export const TRACK_WIDTH = 4;
const OUTLINE_WIDTH_RATIO = 1.75;

/** Lines with a dark outline. All outlines come first, so none cuts across a joint. */
export function createOutlinedLines(
  lines: Omit<MapPolyline, 'width'>[],
  width = TRACK_WIDTH,
): MapPolyline[] {
  const drawableLines = lines.filter(({ coordinates }) => coordinates.length > 1);
  return [
    ...drawableLines.map(({ id, coordinates }) => ({
      id: `${id}-outline`,
      coordinates,
      color: MAP_COLORS.outline,
      width: width * OUTLINE_WIDTH_RATIO,
    })),
    ...drawableLines.map((line) => ({ ...line, width })),
  ];
}
