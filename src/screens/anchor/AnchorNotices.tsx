import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { BackgroundFailureNotice } from '../../components/permissions/BackgroundFailureNotice';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { MEDIA_VOLUME_REMINDER } from '../../components/useTestAlarmButton';
import { describeEndedAlarm } from '../../domain/anchor/anchorText';
import { hasAlarmCause } from '../../domain/anchor/anchorWatch';
import { isBatteryLow } from '../../domain/anchor/phoneBattery';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getBackgroundLocationProblem } from '../../store/permissionState';
import { describeLowBattery } from './armingQuestions';

/** Everything that the skipper should know before relying on the watch, the most serious first. */
export function AnchorNotices(): ReactElement {
  const { anchor } = useServices();
  const hasAnchor = useStoreValue('anchorWatch', (watch) => watch.anchor !== null);
  const isArmed = useStoreValue('anchorWatch', ({ armed }) => armed !== null);
  const endedAlarm = useStoreValue('anchorWatch', ({ armed }) => armed?.endedAlarm ?? null);
  const problem = useStoreValue('permissions', getBackgroundLocationProblem);
  const notificationStatus = useStoreValue('permissions', (state) => state.notifications);
  const batteryStatus = useStoreValue('anchorContext', (state) => state.batteryStatus);
  const isTestPlaying = useStoreValue('alarm', (state) => state.isTestPlaying);
  const hasAlarm = useStoreValue('anchorWatch', hasAlarmCause);

  // Background location is first needed for arming, and notifications are requested while arming.
  const showsProblem = problem !== null && (hasAnchor || problem !== 'backgroundLocation');
  const showsNotificationWarning =
    (hasAnchor && notificationStatus === 'denied') ||
    (isArmed && notificationStatus === 'requestable');
  return (
    <>
      {isTestPlaying && (
        <Notice
          icon="volume-high"
          tone="accent"
          title="Would this wake you?"
          body={MEDIA_VOLUME_REMINDER}
        />
      )}
      {/* Until the watch is armed, the main button under the notices is this one's action. */}
      {showsProblem && !isArmed && <PermissionNotice problem={problem} action={undefined} />}
      {showsProblem && isArmed && (
        <PermissionNotice
          problem={problem}
          tone="critical"
          body="The watch is armed, but it can’t follow the boat reliably until this is fixed."
        />
      )}
      {isArmed && <BackgroundFailureNotice />}
      {/* During an alarm the map needs the room. */}
      {!hasAlarm && (
        <>
          {endedAlarm && (
            <Notice
              {...describeEndedAlarm(endedAlarm)}
              icon="history"
              onDismiss={() => anchor.dismissEndedAlarm()}
            />
          )}
          {showsNotificationWarning && <PermissionNotice problem="notifications" tone="warning" />}
          {isArmed && batteryStatus && isBatteryLow(batteryStatus) && (
            <Notice {...describeLowBattery(batteryStatus)} icon="battery-alert-variant-outline" />
          )}
        </>
      )}
    </>
  );
}
