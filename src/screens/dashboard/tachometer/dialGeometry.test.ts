import { DIAL_CENTER, getDialPoint, getDialRatio } from './dialGeometry';

it('stops the needle at rpmMax', () => {
  expect(getDialRatio(8200, 7000)).toBe(1);
});

it('points straight up at half of the sweep', () => {
  expect(getDialPoint(0.5, 100)).toEqual({ x: DIAL_CENTER, y: DIAL_CENTER - 100 });
});
