import type { BluetoothState, DiscoveredModule } from '../platform/ModuleLink';

export interface ScanState {
  bluetoothState: BluetoothState;
  scanStatus: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of discovery, so that rows do not move under the user's finger. */
  discoveredModules: DiscoveredModule[];
}

export const INITIAL_SCAN_STATE: ScanState = {
  bluetoothState: 'unknown',
  scanStatus: 'idle',
  discoveredModules: [],
};
