import type { Message } from '../../components/Message';
import { usePermissionMessage } from '../../components/permissions/usePermissionMessage';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

const STARTING_MESSAGE: Message = {
  icon: 'spinner',
  tone: 'accent',
  title: 'Starting Bluetooth',
  body: 'This takes a moment.',
};

const UNSUPPORTED_MESSAGE: Message = {
  icon: 'bluetooth-off',
  tone: 'secondary',
  title: 'No Bluetooth LE on this phone',
  body: 'Engine data is unavailable, but speed, the map and the anchor alarm still work.',
};

/** Why Bluetooth cannot be used; null while it can. */
export function useBluetoothMessage(): Message | null {
  const { permissions } = useServices();
  const isAllowed = useStoreValue('permissions', ({ bluetooth }) => bluetooth === 'granted');
  const bluetoothState = useStoreValue('scan', (state) => state.bluetoothState);
  const offMessage: Message = {
    icon: 'bluetooth-off',
    tone: 'warning',
    title: 'Turn on Bluetooth',
    body: 'Engine data and engine alarms need Bluetooth to reach the module.',
    action: { label: 'Open settings', onPress: () => permissions.openSystemSettings('bluetooth') },
  };
  return {
    on: null,
    off: offMessage,
    unauthorized: usePermissionMessage('bluetooth'),
    unknown: STARTING_MESSAGE,
    unsupported: UNSUPPORTED_MESSAGE,
  }[isAllowed ? bluetoothState : 'unauthorized'];
}
