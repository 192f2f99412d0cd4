import type { BackgroundLocationMode } from '../../platform/LocationSource';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Derived from all consumers at once, so that ending one never ends another. */
export function getRequiredBackgroundMode({
  deviceProfile,
  stores,
}: ServiceContext): BackgroundLocationMode | null {
  const isArmed = stores.anchorWatch.getState().armed !== null;
  if (isArmed || stores.trips.getState().recording !== null) return 'navigation';
  const isMonitoringModule = stores.module.getState().monitoringStatus !== 'idle';
  return isMonitoringModule && deviceProfile.requiresForegroundService ? 'lowPower' : null;
}
