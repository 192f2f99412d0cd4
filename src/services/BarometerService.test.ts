import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { settlePromises } from '../../test/fakes/settlePromises';
import { queryRows } from '../../test/support/storageActions';
import { TestApp } from '../../test/TestApp';
import { DAY_MS } from '../domain/time/elapsedTime';
import { getCurrentPressureHPa } from '../store/barometerState';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

function getBarometer() {
  return app.services.stores.barometer.getState();
}

async function sendPressure(hPa: number) {
  app.adapters.pressureSensor.emitPressure(hPa);
  await settlePromises();
}

async function lockPhoneFor(durationMs: number) {
  await app.lockPhone();
  await app.advanceTime(durationMs);
  await app.unlockPhone();
}

it('takes the first reading at once', async () => {
  await sendPressure(1013.2);
  expect(getCurrentPressureHPa(getBarometer())).toBe(1013.2);
});

it('samples every 60 s', async () => {
  await app.repeatEverySecond(121_000, () => sendPressure(1013));
  const { readings } = getBarometer();
  const offsetsMs = readings.map(({ timestampMs }) => timestampMs - readings[0].timestampMs);
  expect(offsetsMs).toEqual([0, 60_000, 120_000]);
});

it.each([0, Number.NaN])('ignores a pressure of %d', async (hPa) => {
  await sendPressure(hPa);
  expect(getBarometer().readings).toEqual([]);
});

it('releases the sensor in the background', async () => {
  await app.lockPhone();
  expect(app.adapters.pressureSensor.listeners.size).toBe(0);
});

it('does not show an old reading as the current pressure', async () => {
  await sendPressure(1013);
  await lockPhoneFor(600_000);
  expect(getCurrentPressureHPa(getBarometer())).toBeNull();
});

it('restores the last 24 hours at launch', async () => {
  for (const hPa of [1001, 1002, 1003]) {
    await sendPressure(hPa);
    await lockPhoneFor(DAY_MS / 2);
  }
  await app.restartApp();
  expect(getBarometer().readings.map(({ value }) => value)).toEqual([1002, 1003]);
});

it('keeps readings for 7 days', async () => {
  await sendPressure(1001);
  await lockPhoneFor(60_000);
  await sendPressure(1002);
  await lockPhoneFor(7 * DAY_MS);
  await sendPressure(1003);
  const rows = await queryRows(app, 'SELECT hpa FROM pressure_readings ORDER BY ts');
  expect(rows).toEqual([{ hpa: 1002 }, { hpa: 1003 }]);
});

it('reports a sensor that sends nothing for 10 s', async () => {
  await app.advanceTime(10_000);
  expect(getBarometer().sensorStatus).toBe('silent');
});

it('reports a phone without a sensor', async () => {
  const adapters = createFakeAdapters();
  adapters.pressureSensor.hasSensor = false;
  app = await TestApp.launchApp(adapters);
  expect(getBarometer().sensorStatus).toBe('unavailable');
});
