import type { ModuleLink } from '../../ModuleLink';
import { watchBluetoothState } from './bluetoothState';
import { cancelNativeConnection, ModuleConnection } from './ModuleConnection';
import { startModuleScan } from './startModuleScan';

export function createNativeModuleLink(): ModuleLink {
  let connection: ModuleConnection | null = null;

  function cancelUnusedConnection(moduleId: string): void {
    if (!connection?.isUsingModule(moduleId)) cancelNativeConnection(moduleId);
  }

  return {
    watchBluetoothState,
    startScan: startModuleScan,
    connect(request) {
      connection?.close();
      connection = new ModuleConnection(request, () => cancelUnusedConnection(request.moduleId));
      return connection.open();
    },
    async disconnect() {
      connection?.close();
    },
    readRssiDbm: async () => connection?.readRssiDbm() ?? null,
  };
}
