import { ConnectionPriority, type Subscription } from 'react-native-ble-plx';

import type { ConnectionRequest, DiscoveredModule } from '../../ModuleLink';
import { waitForKnownBluetoothState } from './bluetoothState';
import { getBleManager } from './getBleManager';
import { SERIAL_SERVICES, type SerialService } from './serialServices';

/** Lets a module send a whole sentence in one notification. */
const PREFERRED_MTU = 185;

type ConnectedModule = Pick<DiscoveredModule, 'name'>;

/** One connection attempt and, if it succeeds, the open link. It cannot be reopened. */
export class BleConnection {
  private state: 'opening' | 'open' | 'closed' = 'opening';
  private subscriptions: Subscription[] = [];
  private rejectOpening: ((error: unknown) => void) | null = null;

  constructor(
    private readonly request: ConnectionRequest,
    /** Called if the OS completes the attempt after `close`, which leaves a link without an owner. */
    private readonly onLateConnect: () => void,
  ) {}

  /** True while this attempt or link needs the native connection to `moduleId`. */
  isUsingModule(moduleId: string): boolean {
    return !this.isClosed() && this.request.moduleId === moduleId;
  }

  open(): Promise<ConnectedModule> {
    return new Promise((resolve, reject) => {
      // `close` rejects by itself, because a cancelled native call does not always settle.
      this.rejectOpening = reject;
      this.connectAndSubscribe().then(resolve, (error: unknown) => {
        reject(error);
        this.close();
      });
    });
  }

  close(): void {
    if (this.isClosed()) return;
    this.state = 'closed';
    this.rejectOpening?.(this.createCancellationError());
    this.subscriptions.forEach((subscription) => subscription.remove());
    cancelNativeConnection(this.request.moduleId);
  }

  async readRssiDbm(): Promise<number | null> {
    if (this.state !== 'open') return null;
    return getBleManager()
      .readRSSIForDevice(this.request.moduleId)
      .then(
        (device) => device.rssi,
        () => null,
      );
  }

  private async connectAndSubscribe(): Promise<ConnectedModule> {
    const { moduleId, timeoutMs } = this.request;
    const manager = getBleManager();
    await waitForKnownBluetoothState();
    this.throwIfClosed();

    // A peripheral that iOS restored as connected resolves at once, which adopts its link.
    // Android ends a direct attempt after about 30 s; only `autoConnect` stays pending.
    const options = timeoutMs === null ? { autoConnect: true } : { timeout: timeoutMs };
    await manager.connectToDevice(moduleId, options);
    // On Android the library awaits a status query before it connects, so a cancel can come too early.
    if (this.isClosed()) this.onLateConnect();
    this.throwIfClosed();

    const device = await manager.discoverAllServicesAndCharacteristicsForDevice(moduleId);
    this.throwIfClosed();
    const serviceUuids = device.serviceUUIDs ?? [];
    const service = SERIAL_SERVICES.find(({ serviceUuid }) => serviceUuids.includes(serviceUuid));
    if (!service) {
      throw new Error(`No serial service: moduleId=${moduleId}, serviceUuids=[${serviceUuids}]`);
    }

    this.state = 'open';
    this.subscribe(service);
    // Both raise Android's throughput and do nothing on iOS. The link works if a module refuses them.
    void Promise.allSettled([
      manager.requestConnectionPriorityForDevice(moduleId, ConnectionPriority.High),
      manager.requestMTUForDevice(moduleId, PREFERRED_MTU),
    ]);
    return { name: device.name };
  }

  /** Runs after connecting, because failed and cancelled attempts also emit a disconnection. */
  private subscribe({ serviceUuid, notifyCharacteristicUuid }: SerialService): void {
    const { moduleId } = this.request;
    const manager = getBleManager();
    this.subscriptions = [
      manager.onDeviceDisconnected(moduleId, () => this.handleLinkLoss()),
      manager.monitorCharacteristicForDevice(
        moduleId,
        serviceUuid,
        notifyCharacteristicUuid,
        (error, characteristic) => {
          if (error) this.handleLinkLoss();
          else if (characteristic?.value && !this.isClosed()) {
            this.request.onNotification(atob(characteristic.value));
          }
        },
      ),
    ];
  }

  private handleLinkLoss(): void {
    if (this.isClosed()) return;
    this.close();
    this.request.onClose();
  }

  private isClosed(): boolean {
    return this.state === 'closed';
  }

  private throwIfClosed(): void {
    if (this.isClosed()) throw this.createCancellationError();
  }

  private createCancellationError(): Error {
    return new Error(`Connection attempt cancelled: moduleId=${this.request.moduleId}`);
  }
}

/**
 * Not awaited: native calls run in call order, and on iOS this one settles only when the OS reports
 * a disconnection. It rejects when no link is open, also after cancelling a pending attempt.
 */
export function cancelNativeConnection(moduleId: string): void {
  getBleManager()
    .cancelDeviceConnection(moduleId)
    .catch(() => undefined);
}
