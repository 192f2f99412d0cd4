import type { ModuleLink } from '../../ModuleLink';
import { watchBluetoothState } from './bluetoothState';
import { cancelNativeConnection, BleConnection } from './BleConnection';
import { startModuleScan } from './startModuleScan';

export function createNativeModuleLink(): ModuleLink {
  let connection: BleConnection | null = null;

  function cancelUnusedConnection(moduleId: string): void {
    if (!connection?.isUsingModule(moduleId)) cancelNativeConnection(moduleId);
  }

  return {
    watchBluetoothState,
    startScan: startModuleScan,
    connect(request) {
      connection?.close();
      connection = new BleConnection(request, () => cancelUnusedConnection(request.moduleId));
      return connection.open();
    },
    async disconnect() {
      connection?.close();
    },
    readRssiDbm: async () => connection?.readRssiDbm() ?? null,
  };
}
