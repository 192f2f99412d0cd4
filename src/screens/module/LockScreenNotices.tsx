import type { ReactElement } from 'react';

import { BackgroundFailureNotice } from '../../components/permissions/BackgroundFailureNotice';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getLocationProblem } from '../../store/permissionState';

/** What would keep an engine alarm from reaching the skipper while the phone is locked. */
export function LockScreenNotices(): ReactElement {
  const { requiresForegroundService } = useServices().deviceProfile;
  const locationProblem = useStoreValue('permissions', getLocationProblem);
  const canNotify = useStoreValue('permissions', (state) => state.notifications === 'granted');
  // The foreground service also runs on an approximate location.
  const isServiceBlocked = locationProblem !== null && locationProblem !== 'preciseLocation';
  return (
    <>
      {requiresForegroundService && isServiceBlocked && (
        <PermissionNotice
          problem={locationProblem}
          tone="warning"
          title="Alarms stop when the phone locks"
          body="Android keeps Telltale watching the engine only while it can use location."
        />
      )}
      {!canNotify && <PermissionNotice problem="notifications" tone="warning" />}
      <BackgroundFailureNotice />
    </>
  );
}
