import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { Notice } from '../Notice';

/** Renders nothing unless the OS refused to keep the app running with the phone locked. */
export function BackgroundFailureNotice(): ReactElement | null {
  const { permissions } = useServices();
  const hasFailed = useStoreValue('position', (state) => state.hasBackgroundStartFailed);
  if (!hasFailed) return null;
  return (
    <Notice
      icon="cellphone-lock"
      title="Keep Telltale open"
      body="It can’t run while the phone is locked. Check its location and battery settings."
      action={{ label: 'Open settings', onPress: () => permissions.openSystemSettings('app') }}
    />
  );
}
