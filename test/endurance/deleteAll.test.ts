import { sendFixesAt } from '../support/anchorActions';
import { getPins, savePin } from '../support/storageActions';
import { getTrips } from '../support/tripActions';
import { TestApp } from '../TestApp';
import { describeApp } from './describeApp';
import { launchBusyApp } from './launchBusyApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchBusyApp();
});

/** Compares after 6 s, by when any surviving write would have been retried. */
async function expectFreshInstall() {
  const freshApp = await TestApp.launchApp();
  await Promise.all([freshApp.advanceTime(6000), app.advanceTime(6000)]);
  expect(await describeApp(app)).toEqual(await describeApp(freshApp));
}

it('returns a busy app to a fresh install', async () => {
  await sendFixesAt(app, 60, 10);
  app.services.scan.startScan();
  app.services.alarm.startTestAlarm();
  await app.services.storage.deleteAllData();
  await expectFreshInstall();
});

it('discards the pending writes', async () => {
  for (const name of ['Buoy', 'Wreck', 'Cove']) savePin(app, { name });
  app.services.recording.stopTrip();
  app.services.settings.changeSettings({ theme: 'light' });
  await app.services.storage.deleteAllData();
  await expectFreshInstall();
});

it('retries no failed write when the disk recovers', async () => {
  app.adapters.sqlDatabase.writeError = new Error('disk I/O error');
  await sendFixesAt(app, 20, 5);
  await app.services.storage.deleteAllData();
  app.adapters.sqlDatabase.writeError = null;
  await expectFreshInstall();
});

it('removes the settings and the watch at once while their writes fail', async () => {
  app.adapters.keyValueStorage.writeError = new Error('No space left on device');
  await sendFixesAt(app, 20);
  await app.services.storage.deleteAllData();
  expect(app.adapters.keyValueStorage.items.size).toBe(0);
});

it('wipes a database that is too full to delete rows', async () => {
  const connection = await app.adapters.sqlDatabase.openConnection();
  await connection.executeScript(`CREATE TRIGGER disk_full BEFORE DELETE ON pins
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
  await app.services.storage.deleteAllData();
  await expectFreshInstall();
});

it('cancels a running export and deletes its file', async () => {
  const exportCompletion = app.services.export.exportTrip(getTrips(app)[0]);
  await app.services.storage.deleteAllData();
  await exportCompletion;
  await expectFreshInstall();
});

it('restores no row through a concurrent load', async () => {
  const { storage } = app.services;
  await Promise.all([storage.deleteAllData(), storage.loadStoredData()]);
  await expectFreshInstall();
});

it('is still a fresh install after a restart', async () => {
  await app.services.storage.deleteAllData();
  await app.restartApp();
  await expectFreshInstall();
});

it('stores new data afterwards', async () => {
  await app.services.storage.deleteAllData();
  savePin(app, { name: 'Buoy' });
  await app.restartApp();
  expect(getPins(app)).toMatchObject([{ name: 'Buoy' }]);
});
