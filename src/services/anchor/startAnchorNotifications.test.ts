import { settlePromises } from '../../../test/fakes/settlePromises';
import { launchArmedApp, sendFixesAt } from '../../../test/support/anchorActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;
let notifier: TestApp['adapters']['notifier'];

beforeEach(async () => {
  app = await launchArmedApp();
  notifier = app.adapters.notifier;
  await app.lockPhone();
});

it('shows the live distance in a silent, persistent notification', async () => {
  await sendFixesAt(app, 23, 5);
  expect([...notifier.shownById.values()]).toMatchObject([
    { kind: 'status', body: '23 m from the anchor, radius 40 m' },
  ]);
});

it('posts drift with the distance and a Silence action', async () => {
  await sendFixesAt(app, 60, 2);
  expect(notifier.postedAlerts).toMatchObject([
    { sound: 'siren', body: expect.stringContaining('60 m'), hasSilenceAction: true },
  ]);
});

it('posts GPS lost with its own sound', async () => {
  await app.advanceTimeWithAudioTicks(30_000);
  expect(notifier.postedAlerts).toMatchObject([{ title: 'GPS lost', sound: 'gpsLost' }]);
});

it('removes the alarm notification at its Silence action', async () => {
  await sendFixesAt(app, 60, 2);
  notifier.pressSilenceAction();
  await settlePromises();
  expect([...notifier.shownById.values()]).toMatchObject([{ kind: 'status' }]);
});

it('posts drift again when the mute ends', async () => {
  await sendFixesAt(app, 60, 2);
  app.services.anchor.silenceAnchorAlarm();
  await sendFixesAt(app, 60, 60);
  expect(notifier.postedAlerts).toHaveLength(2);
});

it('removes every notification at Disarm', async () => {
  await sendFixesAt(app, 60, 2);
  app.services.anchor.disarmAnchorWatch();
  expect(notifier.shownById.size).toBe(0);
});

it.each([
  [{ levelPct: 15, isCharging: false }, ['Phone battery low']],
  [{ levelPct: 16, isCharging: false }, []],
  [{ levelPct: 15, isCharging: true }, []],
])('with the phone battery at %j posts %j', async (status, expectedTitles) => {
  app.adapters.phoneBattery.status = status;
  await sendFixesAt(app, 10, 130);
  expect(notifier.postedAlerts.map(({ title }) => title)).toEqual(expectedTitles);
});
