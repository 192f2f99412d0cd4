import type { Unsubscribe } from './Unsubscribe';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface DiscoveredModule {
  id: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface ConnectionRequest {
  moduleId: string;
  /** With null, the attempt stays pending in the OS until the module comes into range. */
  timeoutMs: number | null;
  /** Receives one BLE notification, one character per byte. */
  onNotification(chunk: string): void;
  /** Called once if the open link closes for any reason other than `disconnect`. */
  onClose(): void;
}

/**
 * The BLE link to one engine module at a time. On iOS the first call of any method can show the
 * system's Bluetooth prompt, so callers wait until the `bluetooth` permission is granted.
 */
export interface ModuleLink {
  /** Reports the current state, then each change. */
  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports each advertisement, so one module can be reported many times. */
  startScan(
    onDiscover: (module: DiscoveredModule) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Resolves once notifications are subscribed. Rejects on timeout, failure or `disconnect`. */
  connect(request: ConnectionRequest): Promise<Pick<DiscoveredModule, 'name'>>;
  /** Closes the open link or cancels the pending attempt. Never rejects. */
  disconnect(): Promise<void>;
  /** Resolves to null when no link is open or the reading fails. */
  readRssiDbm(): Promise<number | null>;
}
