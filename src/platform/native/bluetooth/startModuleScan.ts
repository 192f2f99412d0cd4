import { ScanMode } from 'react-native-ble-plx';

import type { DiscoveredModule } from '../../ModuleLink';
import type { Unsubscribe } from '../../Unsubscribe';
import { waitForKnownBluetoothState } from './bluetoothState';
import { getBleManager } from './getBleManager';
import { SERIAL_SERVICES } from './serialServices';

/**
 * Finds the devices that list either serial service in their advertisement or scan response. An
 * HM-10 does so by default; Nordic UART firmware must add the UUID itself.
 */
export function startModuleScan(
  onDiscover: (module: DiscoveredModule) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  const manager = getBleManager();
  let isStopped = false;

  async function startNativeScan(): Promise<void> {
    await waitForKnownBluetoothState();
    if (isStopped) return;
    await manager.startDeviceScan(
      SERIAL_SERVICES.map(({ serviceUuid }) => serviceUuid),
      // Without `allowDuplicates`, iOS reports each device once and its RSSI never updates.
      { allowDuplicates: true, scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (error) onError(error);
        if (!device) return;
        // iOS caches `name`; `localName` comes from the advertisement itself.
        onDiscover({ id: device.id, name: device.localName ?? device.name, rssiDbm: device.rssi });
      },
    );
  }

  startNativeScan().catch(onError);
  return () => {
    if (isStopped) return;
    isStopped = true;
    void manager.stopDeviceScan();
  };
}
