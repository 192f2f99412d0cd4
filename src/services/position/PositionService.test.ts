import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { settlePromises } from '../../../test/fakes/settlePromises';
import { TestApp } from '../../../test/TestApp';
import { getCurrentSpeedMs } from '../../store/positionState';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

function getPosition() {
  return app.services.stores.position.getState();
}

it('waits for the first fix for 10 s, and then reports no GPS', async () => {
  await app.advanceTime(9750);
  expect(getPosition().fixStatus).toBe('waiting');
  await app.advanceTime(250);
  expect(getPosition().fixStatus).toBe('lost');
});

it.each([
  [9750, 5],
  [10_000, null],
])('shows, %d ms after a fix at 5 m/s, the speed %p', async (durationMs, expectedSpeedMs) => {
  await app.sendFix({ speedMs: 5 });
  await app.advanceTime(durationMs);
  expect(getCurrentSpeedMs(getPosition())).toBe(expectedSpeedMs);
});

it('shows 0 below 0.3 kn', async () => {
  await app.sendFix({ speedMs: 0.1 });
  expect(getCurrentSpeedMs(getPosition())).toBe(0);
});

it.each([
  [10_000, true],
  [10_001, false],
])('accepts a fix from %d ms before the subscription: %p', async (ageMs, isAccepted) => {
  await app.sendFix({ timestampMs: app.adapters.clock.getTimeMs() - ageMs });
  expect(getPosition().latestFix !== null).toBe(isAccepted);
});

it('distributes a batch in timestamp order, without duplicates', async () => {
  const nowMs = app.adapters.clock.getTimeMs();
  const receivedAgesMs: number[] = [];
  app.services.position.addFixListener((fix) => receivedAgesMs.push(nowMs - fix.timestampMs));
  await app.sendFixBatch([0, 2000, 1000, 2000].map((ageMs) => ({ timestampMs: nowMs - ageMs })));
  expect(receivedAgesMs).toEqual([2000, 1000, 0]);
});

it('runs foreground updates only in the foreground', async () => {
  await app.lockPhone();
  expect(app.adapters.locationSource.foregroundSubscriptionCount).toBe(0);
  await app.unlockPhone();
  expect(app.adapters.locationSource.foregroundSubscriptionCount).toBe(1);
});

it('starts updates only once the location permission is granted', async () => {
  const adapters = createFakeAdapters();
  adapters.permissions.setPermissions({ location: 'requestable' });
  app = await TestApp.launchApp(adapters);
  expect(adapters.locationSource.foregroundSubscriptionCount).toBe(0);
  await app.services.permissions.resolveProblem('location');
  expect(adapters.locationSource.foregroundSubscriptionCount).toBe(1);
});

it('keeps the compass running while one of two requests remains', async () => {
  const releaseCompass = app.services.position.requestCompass();
  app.services.position.requestCompass();
  releaseCompass();
  await settlePromises();
  app.adapters.locationSource.emitCompassHeading(200);
  expect(getPosition().compassHeadingDeg).toBe(200);
});

it('stops a compass that is released while it is starting', async () => {
  app.services.position.requestCompass()();
  await settlePromises();
  expect(app.adapters.locationSource.compassListeners.size).toBe(0);
});
