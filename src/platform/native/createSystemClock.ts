import type { Clock } from '../Clock';

export function createSystemClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
  };
}
