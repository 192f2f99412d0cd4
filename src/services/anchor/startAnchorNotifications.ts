import { describeAnchorAlarm, formatMeters } from '../../domain/anchor/anchorText';
import {
  type AnchorWatch,
  getAnchorWatchState,
  isCauseSounding,
} from '../../domain/anchor/anchorWatch';
import { isBatteryCritical } from '../../domain/anchor/phoneBattery';
import type { AlarmSound } from '../../domain/alarm/sounds';
import { ManagedNotification, type NotificationRequest } from '../alarm/ManagedNotification';
import { needsAlarmNotification } from '../alarm/needsAlarmNotification';
import type { ServiceContext } from '../runtime/ServiceContext';

const LOW_BATTERY_REQUEST: NotificationRequest = {
  kind: 'warning',
  cause: 'battery',
  title: 'Phone battery low',
  body: 'Plug the phone in, or the anchor watch will stop when it dies.',
};

function getStatusRequest({ armed, radiusM }: AnchorWatch): NotificationRequest | null {
  if (armed === null) return null;
  const { title, body } = describeAnchorAlarm(armed) ?? {
    title: 'Anchor watch on',
    body: `${formatMeters(armed.lastDistanceM)} from the anchor, radius ${formatMeters(radiusM)}`,
  };
  return { kind: 'status', cause: title, title, body };
}

function getAlarmRequest(watch: AnchorWatch, alarmSound: AlarmSound): NotificationRequest | null {
  if (watch.armed === null || getAnchorWatchState(watch) !== 'alarming') return null;
  const message = describeAnchorAlarm(watch.armed);
  const sound = isCauseSounding(watch.armed.drift) ? alarmSound : 'gpsLost';
  return message && { ...message, kind: 'alarm', cause: sound, sound, hasSilenceAction: true };
}

/** Shows the live distance while armed, and notifies of alarms and a critical battery level. */
export function startAnchorNotifications(context: ServiceContext): void {
  const { stores, ticker } = context;
  const statusNotification = new ManagedNotification(context, 'anchor-status');
  const alarmNotification = new ManagedNotification(context, 'anchor-alarm');
  const batteryNotification = new ManagedNotification(context, 'anchor-battery');

  function syncNotifications(): void {
    const watch = stores.anchorWatch.getState();
    const { alarmSound } = stores.settings.getState();
    const { batteryStatus } = stores.anchorContext.getState();
    statusNotification.syncNotification(getStatusRequest(watch));
    alarmNotification.syncNotification(
      needsAlarmNotification(context) ? getAlarmRequest(watch, alarmSound) : null,
    );
    batteryNotification.syncNotification(
      watch.armed !== null && isBatteryCritical(batteryStatus) ? LOW_BATTERY_REQUEST : null,
    );
  }

  stores.anchorWatch.subscribe(syncNotifications);
  stores.anchorContext.subscribe(syncNotifications);
  ticker.addTickListener(syncNotifications);
}
