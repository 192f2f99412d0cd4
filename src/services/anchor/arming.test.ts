import { getWatchState } from '../../../test/support/anchorActions';
import { getCoordinateNorthOfOrigin, ORIGIN, TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
  await app.sendFix();
  app.services.anchor.setAnchorAtBoat();
});

function getWatch() {
  return app.services.stores.anchorWatch.getState();
}

it('sets the anchor at the boat with a radius of 40 m', () => {
  expect(getWatch()).toEqual({ anchor: ORIGIN, radiusM: 40, armed: null });
});

it.each([
  [9, 10],
  [55.4, 55],
  [501, 500],
])('stores a radius of %d m as %d m', (radiusM, expectedRadiusM) => {
  app.services.anchor.setRadius(radiusM);
  expect(getWatch().radiusM).toBe(expectedRadiusM);
});

it.each([
  [9000, 'armed'],
  [11_000, 'off'],
])('is, after arming with a fix that is %d ms old, %s', async (ageMs, expectedState) => {
  app.adapters.clock.areTimersSuspended = true;
  await app.advanceTime(ageMs);
  app.services.anchor.armAnchorWatch();
  expect(getWatchState(app)).toBe(expectedState);
});

it.each([
  { backgroundLocation: 'denied' },
  { isLocationPrecise: false },
  { isLocationServiceEnabled: false },
] as const)('does not arm with %j', async (changes) => {
  app.adapters.permissions.setPermissions(changes);
  await app.services.permissions.refreshPermissions();
  app.services.anchor.armAnchorWatch();
  expect(getWatchState(app)).toBe('off');
});

it('confirms arming with one haptic pulse', () => {
  app.services.anchor.armAnchorWatch();
  expect(app.adapters.vibrator.hapticCount).toBe(1);
});

it('does not arm without an anchor point', () => {
  app.services.anchor.clearAnchorPoint();
  app.services.anchor.armAnchorWatch();
  expect(getWatchState(app)).toBe('off');
});

it('keeps the anchor point while armed', () => {
  app.services.anchor.armAnchorWatch();
  app.services.anchor.clearAnchorPoint();
  expect(getWatch().anchor).toEqual(ORIGIN);
});

it('updates the distance when the anchor point moves while armed', () => {
  app.services.anchor.armAnchorWatch();
  app.services.anchor.setAnchorPoint(getCoordinateNorthOfOrigin(25));
  expect(getWatch().armed?.lastDistanceM).toBeCloseTo(25);
});
