import { FakePermissions } from '../../test/fakes/FakePermissions';
import { getBackgroundLocationProblem } from './permissionState';

it.each([
  [{}, null],
  [{ backgroundLocation: 'denied' }, 'backgroundLocation'],
  [{ backgroundLocation: 'denied', isLocationPrecise: false }, 'preciseLocation'],
  [{ location: 'denied', isLocationPrecise: false }, 'location'],
  [{ location: 'denied', isLocationServiceEnabled: false }, 'locationService'],
] as const)('with %j, the first problem to resolve is %p', (changes, expectedProblem) => {
  const snapshot = { ...new FakePermissions().snapshot, ...changes };
  expect(getBackgroundLocationProblem(snapshot)).toBe(expectedProblem);
});
