import type { PropsWithChildren, ReactNode } from 'react';

import { PermissionStateMessage } from '../../components/permissions/PermissionStateMessage';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Shows `children` while Bluetooth can be used, and otherwise the blocking state. */
export function BluetoothGate({ children }: PropsWithChildren): ReactNode {
  const { permissions } = useServices();
  const isAllowed = useStoreValue('permissions', ({ bluetooth }) => bluetooth === 'granted');
  const bluetoothState = useStoreValue('scan', (state) => state.bluetoothState);

  switch (isAllowed ? bluetoothState : 'unauthorized') {
    case 'on':
      return children;
    case 'unauthorized':
      return <PermissionStateMessage problem="bluetooth" />;
    case 'unknown':
      return <StateMessage icon="spinner" title="Starting Bluetooth" body="This takes a moment." />;
    case 'off':
      return (
        <StateMessage
          icon="bluetooth-off"
          tone="warning"
          title="Turn on Bluetooth"
          body="Engine data and engine alarms need Bluetooth to reach the module."
          action={{
            label: 'Open settings',
            onPress: () => permissions.openSystemSettings('bluetooth'),
          }}
        />
      );
    case 'unsupported':
      return (
        <StateMessage
          icon="bluetooth-off"
          tone="secondary"
          title="No Bluetooth LE on this phone"
          body="Engine data is unavailable, but speed, the map and the anchor alarm still work."
        />
      );
  }
}
