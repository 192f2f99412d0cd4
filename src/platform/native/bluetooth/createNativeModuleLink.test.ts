import { settlePromises } from '../../../../test/fakes/settlePromises';
import { installMockBleClient } from '../../../../test/nativeMocks/installMockBleClient';
import { describeOnPlatform } from '../../../../test/nativeMocks/phonePlatform';
import { createNativeModuleLink } from './createNativeModuleLink';

const NORDIC_UART_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const HM10_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';

function createHarness() {
  const client = installMockBleClient();
  client.serviceUuids = [NORDIC_UART_UUID];
  const link = createNativeModuleLink();
  const onNotification = jest.fn();
  const onClose = jest.fn();

  /** Resolves to the result of `connect` or to its error, so that no rejection goes unhandled. */
  function startAttempt(timeoutMs: number | null = 5000): Promise<unknown> {
    return link
      .connect({ moduleId: 'module-1', timeoutMs, onNotification, onClose })
      .catch((error: unknown) => error);
  }

  async function connectModule(): Promise<unknown> {
    const outcome = startAttempt();
    await settlePromises();
    client.completeAttempt();
    return outcome;
  }

  return { client, link, onNotification, onClose, startAttempt, connectModule };
}

describe('native client', () => {
  it('is not created by the factory, disconnect or readRssiDbm', async () => {
    const { client, link } = createHarness();

    await link.disconnect();
    await link.readRssiDbm();

    expect(client.createClient).not.toHaveBeenCalled();
  });

  it('is created once, with a state restoration identifier', async () => {
    const { client, connectModule } = createHarness();

    await connectModule();

    expect(client.createClient.mock.calls).toEqual([['telltale-module-link']]);
  });
});

describe('watchBluetoothState', () => {
  it('reports the current state, then each change', async () => {
    const { client, link } = createHarness();
    const listener = jest.fn();
    link.watchBluetoothState(listener);
    await settlePromises();

    for (const state of ['Resetting', 'PoweredOff', 'Unauthorized', 'Unsupported']) {
      client.setAdapterState(state);
    }

    expect(listener.mock.calls.flat()).toEqual([
      'on',
      'unknown',
      'off',
      'unauthorized',
      'unsupported',
    ]);
  });
});

