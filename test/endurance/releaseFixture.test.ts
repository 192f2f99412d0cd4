import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { getFaults } from '../support/engineActions';
import { getPins } from '../support/storageActions';
import { getTrips } from '../support/tripActions';
import { TestApp } from '../TestApp';

const SAVED_AT_MS = Date.parse('2027-01-10T09:42:10Z');

function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, 'fixtures', '1.0.0', fileName), 'utf8');
}

let app: TestApp;

beforeEach(async () => {
  const adapters = { ...createFakeAdapters(), clock: new FakeClock(SAVED_AT_MS) };
  const connection = await adapters.sqlDatabase.openConnection();
  await connection.executeScript(readFixture('database.sql'));
  for (const key of ['telltale.settings', 'telltale.anchorWatch']) {
    adapters.keyValueStorage.items.set(key, readFixture(`${key}.json`));
  }
  app = await TestApp.launchApp(adapters);
});

describe('the stored data of release 1.0.0', () => {
  it('opens without a failure', () => {
    expect(app.services.stores.storage.getState()).toEqual({
      databaseStatus: 'open',
      isDatabaseWriteFailing: false,
      isKeyValueWriteFailing: false,
    });
  });

  it('keeps every setting', () => {
    const { state: expectedSettings } = JSON.parse(readFixture('telltale.settings.json'));
    expect(app.services.stores.settings.getState()).toMatchObject(expectedSettings);
  });

  it('keeps every field of the anchor watch', () => {
    const { state } = JSON.parse(readFixture('telltale.anchorWatch.json'));
    // A launch by the user restarts the GPS timeout.
    const expectedWatch = { ...state, armed: { ...state.armed, gpsTimeoutStartMs: SAVED_AT_MS } };
    expect(app.services.stores.anchorWatch.getState()).toMatchObject(expectedWatch);
  });

  it('does not report the anchor watch as damaged', () => {
    expect(app.adapters.notifier.postedAlerts).toEqual([]);
  });

  it('keeps the faults', () => {
    expect(getFaults(app)).toMatchObject([
      {
        code: 'COOLANT-HIGH',
        engineInstance: 0,
        state: 'acknowledged',
        firstSeenMs: Date.parse('2027-01-10T09:41:14Z'),
        lastSeenMs: Date.parse('2027-01-10T09:41:15Z'),
        acknowledgedAtMs: Date.parse('2027-01-10T09:41:15Z'),
        peakValue: 98,
      },
      { code: 'VOLT-LOW', state: 'cleared', acknowledgedAtMs: null, peakValue: 22.9 },
    ]);
  });

  it('keeps the finished trip', () => {
    expect(getTrips(app)[1]).toMatchObject({
      name: 'To Île du Levant',
      distanceM: expect.closeTo(22.24),
      maxSpeedMs: 3.5,
    });
  });

  it('recovers the interrupted trip', () => {
    expect(getTrips(app)[0]).toMatchObject({
      state: 'finished',
      pointCount: 2,
      hasInterruptionNotice: true,
    });
  });

  it('keeps the track points', async () => {
    await app.services.export.exportTrip(getTrips(app)[1]);
    expect(app.adapters.fileExporter.sharedFiles[0].text.split('\n').slice(1, -1)).toEqual([
      '2027-01-10T09:41:05.000Z,43.05,6.2,4.86,0,2400,80.5,27.2,12.5',
      '2027-01-10T09:41:09.000Z,43.0501,6.2,5.83,0,2400,80.5,27.2,12.5',
      '2027-01-10T09:41:13.000Z,43.0502,6.2,6.8,0,2400,80.5,27.2,12.5',
    ]);
  });

  it('keeps the pin', () => {
    expect(getPins(app)).toMatchObject([
      { name: "Cala d'Or 🐟", note: 'Sand, 4 m. "Très calme"', icon: 'anchor', lat: 43.05 },
    ]);
  });

  it('keeps the pressure readings', () => {
    expect(app.services.stores.barometer.getState().readings).toEqual([
      { timestampMs: Date.parse('2027-01-10T09:41:00Z'), value: 1013.2 },
      { timestampMs: Date.parse('2027-01-10T09:42:05Z'), value: 1012.9 },
    ]);
  });
});
