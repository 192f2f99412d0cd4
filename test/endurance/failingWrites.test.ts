import { settlePromises } from '../fakes/settlePromises';
import { armAtOrigin, getWatchState, sendFixesAt } from '../support/anchorActions';
import { launchConnectedApp, listFaultStates } from '../support/engineActions';
import { countRows, getPins, queryRows, savePin } from '../support/storageActions';
import { getTrips, sendRouteFixes, stopTrip } from '../support/tripActions';
import type { TestApp } from '../TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchConnectedApp();
});

function getStorage() {
  return app.services.stores.storage.getState();
}

describe('a disk that fills up during a recording', () => {
  const POINT_COUNT = 100;

  beforeEach(async () => {
    // SQLite raises the limit to the present size, and then fails as it does on a full disk.
    await queryRows(app, 'PRAGMA max_page_count = 1');
    app.services.recording.startTrip();
    await sendRouteFixes(app, POINT_COUNT);
  });

  async function freeSpace() {
    await queryRows(app, 'PRAGMA max_page_count = 100000');
    await app.advanceTime(5000);
  }

  it('is reported', () => {
    expect(getStorage().isDatabaseWriteFailing).toBe(true);
  });

  it('is no longer reported once there is space', async () => {
    await freeSpace();
    expect(getStorage().isDatabaseWriteFailing).toBe(false);
  });

  it('does not delay an alarm', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
  });

  it('stores every point once there is space', async () => {
    await freeSpace();
    expect(await countRows(app, 'track_points')).toBe(POINT_COUNT);
  });

  it('keeps the committed points if the process dies', async () => {
    const committedCount = await countRows(app, 'track_points');
    await app.restartApp();
    expect(getTrips(app)).toMatchObject([{ state: 'finished', pointCount: committedCount }]);
  });
});

describe('failing database writes', () => {
  beforeEach(() => {
    app.adapters.sqlDatabase.writeError = new Error('disk I/O error');
  });

  async function recoverAndRestart() {
    await settlePromises();
    app.adapters.sqlDatabase.writeError = null;
    await app.advanceTime(5000);
    await app.restartApp();
  }

  it('lose no pin', async () => {
    savePin(app);
    await recoverAndRestart();
    expect(getPins(app)).toMatchObject([{ name: 'Reef' }]);
  });

  it('lose no acknowledgement', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    app.acknowledgeFaults();
    await recoverAndRestart();
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH acknowledged']);
  });

  it('do not restore a trip that was deleted meanwhile', async () => {
    app.services.recording.startTrip();
    await sendRouteFixes(app, 3);
    app.services.trips.deleteTrip((await stopTrip(app)).id);
    await recoverAndRestart();
    expect(getTrips(app)).toEqual([]);
  });
});

describe('failing key-value writes', () => {
  beforeEach(async () => {
    app.adapters.keyValueStorage.writeError = new Error('No space left on device');
    await armAtOrigin(app);
    await sendFixesAt(app, 60, 2);
  });

  it('are reported', () => {
    expect(getStorage().isKeyValueWriteFailing).toBe(true);
  });

  it('do not delay the anchor alarm', () => {
    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
  });

  it('store the latest watch once they succeed', async () => {
    app.adapters.keyValueStorage.writeError = null;
    await app.advanceTime(5000);
    await app.restartApp();
    expect(getWatchState(app)).toBe('alarming');
  });
});
