import { pickValidFields, toStoredFields } from '../storage/storedFields';
import {
  type AnchorWatch,
  anchorWatchSchema,
  type ArmedWatch,
  armedWatchSchema,
  DEFAULT_ANCHOR_WATCH,
} from './anchorWatch';

/** What damage did to a watch that may have been armed: `repaired` leaves it armed. */
export type WatchDamage = 'repaired' | 'disarmed';

function repairArmedWatch(storedValue: unknown, nowMs: number): ArmedWatch {
  return {
    armedAtMs: nowMs,
    lastDistanceM: 0,
    lastFixTimestampMs: 0,
    gpsTimeoutStartMs: nowMs,
    outsideFixCount: 0,
    drift: null,
    gpsLost: null,
    endedAlarm: null,
    ...pickValidFields<ArmedWatch>(armedWatchSchema.shape, storedValue),
  };
}

/**
 * Keeps each valid field. The watch stays armed if its anchor point is valid, unless `armed` is
 * exactly null. `damage` is null if the value is intact or the watch was certainly off.
 */
export function parseStoredAnchorWatch(
  storedValue: unknown,
  nowMs: number,
): { watch: AnchorWatch; damage: WatchDamage | null } {
  const storedArmed = toStoredFields(storedValue).armed;
  const validFields = pickValidFields<AnchorWatch>(anchorWatchSchema.shape, storedValue);
  const disarmedWatch = { ...DEFAULT_ANCHOR_WATCH, ...validFields, armed: null };
  if (storedArmed === null) return { watch: disarmedWatch, damage: null };
  if (disarmedWatch.anchor === null) return { watch: disarmedWatch, damage: 'disarmed' };
  return {
    watch: { ...disarmedWatch, armed: repairArmedWatch(storedArmed, nowMs) },
    damage: anchorWatchSchema.safeParse(storedValue).success ? null : 'repaired',
  };
}
