import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { SECOND_MS } from './elapsedTime';

/** Local 24-hour time, for example "09:41". */
export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

/** "09:41" on the same day as `referenceMs`, otherwise "3 Jan, 09:41". */
export function formatTimeRelativeTo(timeMs: number, referenceMs: number): string {
  return isSameDay(timeMs, referenceMs) ? formatClockTime(timeMs) : format(timeMs, 'd MMM, HH:mm');
}

/** For example "1:12:05". Hours do not wrap at 24. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
