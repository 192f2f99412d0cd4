import { useEffect, useState } from 'react';

import type { ReplayTrack } from '../../domain/trips/replay';
import { useServices } from '../../hooks/useServices';

type TrackState = ReplayTrack | 'loading' | 'failed';

/** Loads the track once; `tripId` must not change while the caller is mounted. */
export function useReplayTrack(tripId: string): { track: TrackState; retryLoad: () => void } {
  const { trips } = useServices();
  const [track, setTrack] = useState<TrackState>('loading');
  const isLoading = track === 'loading';
  useEffect(() => {
    if (isLoading) trips.loadReplayTrack(tripId).then(setTrack, () => setTrack('failed'));
  }, [isLoading, tripId, trips]);
  return { track, retryLoad: () => setTrack('loading') };
}
