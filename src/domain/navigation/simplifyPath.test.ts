import { createTrack, TRACK_SHAPES } from '../../../test/support/trackPoints';
import { ORIGIN } from '../../../test/TestApp';
import { getOffsetM, offsetCoordinate } from './geodesy';
import { simplifyPath } from './simplifyPath';

it('returns a short path unchanged', () => {
  const path = createTrack(64, TRACK_SHAPES.zigzag);
  expect(simplifyPath(path, 64)).toBe(path);
});

it.each(Object.entries(TRACK_SHAPES))('keeps both ends of a %s path', (_name, shape) => {
  const path = createTrack(5001, shape);
  const line = simplifyPath(path, 64);
  expect([line[0], line.at(-1)]).toEqual([path[0], path.at(-1)]);
});

it('keeps the corner of a path with one turn', () => {
  const path = createTrack(1000, (index) =>
    offsetCoordinate(ORIGIN, Math.min(index, 333) * 10, Math.max(0, index - 333) * 10),
  );
  expect(simplifyPath(path, 64)).toContain(path[333]);
});

it.each(['laps', 'zigzag'] as const)('keeps the width of a repetitive %s path', (name) => {
  const line = simplifyPath(createTrack(2000, TRACK_SHAPES[name]), 64);
  const offsetsM = line.map((point) => getOffsetM(ORIGIN, point).eastM);
  expect(Math.max(...offsetsM) - Math.min(...offsetsM)).toBeGreaterThan(90);
});
