export interface BatteryStatus {
  levelPct: number;
  isCharging: boolean;
}

const ARMING_WARNING_LEVEL_PCT = 30;
const CRITICAL_LEVEL_PCT = 15;

/** True if arming should warn that the charge may not last the night. */
export function isBatteryLow(status: BatteryStatus | null): boolean {
  return status !== null && !status.isCharging && status.levelPct < ARMING_WARNING_LEVEL_PCT;
}

/** True if an armed watch should wake the skipper to charge the phone. */
export function isBatteryCritical(status: BatteryStatus | null): boolean {
  return status !== null && !status.isCharging && status.levelPct <= CRITICAL_LEVEL_PCT;
}
