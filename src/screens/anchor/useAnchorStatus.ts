import type { AnchorWatch } from '../../domain/anchor/anchorWatch';
import { getDistanceM } from '../../domain/navigation/geodesy';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentFix } from '../../store/positionState';

export type AnchorStatus =
  'notSet' | 'set' | 'holding' | 'noCurrentFix' | 'possiblyOutside' | 'dragging' | 'gpsLost';

function getAnchorStatus({ anchor, armed, radiusM }: AnchorWatch, hasFix: boolean): AnchorStatus {
  if (armed === null) return anchor === null ? 'notSet' : 'set';
  if (armed.gpsLost !== null) return 'gpsLost';
  if (armed.drift !== null) return 'dragging';
  if (!hasFix) return 'noCurrentFix';
  // Beyond the radius, but not yet by more than the fix's accuracy.
  return armed.lastDistanceM > radiusM ? 'possiblyOutside' : 'holding';
}

export function useAnchorStatus(): AnchorStatus {
  const hasFix = useStoreValue('position', (state) => getCurrentFix(state) !== null);
  return useStoreValue('anchorWatch', (watch) => getAnchorStatus(watch, hasFix));
}

/** The boat's distance now; null without an anchor point or a current fix. */
export function useAnchorDistanceM(): number | null {
  const anchor = useStoreValue('anchorWatch', (watch) => watch.anchor);
  const fix = useStoreValue('position', getCurrentFix);
  return anchor && fix && getDistanceM(anchor, fix);
}
