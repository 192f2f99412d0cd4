import type {
  BluetoothState,
  ConnectionRequest,
  DiscoveredModule,
  ModuleLink,
} from '../../src/platform/ModuleLink';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from '../../test/fakes/ListenerSet';

export const SIMULATED_MODULE: DiscoveredModule = {
  id: 'C4:DE:E2:10:41:F2',
  name: 'Engine bay',
  rssiDbm: -58,
};

/** The payload of a BLE notification at the default MTU. */
const NOTIFICATION_BYTE_COUNT = 20;

interface PendingAttempt {
  request: ConnectionRequest;
  resolve(module: DiscoveredModule): void;
  reject(error: Error): void;
}

/** A module in range accepts a connection at once; otherwise the attempt stays pending. */
export class FakeModuleLink implements ModuleLink {
  connectionAttemptCount = 0;
  pendingAttempt: PendingAttempt | null = null;
  readonly stateListeners = new ListenerSet<BluetoothState>();
  readonly scanListeners = new ListenerSet<DiscoveredModule>();
  private bluetoothState: BluetoothState = 'on';
  private modulesInRange = [SIMULATED_MODULE];
  private openRequest: ConnectionRequest | null = null;

  get isSubscribed(): boolean {
    return this.openRequest !== null;
  }

  get isBluetoothOn(): boolean {
    return this.bluetoothState === 'on';
  }

  /** The module that the app is subscribed to. */
  get connectedModuleId(): string | null {
    return this.openRequest?.moduleId ?? null;
  }

  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.bluetoothState);
    return this.stateListeners.addListener(listener);
  }

  startScan(onDiscover: (module: DiscoveredModule) => void): Unsubscribe {
    this.modulesInRange.forEach((module) => onDiscover(module));
    return this.scanListeners.addListener(onDiscover);
  }

  connect(request: ConnectionRequest): Promise<DiscoveredModule> {
    this.connectionAttemptCount += 1;
    return new Promise((resolve, reject) => {
      if (this.pendingAttempt || this.openRequest) {
        throw new Error(`Overlapping connection attempt: moduleId=${request.moduleId}`);
      }
      if (this.bluetoothState !== 'on') {
        throw new Error(`Cannot connect: bluetoothState=${this.bluetoothState}`);
      }
      this.pendingAttempt = { request, resolve, reject };
      this.completePendingAttempt();
    });
  }

  async disconnect(): Promise<void> {
    this.openRequest = null;
    this.failPendingAttempt();
  }

  async readRssiDbm(): Promise<number | null> {
    return this.findModule(this.openRequest)?.rssiDbm ?? null;
  }

  /** Sends one notification; it is dropped while the app is not subscribed. */
  emitNotification(chunk: string): void {
    this.openRequest?.onNotification(chunk);
  }

  /** Sends `text` in 20-byte notifications. */
  sendText(text: string): void {
    for (let index = 0; index < text.length; index += NOTIFICATION_BYTE_COUNT) {
      this.emitNotification(text.slice(index, index + NOTIFICATION_BYTE_COUNT));
    }
  }

  setModulesInRange(modules: DiscoveredModule[]): void {
    this.modulesInRange = modules;
    modules.forEach((module) => this.scanListeners.emitEvent(module));
    if (!this.findModule(this.openRequest)) this.dropLink();
    this.completePendingAttempt();
  }

  setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
    this.stateListeners.emitEvent(state);
    if (state === 'on') return;
    this.failPendingAttempt();
    this.dropLink();
  }

  /** Closes the connection from the module's side, as a loss of signal does. */
  dropLink(): void {
    const request = this.openRequest;
    this.openRequest = null;
    request?.onClose();
  }

  /** The pending attempt times out or fails. */
  failPendingAttempt(): void {
    const attempt = this.pendingAttempt;
    this.pendingAttempt = null;
    attempt?.reject(new Error(`Connection attempt ended: moduleId=${attempt.request.moduleId}`));
  }

  simulateProcessDeath(): void {
    this.openRequest = null;
    this.pendingAttempt = null;
    this.stateListeners.removeAllListeners();
    this.scanListeners.removeAllListeners();
  }

  private findModule(request: ConnectionRequest | null): DiscoveredModule | undefined {
    return this.modulesInRange.find((module) => module.id === request?.moduleId);
  }

  private completePendingAttempt(): void {
    const attempt = this.pendingAttempt;
    const module = attempt && this.findModule(attempt.request);
    if (!module) return;
    this.pendingAttempt = null;
    this.openRequest = attempt.request;
    attempt.resolve(module);
  }
}
