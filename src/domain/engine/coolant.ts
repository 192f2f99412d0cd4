import { MINUTE_MS } from '../time/elapsedTime';
import type { TimedValue } from '../time/timeSeries';

export const COOLANT_HISTORY_DURATION_MS = 5 * MINUTE_MS;
export const COOLANT_SAMPLE_INTERVAL_MS = 2000;
const RUNNING_HOT_MARGIN_C = 5;

export type CoolantHistory = readonly TimedValue[];

/** `hot` is only an early hint: it raises no fault and makes no sound. */
export type CoolantStatus = 'normal' | 'hot' | 'overheating';

export function getCoolantStatus(
  coolantC: number | null,
  coolantWarnC: number,
  hasOpenFault: boolean,
): CoolantStatus {
  if (hasOpenFault) return 'overheating';
  return coolantC !== null && coolantC >= coolantWarnC - RUNNING_HOT_MARGIN_C ? 'hot' : 'normal';
}
