import { getCoordinateNorthOfOrigin, ORIGIN } from '../../../test/TestApp';
import { getAnchorBounds } from './getAnchorBounds';

it('fits the circle while the boat is inside it', () => {
  const bounds = getAnchorBounds(ORIGIN, 40, getCoordinateNorthOfOrigin(25));

  expect(bounds.north).toBeCloseTo(getCoordinateNorthOfOrigin(40).lat, 8);
});

it('widens to hold a boat outside the circle', () => {
  const boat = getCoordinateNorthOfOrigin(300);

  expect(getAnchorBounds(ORIGIN, 40, boat).north).toBeGreaterThanOrEqual(boat.lat);
});

it('does not change with each meter of drift', () => {
  expect(getAnchorBounds(ORIGIN, 40, getCoordinateNorthOfOrigin(55))).toEqual(
    getAnchorBounds(ORIGIN, 40, getCoordinateNorthOfOrigin(56)),
  );
});
