import { armAtOrigin, getWatchState, sendFixesAt } from '../support/anchorActions';
import { countRows, getPins, queryRows, savePin } from '../support/storageActions';
import { recordTrip } from '../support/tripActions';
import { TestApp } from '../TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
  savePin(app);
});

function getDatabaseStatus() {
  return app.services.stores.storage.getState().databaseStatus;
}

describe('a database that cannot be opened', () => {
  beforeEach(async () => {
    app.adapters.sqlDatabase.openError = new Error('file is not a database');
    await app.restartApp();
  });

  it('is reported', () => {
    expect(getDatabaseStatus()).toBe('unreadable');
  });

  it('does not stop live engine data', async () => {
    await app.connectModule();
    await app.sendDynamicFrame({ coolantC: 80 });
    expect(app.services.stores.engine.getState().sample.coolantC).toBe(80);
  });

  it('does not stop the engine alarm', async () => {
    await app.connectModule();
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
  });

  it('does not stop the anchor watch, even across a restart', async () => {
    await armAtOrigin(app);
    await app.restartApp('os');
    await sendFixesAt(app, 60, 2);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('joins the stored and the new data at a successful retry', async () => {
    savePin(app, { name: 'Buoy' });
    app.adapters.sqlDatabase.openError = null;
    await app.services.storage.loadStoredData();
    expect(getPins(app)).toMatchObject([{ name: 'Reef' }, { name: 'Buoy' }]);
  });

  it('gives its replacement the trip that was recorded meanwhile', async () => {
    await recordTrip(app, 3);
    await app.services.storage.replaceDatabase();
    expect(await countRows(app, 'track_points')).toBe(3);
  });

  it('is replaced only once by a double call', async () => {
    savePin(app, { name: 'Buoy' });
    await app.services.storage.replaceDatabase();
    await app.services.storage.replaceDatabase();
    await app.restartApp();
    expect(getPins(app)).toMatchObject([{ name: 'Buoy' }]);
  });

  it('is usable after Delete all', async () => {
    await app.services.storage.deleteAllData();
    expect(getDatabaseStatus()).toBe('open');
  });
});

describe('a database from a later release', () => {
  beforeEach(async () => {
    await queryRows(app, 'PRAGMA user_version = 999');
    await app.restartApp();
  });

  it('is reported', () => {
    expect(getDatabaseStatus()).toBe('newerSchema');
  });

  it('is neither written nor deleted', async () => {
    savePin(app, { name: 'Buoy' });
    await app.advanceTime(10_000);
    expect(await queryRows(app, 'SELECT name FROM pins')).toEqual([{ name: 'Reef' }]);
  });
});

it('sounds an alarm while the database never finishes opening', async () => {
  await armAtOrigin(app);
  jest.spyOn(app.adapters.sqlDatabase, 'openConnection').mockReturnValue(new Promise(() => {}));
  void app.restartApp();
  await sendFixesAt(app, 60, 3);
  expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
});
