import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Re-renders the caller every `intervalMs`, so keep the caller small. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useEffect(
    () => clock.startInterval(() => setNowMs(clock.getTimeMs()), intervalMs),
    [clock, intervalMs],
  );
  return nowMs;
}