describe('startScan', () => {
  it('scans for both serial services, with duplicates', async () => {
    const { client, link } = createHarness();

    link.startScan(jest.fn(), jest.fn());
    await settlePromises();

    expect(client.scan).toMatchObject({
      serviceUuids: [NORDIC_UART_UUID, HM10_UUID],
      options: { allowDuplicates: true },
    });
  });

  it('prefers the advertised name to the cached one', async () => {
    const { client, link } = createHarness();
    const onDiscover = jest.fn();
    link.startScan(onDiscover, jest.fn());
    await settlePromises();

    client.emitAdvertisement({ name: 'HMSoft', localName: 'Port engine', rssi: -70 });

    expect(onDiscover).toHaveBeenCalledWith({ id: 'module-1', name: 'Port engine', rssiDbm: -70 });
  });

  it('starts once the adapter state is known', async () => {
    const { client, link } = createHarness();
    client.setAdapterState('Unknown');
    link.startScan(jest.fn(), jest.fn());
    await settlePromises();

    client.setAdapterState('PoweredOn');
    await settlePromises();

    expect(client.scan).not.toBeNull();
  });

  it('reports an error while Bluetooth is off', async () => {
    const { client, link } = createHarness();
    client.setAdapterState('PoweredOff');
    const onError = jest.fn();

    link.startScan(jest.fn(), onError);
    await settlePromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('stops the native scan on unsubscribe', async () => {
    const { client, link } = createHarness();
    const stopScan = link.startScan(jest.fn(), jest.fn());
    await settlePromises();

    stopScan();

    expect(client.scan).toBeNull();
  });

  it('never starts a scan that was stopped at once', async () => {
    const { client, link } = createHarness();

    link.startScan(jest.fn(), jest.fn())();
    await settlePromises();

    expect(client.scan).toBeNull();
  });
});

describe('connect', () => {
  it('resolves with the name of the module', async () => {
    expect(await createHarness().connectModule()).toEqual({ name: 'Helm' });
  });

  it.each([
    [NORDIC_UART_UUID, '6e400003-b5a3-f393-e0a9-e50e24dcca9e'],
    [HM10_UUID, '0000ffe1-0000-1000-8000-00805f9b34fb'],
  ])('subscribes to the notify characteristic of %s', async (serviceUuid, expectedUuid) => {
    const { client, connectModule } = createHarness();
    client.serviceUuids = ['00001800-0000-1000-8000-00805f9b34fb', serviceUuid];

    await connectModule();

    expect(client.monitor?.characteristicUuid).toBe(expectedUuid);
  });

  it('delivers each notification as one character per byte', async () => {
    const { client, connectModule, onNotification } = createHarness();
    await connectModule();

    client.emitNotification([0x24, 0x50, 0x00, 0xff]);

    expect(onNotification).toHaveBeenCalledWith('$P\x00\xff');
  });

  it.each([
    [5000, { timeout: 5000 }],
    [null, { autoConnect: true }],
  ])('maps timeoutMs=%s to the options %j', async (timeoutMs, expectedOptions) => {
    const { client, startAttempt } = createHarness();

    void startAttempt(timeoutMs);
    await settlePromises();

    expect(client.pendingAttempt?.options).toEqual(expectedOptions);
  });

  it('starts once the adapter state is known', async () => {
    const { client, startAttempt } = createHarness();
    client.setAdapterState('Unknown');
    void startAttempt();
    await settlePromises();

    client.setAdapterState('PoweredOn');
    await settlePromises();

    expect(client.pendingAttempt).not.toBeNull();
  });

  it('rejects a failed attempt without calling onClose', async () => {
    const { client, startAttempt, onClose } = createHarness();
    const outcome = startAttempt();
    await settlePromises();

    client.simulateDisconnection();

    expect(await outcome).toMatchObject({ name: 'BleError' });
    expect(onClose).not.toHaveBeenCalled();
  });

  it('rejects and disconnects a device without a serial service', async () => {
    const { client, connectModule } = createHarness();
    client.serviceUuids = [];

    expect(await connectModule()).toEqual(
      new Error('No serial service: moduleId=module-1, serviceUuids=[]'),
    );
    expect(client.isConnected).toBe(false);
  });

  it('stays connected when the module refuses a larger MTU', async () => {
    const { client, connectModule } = createHarness();
    client.requestMTUForDevice.mockRejectedValue(new Error('{"errorCode":206}'));

    await connectModule();
    await settlePromises();

    expect(client.requestMTUForDevice).toHaveBeenCalled();
    expect(client.isConnected).toBe(true);
  });

  it('calls onClose once when the link drops', async () => {
    const { client, connectModule, onClose } = createHarness();
    await connectModule();

    client.simulateDisconnection();
    await settlePromises();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes the link when the subscription fails', async () => {
    const { client, connectModule, onClose } = createHarness();
    await connectModule();

    client.failMonitor();
    await settlePromises();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(client.isConnected).toBe(false);
  });

  it('replaces an open link without calling its onClose', async () => {
    const { connectModule, onClose } = createHarness();
    await connectModule();

    expect(await connectModule()).toEqual({ name: 'Helm' });
    expect(onClose).not.toHaveBeenCalled();
  });

  describeOnPlatform('ios', () => {
    it('adopts a peripheral that state restoration left connected', async () => {
      const { client, startAttempt, onNotification } = createHarness();
      client.isConnected = true;

      await startAttempt(null);
      client.emitNotification([0x24]);

      expect(onNotification).toHaveBeenCalledWith('$');
    });
  });
});

describe('disconnect', () => {
  const CANCELLATION_ERROR = new Error('Connection attempt cancelled: moduleId=module-1');

  it('closes the open link without calling onClose', async () => {
    const { client, link, connectModule, onClose } = createHarness();
    await connectModule();

    await link.disconnect();
    await settlePromises();

    expect(client.isConnected).toBe(false);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('cancels a pending attempt', async () => {
    const { client, link, startAttempt } = createHarness();
    const outcome = startAttempt(null);
    await settlePromises();

    await link.disconnect();

    expect(await outcome).toEqual(CANCELLATION_ERROR);
    expect(client.pendingAttempt).toBeNull();
  });

  it('cancels an attempt that has not reached the OS', async () => {
    const { client, link, startAttempt } = createHarness();
    void startAttempt();

    await link.disconnect();
    await settlePromises();

    expect(client.pendingAttempt).toBeNull();
  });

  it('rejects an attempt whose service discovery never ends', async () => {
    const { client, link, connectModule } = createHarness();
    client.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(jest.fn()));
    const outcome = connectModule();
    await settlePromises();
    await settlePromises();

    await link.disconnect();

    expect(await outcome).toEqual(CANCELLATION_ERROR);
  });

  describeOnPlatform('android', () => {
    it('closes a link that opens after the cancel overtook the attempt', async () => {
      const { client, link, startAttempt } = createHarness();
      client.isDeviceConnected.mockImplementation(async () => {
        await link.disconnect();
        return false;
      });
      void startAttempt(null);
      await settlePromises();

      client.completeAttempt();
      await settlePromises();

      expect(client.isConnected).toBe(false);
    });
  });
});

describe('readRssiDbm', () => {
  it('resolves to the RSSI of the open link', async () => {
    const { link, connectModule } = createHarness();
    await connectModule();

    expect(await link.readRssiDbm()).toBe(-61);
  });

  it('resolves to null when the reading fails', async () => {
    const { client, link, connectModule } = createHarness();
    await connectModule();
    client.readRSSIForDevice.mockRejectedValue(new Error('{"errorCode":202}'));

    expect(await link.readRssiDbm()).toBeNull();
  });
});
