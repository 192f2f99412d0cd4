import {
  launchArmedApp,
  listScheduledDelaysMs,
  sendFixesAt,
} from '../../../test/support/anchorActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchArmedApp();
});

function createSeries(firstDelayMs: number) {
  return Array.from({ length: 10 }, (_, index) => firstDelayMs + index * 30_000);
}

it('schedules 10 notifications, 30 s apart, from 35 s after the last fix', () => {
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(35_000));
});

it('makes every notification audible', () => {
  const notifications = [...app.adapters.notifier.scheduledById.values()];
  expect(new Set(notifications.map(({ kind }) => kind))).toEqual(new Set(['alarm']));
});

it('reschedules the series once in 5 s of fixes', async () => {
  const scheduleNotification = jest.spyOn(app.adapters.notifier, 'scheduleNotification');
  await sendFixesAt(app, 10, 20);
  expect(scheduleNotification).toHaveBeenCalledTimes(4 * 10);
});

it('moves the series to the last fix when fixes stop', async () => {
  await sendFixesAt(app, 10, 3);
  await app.advanceTime(10_000);
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(25_000));
});

it('keeps 10 notifications ahead during a long outage', async () => {
  await app.advanceTime(600_000);
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(5000));
});

it('starts the series at the end of the mute while GPS lost is muted', async () => {
  await app.advanceTime(31_000);
  app.services.anchor.silenceAnchorAlarm();
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(60_000));
});

it('returns to 35 s when a fix ends a muted GPS lost', async () => {
  await app.advanceTime(31_000);
  app.services.anchor.silenceAnchorAlarm();
  await sendFixesAt(app, 10);
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(35_000));
});

it('is not postponed by a muted drift alarm', async () => {
  await sendFixesAt(app, 60, 2);
  app.services.anchor.silenceAnchorAlarm();
  await app.advanceTime(5000);
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(30_000));
});

it('retries a series that the OS refused', async () => {
  app.adapters.notifier.scheduleError = new Error('Scheduling failed');
  await sendFixesAt(app, 10);
  app.adapters.notifier.scheduleError = null;
  await app.advanceTime(5000);
  expect(listScheduledDelaysMs(app)).toEqual(createSeries(30_000));
});

it('cancels the series at Disarm', () => {
  app.services.anchor.disarmAnchorWatch();
  expect(listScheduledDelaysMs(app)).toEqual([]);
});

it('cancels a series that an earlier process left without a watch', async () => {
  app.adapters.keyValueStorage.items.clear();
  await app.restartApp();
  expect(listScheduledDelaysMs(app)).toEqual([]);
});
