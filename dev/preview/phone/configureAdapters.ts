import type { PermissionName, PermissionStatus } from '../../../src/platform/Permissions';
import { SIMULATED_MODULE } from '../../simulator/FakeModuleLink';
import type { Scenario } from '../../simulator/scenarios';
import type { LaunchOptions } from '../launchOptions';
import type { PreviewAdapters } from './createPreviewAdapters';

/** Other devices that offer a serial service. They accept a connection and send nothing. */
const OTHER_DEVICES = [
  { id: 'E8:31:CD:7A:09:3C', name: 'N2K-Bridge 093C', rssiDbm: -67 },
  { id: '88:25:83:F0:5B:11', name: 'HMSoft', rssiDbm: -84 },
];

export function createPermissionStatuses(
  status: PermissionStatus,
): Record<PermissionName, PermissionStatus> {
  return {
    bluetooth: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
    motion: status,
  };
}

/** Gives the phone the hardware and permissions of `scenario`, with the overrides in `options`. */
export function configureAdapters(
  adapters: PreviewAdapters,
  scenario: Scenario,
  options: LaunchOptions,
): void {
  adapters.deviceProfile = { ...adapters.deviceProfile, ...options.deviceProfile };
  adapters.permissions.setPermissions({
    ...createPermissionStatuses(scenario.permissionStatus),
    ...options.permissions,
  });
  adapters.moduleLink.setBluetoothState(scenario.bluetoothState);
  adapters.moduleLink.setModulesInRange([SIMULATED_MODULE, ...OTHER_DEVICES]);
  adapters.pressureSensor.hasSensor = options.hasPressureSensor ?? true;
}
