import { type Fault, isFaultSounding } from '../../domain/faults/fault';
import { FAULT_CATALOG } from '../../domain/faults/faultCatalog';
import {
  formatFaultEngine,
  formatFaultHeadline,
  MODULE_LOST_TEXT,
} from '../../domain/faults/faultText';
import { ManagedNotification, type NotificationRequest } from '../alarm/ManagedNotification';
import { needsAlarmNotification } from '../alarm/needsAlarmNotification';
import type { ServiceContext } from '../runtime/ServiceContext';

const MODULE_LOST_REQUEST: NotificationRequest = {
  kind: 'warning',
  cause: 'lost',
  ...MODULE_LOST_TEXT,
};

/** Notifies of critical faults, impossible readings and a lost module. */
export function startEngineNotifications(context: ServiceContext): void {
  const { stores, ticker } = context;
  const alarmNotification = new ManagedNotification(context, 'engine-alarm');
  const rangeNotification = new ManagedNotification(context, 'engine-data-range');
  const lostNotification = new ManagedNotification(context, 'module-lost');

  function describeFault(fault: Fault): { cause: string; title: string; body: string } {
    const engineName = formatFaultEngine(fault, stores.engine.getState().engineInstances.length);
    const { advice } = FAULT_CATALOG[fault.code];
    const { tempUnit } = stores.settings.getState();
    return {
      cause: `${fault.id}:${tempUnit}`,
      title: formatFaultHeadline(fault, tempUnit),
      body: engineName === null ? advice : `${engineName}: ${advice}`,
    };
  }

  function syncFaultNotifications(): void {
    const faults = needsAlarmNotification(context) ? stores.faults.getState().currentFaults : [];
    const sound = stores.settings.getState().alarmSound;
    const soundingFault = faults.find(isFaultSounding);
    alarmNotification.syncNotification(
      soundingFault
        ? { ...describeFault(soundingFault), kind: 'alarm', sound, hasSilenceAction: false }
        : null,
    );
    const rangeFault = faults.find(
      ({ code, state }) => code === 'DATA-RANGE' && state === 'active',
    );
    rangeNotification.syncNotification(
      rangeFault ? { ...describeFault(rangeFault), kind: 'warning' } : null,
    );
  }

  stores.faults.subscribe(syncFaultNotifications);
  ticker.addTickListener(syncFaultNotifications);
  stores.module.subscribe(({ hasLossNotice, monitoringStatus }, previous) => {
    // A connection also removes the notification that an earlier process posted.
    const hasConnected =
      monitoringStatus === 'connected' && previous.monitoringStatus !== 'connected';
    if (hasLossNotice === previous.hasLossNotice && !hasConnected) return;
    const isLostInBackground = hasLossNotice && !stores.app.getState().isForeground;
    lostNotification.syncNotification(isLostInBackground ? MODULE_LOST_REQUEST : null);
  });
}
