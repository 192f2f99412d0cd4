import type { LocalNotification } from '../../domain/alarm/notification';
import { TEXT_BY_DAMAGE } from '../../domain/anchor/anchorText';
import { parseStoredAnchorWatch, type WatchDamage } from '../../domain/anchor/storedAnchorWatch';
import { extractStoredValue } from '../../store/createPersistedStore';
import { ANCHOR_WATCH_KEY } from '../../store/createStores';
import { ignoreRejection } from '../runtime/ignoreRejection';
import type { ServiceContext } from '../runtime/ServiceContext';

const NOTIFICATION_BY_DAMAGE: Record<WatchDamage, LocalNotification> = {
  repaired: {
    id: 'anchor-repaired',
    kind: 'warning',
    ...TEXT_BY_DAMAGE.repaired,
  },
  disarmed: {
    id: 'anchor-disarmed',
    kind: 'alarm',
    sound: 'gpsLost',
    hasSilenceAction: false,
    ...TEXT_BY_DAMAGE.disarmed,
  },
};

function reportDamage({ notifier, stores }: ServiceContext, damage: WatchDamage): void {
  stores.anchorContext.setState({ damage });
  ignoreRejection(notifier.postNotification(NOTIFICATION_BY_DAMAGE[damage]));
}

/** Arming or disarming contradicts a report, which an earlier process may have posted. */
function startReportCancellation({ notifier, stores }: ServiceContext): void {
  stores.anchorWatch.subscribe(({ armed }, previous) => {
    if ((armed === null) === (previous.armed === null)) return;
    stores.anchorContext.setState({ damage: null });
    const { id } = NOTIFICATION_BY_DAMAGE[armed === null ? 'repaired' : 'disarmed'];
    ignoreRejection(notifier.cancelNotification(id));
  });
}

/**
 * Reads the stored watch into its store, which writes the repaired value back. It does not use
 * `persist.rehydrate`, which cannot distinguish a damaged value from a missing one.
 */
export async function restoreAnchorWatch(context: ServiceContext): Promise<void> {
  const { clock, keyValueStorage, stores } = context;
  startReportCancellation(context);
  let storedText: string | null;
  try {
    storedText = await keyValueStorage.getItem(ANCHOR_WATCH_KEY);
  } catch {
    // The stored value may be intact, so it is kept for the next launch.
    reportDamage(context, 'disarmed');
    return;
  }
  if (storedText === null) return;

  const storedValue = extractStoredValue(storedText);
  const { watch, damage } = parseStoredAnchorWatch(storedValue, clock.getTimeMs());
  stores.anchorWatch.setState(watch);
  if (damage !== null) reportDamage(context, damage);
}
