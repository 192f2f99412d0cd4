import type { Fix } from '../navigation/fix';
import { getElapsedMs } from '../time/elapsedTime';

const SAMPLE_INTERVAL_MS = 5000;
/** One hour of positions. */
const MAXIMUM_FIX_COUNT = 720;

/** Keeps the boat's recent positions. Returns `track` itself if `fix` is not yet due. */
export function appendSwingFix(track: Fix[], fix: Fix): Fix[] {
  const lastFix = track.at(-1);
  if (lastFix && getElapsedMs(lastFix.timestampMs, fix.timestampMs) < SAMPLE_INTERVAL_MS) {
    return track;
  }
  return [...track, fix].slice(-MAXIMUM_FIX_COUNT);
}
