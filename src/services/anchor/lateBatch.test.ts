import {
  getWatchState,
  launchArmedApp,
  listScheduledDelaysMs,
} from '../../../test/support/anchorActions';
import { getCoordinateNorthOfOrigin, type TestApp } from '../../../test/TestApp';

let app: TestApp;

/** No event has reached the app for 60 s. */
beforeEach(async () => {
  app = await launchArmedApp();
  await app.lockPhone();
  await app.advanceTime(60_000);
});

function createFix(ageSeconds: number, distanceM: number) {
  const timestampMs = app.adapters.clock.getTimeMs() - ageSeconds * 1000;
  return { ...getCoordinateNorthOfOrigin(distanceM), timestampMs };
}

it('raises no alarm for a batch that covers the time inside the circle', async () => {
  await app.sendFixBatch([createFix(40, 5), createFix(20, 5), createFix(1, 5)]);
  expect(app.adapters.notifier.postedAlerts).toEqual([]);
});

it('evaluates an unordered batch in timestamp order', async () => {
  await app.sendFixBatch([createFix(1, 70), createFix(20, 5), createFix(2, 60)]);
  expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
});

it('reports a drift that started and ended inside the batch', async () => {
  await app.sendFixBatch([createFix(40, 60), createFix(20, 70), createFix(1, 5)]);
  expect(app.services.stores.anchorWatch.getState().armed).toMatchObject({
    drift: null,
    endedAlarm: { cause: 'drift', maximumDistanceM: expect.closeTo(70) },
  });
});

it('raises GPS lost if the newest fix of the batch is 30 s old', async () => {
  await app.sendFixBatch([createFix(40, 5), createFix(30, 5)]);
  expect(app.adapters.alarmPlayer.playingLoop).toBe('gpsLost');
});

it('measures the GPS timeout from the time of the fix, not of its delivery', async () => {
  await app.sendFixBatch([createFix(20, 5)]);
  await app.advanceTimeWithAudioTicks(10_000);
  expect(getWatchState(app)).toBe('alarming');
});

it('ends GPS lost at the delivery, since a fix of the batch can precede the alarm', async () => {
  await app.advanceTimeWithAudioTicks(1000);
  await app.sendFixBatch([createFix(25, 5), createFix(1, 5)]);
  const { armed } = app.services.stores.anchorWatch.getState();
  expect(armed?.endedAlarm?.endedAtMs).toBe(app.adapters.clock.getTimeMs());
});

it('moves the backup series to the newest fix of the batch', async () => {
  await app.sendFixBatch([createFix(40, 5), createFix(20, 5), createFix(1, 5)]);
  expect(listScheduledDelaysMs(app)[0]).toBe(34_000);
});
