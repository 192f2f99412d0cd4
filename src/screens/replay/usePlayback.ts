import { useEffect, useState } from 'react';

import { getElapsedMs } from '../../domain/time/elapsedTime';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

const FRAME_INTERVAL_MS = 100;

export interface Playback {
  offsetMs: number;
  isPlaying: boolean;
  rate: number;
  togglePlayback(): void;
  /** Also pauses, so that the boat stays where the user put it. */
  seekTo(offsetMs: number): void;
  setRate(rate: number): void;
}

/** Advances by elapsed time, so that dense and sparse parts of a track play at the same rate. */
export function usePlayback(durationMs: number): Playback {
  const { clock } = useServices();
  const isForeground = useStoreValue('app', (state) => state.isForeground);
  const [offsetMs, setOffsetMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState(10);
  const isAtEnd = offsetMs >= durationMs;
  if (isPlaying && (isAtEnd || !isForeground)) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    let lastFrameMs = clock.getTimeMs();
    return clock.startInterval(() => {
      const nowMs = clock.getTimeMs();
      const stepMs = getElapsedMs(lastFrameMs, nowMs) * rate;
      lastFrameMs = nowMs;
      setOffsetMs((previousMs) => Math.min(durationMs, previousMs + stepMs));
    }, FRAME_INTERVAL_MS);
  }, [clock, durationMs, isPlaying, rate]);

  return {
    offsetMs,
    isPlaying,
    rate,
    togglePlayback: () => {
      if (isAtEnd) setOffsetMs(0);
      setIsPlaying(!isPlaying);
    },
    seekTo: (targetMs) => {
      setIsPlaying(false);
      setOffsetMs(Math.min(durationMs, targetMs));
    },
    setRate,
  };
}
