import { DeviceEventEmitter, Platform } from 'react-native';

const NOT_CONNECTED_ERROR = new Error(JSON.stringify({ errorCode: 205 }));
const CANCELLED_ERROR = new Error(JSON.stringify({ errorCode: 2 }));
const NOT_POWERED_ON_ERROR = new Error(JSON.stringify({ errorCode: 103 }));

interface PendingAttempt {
  options: object;
  resolve(device: object): void;
  reject(error: Error): void;
}

/**
 * The native half of react-native-ble-plx, with one peripheral. The library's JavaScript runs
 * unmocked on top of it.
 */
export class MockBleClient {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  readonly device = { id: 'module-1', name: 'Helm', rssi: -61 };
  serviceUuids: string[] = [];
  adapterState = 'PoweredOn';
  isConnected = false;
  pendingAttempt: PendingAttempt | null = null;
  scan: { serviceUuids: string[]; options: object } | null = null;
  monitor: {
    characteristicUuid: string;
    transactionId: string;
    reject(error: Error): void;
  } | null = null;

  createClient = jest.fn();
  addListener = jest.fn();
  removeListeners = jest.fn();
  requestMTUForDevice = jest.fn(async () => this.device);
  requestConnectionPriorityForDevice = jest.fn(async () => this.device);
  readRSSIForDevice = jest.fn(async () => this.getConnectedDevice());
  isDeviceConnected = jest.fn(async () => this.isConnected);
  discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => this.getConnectedDevice());

  state = async () => this.adapterState;
  servicesForDevice = async () => this.serviceUuids.map((uuid) => ({ uuid }));

  startDeviceScan = async (serviceUuids: string[], options: object) => {
    if (this.adapterState === 'PoweredOn') this.scan = { serviceUuids, options };
    else DeviceEventEmitter.emit(this.ScanEvent, [NOT_POWERED_ON_ERROR.message, null]);
  };

  stopDeviceScan = async () => {
    this.scan = null;
  };

  connectToDevice = async (_deviceId: string, options: object) => {
    if (this.adapterState !== 'PoweredOn') throw NOT_POWERED_ON_ERROR;
    if (this.isConnected) return this.device;
    this.pendingAttempt?.reject(CANCELLED_ERROR);
    return new Promise((resolve, reject) => (this.pendingAttempt = { options, resolve, reject }));
  };

  cancelDeviceConnection = async () => {
    const isCancellable = this.isConnected || (Platform.OS === 'android' && this.pendingAttempt);
    if (this.isConnected || this.pendingAttempt) this.simulateDisconnection();
    if (!isCancellable) throw NOT_CONNECTED_ERROR;
    return this.device;
  };

  monitorCharacteristicForDevice = (
    _deviceId: string,
    _serviceUuid: string,
    characteristicUuid: string,
    transactionId: string,
  ) =>
    new Promise(
      (_resolve, reject) => (this.monitor = { characteristicUuid, transactionId, reject }),
    );

  cancelTransaction = (transactionId: string) => {
    if (this.monitor?.transactionId === transactionId) this.failMonitor();
  };

  setAdapterState(adapterState: string): void {
    this.adapterState = adapterState;
    DeviceEventEmitter.emit(this.StateChangeEvent, adapterState);
  }

  emitAdvertisement(fields: object): void {
    DeviceEventEmitter.emit(this.ScanEvent, [null, { ...this.device, ...fields }]);
  }

  emitNotification(bytes: number[]): void {
    const value = Buffer.from(bytes).toString('base64');
    DeviceEventEmitter.emit(this.ReadEvent, [null, { value }, this.monitor?.transactionId]);
  }

  completeAttempt(): void {
    if (this.pendingAttempt === null) throw new Error('No connection attempt is pending');
    this.isConnected = true;
    this.pendingAttempt.resolve(this.device);
    this.pendingAttempt = null;
  }

  failMonitor(): void {
    this.monitor?.reject(CANCELLED_ERROR);
    this.monitor = null;
  }

  /** Ends the link or the pending attempt. Both emit a disconnection event. */
  simulateDisconnection(): void {
    this.isConnected = false;
    this.pendingAttempt?.reject(NOT_CONNECTED_ERROR);
    this.pendingAttempt = null;
    this.failMonitor();
    DeviceEventEmitter.emit(this.DisconnectionEvent, [null, this.device]);
  }

  private getConnectedDevice(): object {
    if (!this.isConnected) throw NOT_CONNECTED_ERROR;
    return this.device;
  }
}
