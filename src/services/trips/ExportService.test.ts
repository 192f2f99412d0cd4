import { recordTrip } from '../../../test/support/tripActions';
import { TestApp } from '../../../test/TestApp';
import type { Trip } from '../../domain/trips/trip';

let app: TestApp;
let trip: Trip;

beforeEach(async () => {
  app = await TestApp.launchApp();
  trip = await recordTrip(app, 10);
});

async function exportLines() {
  await app.services.export.exportTrip(trip);
  return app.adapters.fileExporter.sharedFiles[0].text.split('\n').slice(0, -1);
}

it('starts the file with the exact header and no byte order mark', async () => {
  const [header] = await exportLines();
  expect(header).toBe('timestamp,lat,lon,speed_kn,heading_deg,rpm,coolant_c,voltage_v,fuel_lph');
});

it('writes one row for each point of that trip', async () => {
  await recordTrip(app, 3);
  expect((await exportLines()).slice(1)).toHaveLength(10);
});

it('reports its progress', async () => {
  const listener = jest.fn();
  app.services.stores.export.subscribe((state) => listener(state));
  await app.services.export.exportTrip(trip);
  expect(listener.mock.calls.flat()).toMatchObject([
    { status: 'writing', progressRatio: 0 },
    { status: 'writing', progressRatio: 1 },
    { status: 'sharing' },
    { status: 'idle' },
  ]);
});

it('reports the cause of a failure', async () => {
  app.adapters.fileExporter.writeError = new Error('No space left on device');
  await app.services.export.exportTrip(trip);
  expect(app.services.stores.export.getState()).toMatchObject({
    status: 'failed',
    cause: 'No space left on device',
  });
});

it('exports again after a failure', async () => {
  app.adapters.fileExporter.writeError = new Error('No space left on device');
  await app.services.export.exportTrip(trip);
  app.adapters.fileExporter.writeError = null;
  expect(await exportLines()).toHaveLength(11);
});

it('shares no incomplete file while points are waiting to be written', async () => {
  app.adapters.sqlDatabase.writeError = new Error('disk I/O error');
  await app.services.export.exportTrip(await recordTrip(app, 3));
  expect(app.adapters.fileExporter.sharedFiles).toEqual([]);
});
