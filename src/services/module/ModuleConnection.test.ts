import { encodeBatterySentence } from '../../../dev/simulator/encodeFrame';
import { SIMULATED_MODULE } from '../../../dev/simulator/FakeModuleLink';
import { settlePromises } from '../../../test/fakes/settlePromises';
import { takeSnapshot } from '../../../test/scenario/takeSnapshot';
import { launchConnectedApp } from '../../../test/support/engineActions';
import { TestApp } from '../../../test/TestApp';

function getConnectionState(app: TestApp) {
  return takeSnapshot(app).moduleConnectionState;
}

describe('the first attempt', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.launchApp();
    await app.connectModule();
  });

  it('is Scanning until the first valid engine frame', async () => {
    await app.sendText(encodeBatterySentence({ voltage: 12.6 }));
    await app.advanceTime(9750);
    expect(getConnectionState(app)).toBe('scanning');
  });

  it('becomes Connected at the first valid engine frame', async () => {
    await app.sendRapidFrame({ rpm: 3200 });
    expect(getConnectionState(app)).toBe('connected');
  });

  it('becomes Lost after 10 s without a valid frame', async () => {
    await app.advanceTime(10_000);
    expect(getConnectionState(app)).toBe('lost');
  });

  it('becomes Lost at a BLE disconnect', () => {
    app.adapters.moduleLink.dropLink();
    expect(getConnectionState(app)).toBe('lost');
  });

  it('reports a device that connects but sends no engine data', async () => {
    await app.advanceTime(5000);
    expect(app.services.stores.module.getState().isLinkSilent).toBe(true);
  });
});

describe('a connected module', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchConnectedApp();
  });

  it.each([
    [5000, 'connected'],
    [5250, 'lost'],
  ])('after %d ms without a frame is %s', async (durationMs, expectedState) => {
    await app.advanceTime(durationMs);
    expect(getConnectionState(app)).toBe(expectedState);
  });

  it('is not kept Connected by battery status', async () => {
    await app.repeatEverySecond(6000, () => app.sendText(encodeBatterySentence({ voltage: 12 })));
    expect(getConnectionState(app)).toBe('lost');
  });

  it('is not kept Connected by rejected frames', async () => {
    await app.repeatEverySecond(6000, () => app.sendRapidFrame({ rpm: 12_000 }));
    expect(getConnectionState(app)).toBe('lost');
  });

  it('becomes Lost at a BLE disconnect', () => {
    app.adapters.moduleLink.dropLink();
    expect(getConnectionState(app)).toBe('lost');
  });

  it('becomes Lost through the audio status tick while timers are suspended', async () => {
    await app.lockPhone();
    await app.advanceTimeWithAudioTicks(6000);
    expect(getConnectionState(app)).toBe('lost');
  });

  it('stays Lost when a retry opens the link but no frame follows', async () => {
    await app.advanceTime(30_000);
    expect(getConnectionState(app)).toBe('lost');
  });

  it('is Connected again at the first frame after Lost', async () => {
    await app.advanceTime(30_000);
    await app.sendDynamicFrame({ coolantC: 80 });
    expect(getConnectionState(app)).toBe('connected');
  });

  it('is reconnected at launch', async () => {
    await app.restartApp();
    expect(app.adapters.moduleLink.connectedModuleId).toBe(SIMULATED_MODULE.id);
  });

  it('stays remembered after Disconnect', () => {
    app.services.module.disconnectModule();
    expect(app.services.stores.settings.getState().rememberedModuleId).toBe(SIMULATED_MODULE.id);
  });

  it('is not reconnected at launch after Forget', async () => {
    app.services.module.forgetModule();
    await app.restartApp();
    expect(getConnectionState(app)).toBe('disconnected');
  });

  it('does not join half a sentence with bytes from the next connection', async () => {
    await app.sendText('$PCDIN,01F200,00000000,00,');
    app.services.module.reconnectModule();
    await settlePromises();
    await app.sendText('000032FFFF0AFFFF*55');
    expect(getConnectionState(app)).toBe('scanning');
  });
});
