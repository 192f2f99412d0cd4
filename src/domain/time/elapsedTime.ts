export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The time from `sinceMs` to `nowMs`, for timeouts. It is an absolute value so that setting the
 * system clock back expires a timeout instead of postponing it by the size of the change.
 */
export function getElapsedMs(sinceMs: number, nowMs: number): number {
  return Math.abs(nowMs - sinceMs);
}
