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

it('restores an open fault', async () => {
  const expectedFaults = getFaults(app);
  await app.restartApp();
  expect(getFaults(app)).toMatchObject(expectedFaults);
});

it('sounds a restored fault that was not acknowledged', async () => {
  await app.restartApp();
  expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
});

it('sounds a restored fault that cleared before it was acknowledged', async () => {
  await runEngine(app, 11_000, { coolantC: 80 });
  await app.restartApp();
  expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
});

it('stores the peak of an open fault within 5 s', async () => {
  await runEngine(app, 1000, { coolantC: 104 });
  await app.advanceTime(4000);
  await app.restartApp();
  expect(getFaults(app)).toMatchObject([{ peakValue: 104 }]);
});

it('writes an open fault once in 5 s', async () => {
  app.adapters.sqlDatabase.executedStatementCount = 0;
  await runEngine(app, 60_000, { coolantC: 98 });
  expect(app.adapters.sqlDatabase.executedStatementCount).toBe(12);
});

describe('an acknowledged fault', () => {
  beforeEach(() => app.acknowledgeFaults());

  it('continues in its row after a restart', async () => {
    await app.restartApp();
    await runEngine(app, 1000, { coolantC: 98 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH acknowledged']);
  });

  it('is restored as history once it has cleared', async () => {
    await runEngine(app, 11_000, { coolantC: 80 });
    await app.restartApp();
    expect(app.services.stores.faults.getState().pastFaults).toHaveLength(1);
  });

  it('sounds again if a gap over 60 s spans a restart', async () => {
    await app.advanceTime(40_000);
    await app.restartApp();
    await app.advanceTime(21_000);
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('sounds again if the gap ends before the database opens', async () => {
    await app.advanceTime(61_000);
    app.adapters.sqlDatabase.openError = new Error('database is locked');
    await app.restartApp();
    await app.sendRapidFrame({ rpm: 2000 });
    app.adapters.sqlDatabase.openError = null;
    await app.services.storage.loadStoredData();
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('leaves one open row if it recurs before the database opens', async () => {
    app.adapters.sqlDatabase.openError = new Error('database is locked');
    await app.restartApp();
    await app.sendDynamicFrame({ coolantC: 98 });
    app.adapters.sqlDatabase.openError = null;
    await app.services.storage.loadStoredData();
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active', 'COOLANT-HIGH cleared']);
  });
});
