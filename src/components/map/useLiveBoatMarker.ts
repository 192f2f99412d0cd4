import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapMarker } from '../../platform/MapView';
import { createBoatMarker } from './createBoatMarker';

/** The boat at its last accepted fix; null before the first. */
export function useLiveBoatMarker(headingDeg: number | null): MapMarker | null {
  const latestFix = useStoreValue('position', (state) => state.latestFix);
  const isCurrent = useStoreValue('position', ({ fixStatus }) => fixStatus === 'current');
  return (
    latestFix && createBoatMarker({ lat: latestFix.lat, lon: latestFix.lon }, headingDeg, isCurrent)
  );
}
