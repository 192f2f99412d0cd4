import { encodeBatterySentence } from '../../../dev/simulator/encodeFrame';
import { getFaults, runEngine } from '../../../test/support/engineActions';
import { TestApp } from '../../../test/TestApp';
import { EMPTY_ENGINE_SAMPLE } from '../../domain/engine/engineState';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
  await app.connectModule();
});

function getEngine() {
  return app.services.stores.engine.getState();
}

describe('values', () => {
  it('merges the fields of both engine messages', async () => {
    const dynamicValues = { coolantC: 80, voltage: 14.2, fuelLph: 12.5, engineHours: 500 };
    await app.sendRapidFrame({ rpm: 3200, trimPct: 10 });
    await app.sendDynamicFrame(dynamicValues);
    expect(getEngine().sample).toEqual({ rpm: 3200, trimPct: 10, ...dynamicValues });
  });

  it.each([
    [4000, 80],
    [6000, null],
  ])('after %d ms of frames without coolant shows %p', async (durationMs, expectedCoolantC) => {
    await app.sendDynamicFrame({ coolantC: 80 });
    await runEngine(app, durationMs, { coolantC: null });
    expect(getEngine().sample).toMatchObject({ rpm: 2000, coolantC: expectedCoolantC });
  });

  it('clears every value at Lost', async () => {
    await runEngine(app, 1000, { coolantC: 80 });
    app.adapters.moduleLink.dropLink();
    expect(getEngine().sample).toEqual(EMPTY_ENGINE_SAMPLE);
  });

  it('never shows a value from a rejected frame', async () => {
    await app.sendDynamicFrame({ coolantC: 80, voltage: 14 });
    await app.sendDynamicFrame({ coolantC: 151, voltage: 13 });
    expect(getEngine().sample).toMatchObject({ coolantC: 80, voltage: 14 });
  });

  it('counts range and checksum rejections, but not other sentences', async () => {
    await app.sendRapidFrame({ rpm: 10_001 });
    await app.sendText('$PCDIN,01F200,00000000,00,000032FFFF0AFFFF*00$GPZDA,,,,,,*48');
    expect(app.services.stores.module.getState().rejectedFrameCount).toBe(2);
  });

  it('keeps 5 min of coolant history', async () => {
    await runEngine(app, 360_000, { coolantC: 80 });
    const { coolantHistory } = getEngine();
    expect(coolantHistory.at(-1)!.timestampMs - coolantHistory[0].timestampMs).toBe(300_000);
  });
});

describe('twin engines', () => {
  beforeEach(async () => {
    await app.sendRapidFrame({ engineInstance: 2, rpm: 2200 });
    await app.sendRapidFrame({ engineInstance: 1, rpm: 1100 });
  });

  it('selects the lowest instance', () => {
    expect(getEngine()).toMatchObject({ engineInstances: [1, 2], sample: { rpm: 1100 } });
  });

  it('keeps the engine that the user picked when a lower one appears', async () => {
    app.services.engine.selectEngine(2);
    await app.sendRapidFrame({ engineInstance: 0, rpm: 700 });
    expect(getEngine().sample.rpm).toBe(2200);
  });

  it('expires the values of one engine while the other keeps sending', async () => {
    await runEngine(app, 6000, { engineInstance: 2 });
    expect(getEngine().sample.rpm).toBeNull();
  });

  it('detects a fault of the engine that is not selected', async () => {
    await app.sendDynamicFrame({ engineInstance: 2, coolantC: 98 });
    expect(getFaults(app)).toMatchObject([{ code: 'COOLANT-HIGH', engineInstance: 2 }]);
  });
});

describe('battery status', () => {
  function sendBatteryVoltage(voltage: number, batteryInstance = 0) {
    return app.sendText(encodeBatterySentence({ batteryInstance, voltage }));
  }

  it('supplies the voltage of an engine that sends none', async () => {
    await app.sendDynamicFrame({ voltage: null });
    await sendBatteryVoltage(12.6);
    expect(getEngine().sample.voltage).toBe(12.6);
  });

  it('is checked against the voltage limits', async () => {
    await app.sendDynamicFrame({ voltage: null });
    await sendBatteryVoltage(11);
    expect(getFaults(app)).toMatchObject([{ code: 'VOLT-LOW' }]);
  });

  it('does not replace the voltage that the engine sends', async () => {
    await app.sendDynamicFrame({ voltage: 14.2 });
    await sendBatteryVoltage(27);
    expect(getEngine().sample.voltage).toBe(14.2);
  });

  it('raises no fault from a 24 V house bank before the first dynamic frame', async () => {
    await app.sendRapidFrame({ rpm: 2000 });
    await sendBatteryVoltage(27);
    expect(getFaults(app)).toEqual([]);
  });

  it('supplies the voltage of an engine that sends no dynamic frames', async () => {
    await app.repeatEverySecond(3000, () => app.sendRapidFrame({ rpm: 2000 }));
    await sendBatteryVoltage(12.6);
    expect(getEngine().sample.voltage).toBe(12.6);
  });

  it('is ignored for another instance', async () => {
    await app.sendDynamicFrame({ voltage: null });
    await sendBatteryVoltage(12.6, 1);
    expect(getEngine()).toMatchObject({ engineInstances: [0], sample: { voltage: null } });
  });
});
