import type { Coordinate } from '../navigation/geodesy';
import { simplifyPath } from '../navigation/simplifyPath';

/** The most vertices that the map draws for one trip. */
export const MAXIMUM_LINE_VERTEX_COUNT = 2000;
const TAIL_VERTEX_COUNT = 100;

/**
 * The drawn line of the trip being recorded. A new point changes only the short `tail`, so the map
 * rebuilds the long `body` once in `TAIL_VERTEX_COUNT` points. The tail starts at the body's end.
 */
export interface LiveTrail {
  body: Coordinate[];
  tail: Coordinate[];
}

export const EMPTY_TRAIL: LiveTrail = { body: [], tail: [] };

export function getTrailPath({ body, tail }: LiveTrail): Coordinate[] {
  return [...body.slice(0, -1), ...tail];
}

export function appendToTrail(trail: LiveTrail, { lat, lon }: Coordinate): LiveTrail {
  const tail = [...trail.tail, { lat, lon }];
  if (tail.length < TAIL_VERTEX_COUNT) return { body: trail.body, tail };

  const path = getTrailPath({ body: trail.body, tail });
  // Halving leaves room for many tails before the next simplification.
  const isTooLong = path.length > MAXIMUM_LINE_VERTEX_COUNT - TAIL_VERTEX_COUNT;
  const body = isTooLong ? simplifyPath(path, MAXIMUM_LINE_VERTEX_COUNT / 2) : path;
  return { body, tail: tail.slice(-1) };
}
