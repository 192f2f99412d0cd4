import type { LocalNotification } from '../../domain/alarm/notification';
import type { ArmedWatch } from '../../domain/anchor/anchorWatch';
import {
  BACKUP_INTERVAL_MS,
  BACKUP_NOTIFICATION_COUNT,
  BACKUP_RENEWAL_INTERVAL_MS,
  getBackupOriginMs,
  getFirstBackupDueMs,
} from '../../domain/anchor/backupSchedule';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import { ignoreRejection } from '../runtime/ignoreRejection';
import type { ServiceContext } from '../runtime/ServiceContext';

const BACKUP_NOTIFICATIONS = Array.from(
  { length: BACKUP_NOTIFICATION_COUNT },
  (_, index): LocalNotification => ({
    id: `anchor-backup-${index}`,
    kind: 'alarm',
    sound: 'gpsLost',
    hasSilenceAction: false,
    title: 'Anchor watch lost its position',
    body: 'Open Telltale and check where the boat is.',
  }),
);

interface ScheduledSeries {
  gpsLost: ArmedWatch['gpsLost'];
  originMs: number;
  firstDueMs: number;
  /** −Infinity for the first series: a runtime that lives for one fix must not defer that fix. */
  renewedAtMs: number;
  hasFailed: boolean;
}

function isRenewalDue(series: ScheduledSeries, armed: ArmedWatch, nowMs: number): boolean {
  if (series.gpsLost !== armed.gpsLost || nowMs > series.firstDueMs) return true;
  const isOutdated = series.hasFailed || series.originMs !== getBackupOriginMs(armed);
  return isOutdated && getElapsedMs(series.renewedAtMs, nowMs) >= BACKUP_RENEWAL_INTERVAL_MS;
}

/**
 * Keeps a series of notifications scheduled just beyond the GPS timeout while the watch is armed.
 * They reach the skipper only if fixes stop, including when the process is suspended or dead.
 */
export function startBackupNotifications({
  clock,
  notifier,
  stores,
  ticker,
}: ServiceContext): void {
  let series: ScheduledSeries | null = null;
  /** True at first, because an earlier process may have left a series scheduled. */
  let mayBeScheduled = true;

  function scheduleSeries(armed: ArmedWatch, nowMs: number): ScheduledSeries {
    const originMs = getBackupOriginMs(armed);
    const firstDueMs = getFirstBackupDueMs(originMs, nowMs);
    const { gpsLost } = armed;
    const renewedAtMs = series === null ? Number.NEGATIVE_INFINITY : nowMs;
    const newSeries = { gpsLost, originMs, firstDueMs, renewedAtMs, hasFailed: false };
    BACKUP_NOTIFICATIONS.forEach((notification, index) => {
      notifier
        .scheduleNotification(notification, firstDueMs + index * BACKUP_INTERVAL_MS)
        .catch(() => (newSeries.hasFailed = true));
    });
    return newSeries;
  }

  function syncSeries(): void {
    const { armed } = stores.anchorWatch.getState();
    const nowMs = clock.getTimeMs();
    if (armed === null) {
      if (mayBeScheduled) {
        for (const { id } of BACKUP_NOTIFICATIONS) ignoreRejection(notifier.cancelNotification(id));
      }
      series = null;
    } else if (series === null || isRenewalDue(series, armed, nowMs)) {
      series = scheduleSeries(armed, nowMs);
    }
    mayBeScheduled = series !== null;
  }

  stores.anchorWatch.subscribe(({ armed }, previous) => {
    // Arming and disarming also change this. Fixes wait for the tick that ends their batch.
    if (armed?.gpsLost !== previous.armed?.gpsLost) syncSeries();
  });
  ticker.addTickListener(syncSeries);
}
