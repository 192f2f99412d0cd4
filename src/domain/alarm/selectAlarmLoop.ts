import { type AnchorWatch, isCauseSounding } from '../anchor/anchorWatch';
import { type Fault, isFaultSounding } from '../faults/fault';
import type { AlarmSound, AudibleLoop } from './sounds';

/** The one place that decides whether an alarm sounds, so that no cause can stop another's. */
export function selectAlarmLoop(
  faults: readonly Fault[],
  { armed }: AnchorWatch,
  alarmSound: AlarmSound,
): AudibleLoop | null {
  if (faults.some(isFaultSounding) || isCauseSounding(armed?.drift)) return alarmSound;
  return isCauseSounding(armed?.gpsLost) ? 'gpsLost' : null;
}
