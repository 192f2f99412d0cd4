import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActiveAlert } from '../components/alerts/useActiveAlert';

/** Reads out each new alert, and one that starts to sound again, but not each change of its value. */
export function AlertAnnouncer(): null {
  const { alert } = useActiveAlert();
  const announceAlert = useEffectEvent(() => {
    if (alert) AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.body}`);
  });
  useEffect(() => announceAlert(), [alert?.id, alert?.isSounding]);
  return null;
}
