import { getAngleDifference, getDistanceM, getPathBounds, interpolateCoordinate } from './geodesy';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.5 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.5 };
/** One degree of a great circle with a radius of 6,371,008.8 m. */
const DEGREE_M = 111_195.08;

it('measures haversine distance on the mean Earth radius', () => {
  expect(getDistanceM({ lat: 43, lon: 6 }, { lat: 44, lon: 6 })).toBeCloseTo(DEGREE_M, 2);
});

it('measures the short way across 180°', () => {
  expect(getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(DEGREE_M, 2);
});

it('interpolates the short way across 180°', () => {
  const coordinate = interpolateCoordinate(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75);
  expect(coordinate.lon).toBeCloseTo(-179.75);
});

it('bounds a path the short way across 180°', () => {
  expect(getPathBounds([EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN])).toMatchObject({
    west: 179.5,
    east: 180.5,
  });
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedTurnDeg) => {
  expect(getAngleDifference(fromDeg, toDeg)).toBe(expectedTurnDeg);
});
