import { launchConnectedApp, runEngine } from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchConnectedApp();
});

function listPostedTitles() {
  return app.adapters.notifier.postedAlerts.map(({ title }) => title);
}

it('posts nothing in the foreground', async () => {
  await app.sendDynamicFrame({ coolantC: 98 });
  await runEngine(app, 3000, { coolantC: 200 });
  await app.advanceTime(6000);
  expect(listPostedTitles()).toEqual([]);
});

it('posts a sounding fault when the phone is locked', async () => {
  await app.sendDynamicFrame({ coolantC: 98 });
  await app.lockPhone();
  expect(listPostedTitles()).toEqual(['Engine overheating · 98 °C']);
});

describe('with the phone locked', () => {
  beforeEach(() => app.lockPhone());

  it('posts a critical fault with the chosen sound and unit', async () => {
    app.services.settings.changeSettings({ tempUnit: 'F', alarmSound: 'horn' });
    await app.sendDynamicFrame({ coolantC: 100 });
    expect(app.adapters.notifier.postedAlerts).toMatchObject([
      { kind: 'alarm', sound: 'horn', title: 'Engine overheating · 212 °F' },
    ]);
  });

  it('posts a second critical fault at once', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    await runEngine(app, 1000, { coolantC: 98, statusWord1: 0x8000 });
    expect(listPostedTitles()).toEqual(['Engine overheating · 98 °C', 'Emergency stop']);
  });

  it('repeats an unacknowledged critical fault every 30 s', async () => {
    await runEngine(app, 61_000, { coolantC: 98 });
    expect(listPostedTitles()).toHaveLength(3);
  });

  it('removes the notification at the acknowledgement', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    app.acknowledgeFaults();
    expect(app.adapters.notifier.shownById.size).toBe(0);
  });

  it('posts impossible readings once', async () => {
    await runEngine(app, 40_000, { coolantC: 200 });
    expect(listPostedTitles()).toEqual(['A sensor is sending impossible readings']);
  });

  it('posts a change from Connected to Lost once', async () => {
    await app.advanceTimeWithAudioTicks(40_000);
    expect(listPostedTitles()).toEqual(['Engine data lost']);
  });

  it('removes the Lost notification when frames return', async () => {
    await app.advanceTimeWithAudioTicks(6000);
    await app.sendRapidFrame({ rpm: 2000 });
    expect(app.adapters.notifier.shownById.size).toBe(0);
  });

  it('removes the Lost notification of an earlier process when frames return', async () => {
    await app.advanceTimeWithAudioTicks(6000);
    await app.restartApp();
    await app.sendRapidFrame({ rpm: 2000 });
    expect(app.adapters.notifier.shownById.size).toBe(0);
  });

  it('posts no voltage warning', async () => {
    await app.sendDynamicFrame({ voltage: 11 });
    expect(listPostedTitles()).toEqual([]);
  });
});
