import type { ReactElement } from 'react';

import { createPermissionStatuses } from '../phone/configureAdapters';
import type { SimulatedPhone } from '../phone/startPhone';
import { Checkbox } from './Checkbox';

export function PhoneControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { appLifecycle, moduleLink, notifier, permissions } = phone.adapters;

  function grantPermissions(): void {
    permissions.setPermissions(createPermissionStatuses('granted'));
    // The app reads permissions when it returns from the system settings.
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
  }

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <Checkbox
          label="Lock the phone"
          isChecked={!appLifecycle.isForeground()}
          onChange={(isLocked) => appLifecycle.setForeground(!isLocked)}
        />
        <Checkbox
          label="Bluetooth on"
          isChecked={moduleLink.isBluetoothOn}
          onChange={(isOn) => moduleLink.setBluetoothState(isOn ? 'on' : 'off')}
        />
        <div className="buttons">
          <button onClick={grantPermissions}>Grant all permissions</button>
        </div>
      </fieldset>
      <fieldset>
        <legend>Notifications</legend>
        {notifier.shownById.size === 0 && <p>None</p>}
        {[...notifier.shownById.values()].map((notification) => (
          <p key={notification.id}>
            <b>{notification.title}</b> {notification.body}{' '}
            {notification.kind === 'alarm' && notification.hasSilenceAction && (
              <button onClick={() => notifier.pressSilenceAction()}>Silence</button>
            )}
          </p>
        ))}
      </fieldset>
    </>
  );
}
