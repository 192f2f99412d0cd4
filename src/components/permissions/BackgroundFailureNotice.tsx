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
      body="The phone won’t let Telltale run while it is locked, so check its location and battery settings."
      action={{ label: 'Open settings', onPress: () => permissions.openSystemSettings('app') }}
    />
  );
}
