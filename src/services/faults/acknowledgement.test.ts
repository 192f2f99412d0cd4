import {
  getFaults,
  launchOverheatingApp,
  listFaultStates,
  runEngine,
} from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchOverheatingApp();
});

/** `bannerStates` lists the faults that the banner shows. */
function getAlarm() {
  return {
    isSounding: app.adapters.alarmPlayer.isAlarmSounding,
    bannerStates: app.services.stores.faults.getState().currentFaults.map(({ state }) => state),
  };
}

it('sounds a critical fault until it is acknowledged', async () => {
  await runEngine(app, 90_000, { coolantC: 98 });
  expect(getAlarm()).toEqual({ isSounding: true, bannerStates: ['active'] });
});

it('keeps sounding a critical fault that clears before it is acknowledged', async () => {
  await runEngine(app, 11_000, { coolantC: 80 });
  expect(getAlarm()).toEqual({ isSounding: true, bannerStates: ['cleared'] });
});

it('removes a cleared fault from the banner when it is acknowledged', async () => {
  await runEngine(app, 11_000, { coolantC: 80 });
  app.acknowledgeFaults();
  expect(getAlarm()).toEqual({ isSounding: false, bannerStates: [] });
});

it('keeps sounding while another critical fault is unacknowledged', async () => {
  const [firstFault] = getFaults(app);
  await app.sendDynamicFrame({ engineInstance: 1, coolantC: 98 });
  app.services.faults.acknowledgeFault(firstFault.id);
  expect(getAlarm()).toEqual({ isSounding: true, bannerStates: ['active', 'acknowledged'] });
});

it('acknowledges an earlier occurrence together with the recurrence', async () => {
  await runEngine(app, 11_000, { coolantC: 80 });
  await runEngine(app, 1000, { coolantC: 98 });
  app.services.faults.acknowledgeFault(getFaults(app)[0].id);
  expect(getAlarm()).toEqual({ isSounding: false, bannerStates: ['acknowledged'] });
});

it('keeps sounding after Disconnect', () => {
  app.services.module.disconnectModule();
  expect(getAlarm()).toEqual({ isSounding: true, bannerStates: ['active'] });
});

it('clears and acknowledges every fault at Forget', () => {
  app.services.module.forgetModule();
  expect(getFaults(app)).toMatchObject([
    { state: 'cleared', acknowledgedAtMs: app.adapters.clock.getTimeMs() },
  ]);
});

describe('an acknowledged fault', () => {
  beforeEach(() => app.acknowledgeFaults());

  it('stays in the banner without sound while it is present', async () => {
    await runEngine(app, 90_000, { coolantC: 99 });
    expect(getAlarm()).toEqual({ isSounding: false, bannerStates: ['acknowledged'] });
  });

  it('leaves the banner when it clears', async () => {
    await runEngine(app, 11_000, { coolantC: 80 });
    expect(getAlarm()).toEqual({ isSounding: false, bannerStates: [] });
  });

  it.each([
    [60_000, { isSounding: false, bannerStates: ['acknowledged'] }],
    [60_001, { isSounding: true, bannerStates: ['active'] }],
  ])('that is present after %d ms without data has %j', async (gapMs, expectedAlarm) => {
    await app.advanceTime(gapMs);
    await app.sendRapidFrame({ rpm: 2000 });
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(getAlarm()).toEqual(expectedAlarm);
  });

  it('stays silent if it is gone after a long gap', async () => {
    await app.advanceTime(61_000);
    await runEngine(app, 1000, { coolantC: 80 });
    expect(getAlarm().isSounding).toBe(false);
  });

  it('sounds again after a gap in its own engine while the other engine sends', async () => {
    await runEngine(app, 61_000, { engineInstance: 1 });
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(getAlarm().isSounding).toBe(true);
  });
});

it('keeps an acknowledgement that was given after a long gap ended', async () => {
  await app.advanceTime(61_000);
  await runEngine(app, 1000, { coolantC: 94 });
  app.acknowledgeFaults();
  await runEngine(app, 1000, { coolantC: 96 });
  expect(getAlarm().isSounding).toBe(false);
});

it('keeps a warning acknowledged after a long gap', async () => {
  await app.sendDynamicFrame({ voltage: 11 });
  app.acknowledgeFaults();
  await app.advanceTime(61_000);
  await app.sendDynamicFrame({ voltage: 11 });
  expect(listFaultStates(app)).toContain('VOLT-LOW acknowledged');
});
