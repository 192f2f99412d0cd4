import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

import type { RawFix } from '../../../domain/navigation/fix';
import type { LocationSource } from '../../LocationSource';
import { BACKGROUND_OPTIONS, FOREGROUND_OPTIONS } from './locationOptions';
import { startCompassUpdates } from './startCompassUpdates';
import { toRawFix } from './toRawFix';

/** The OS stores this name across launches and app updates. */
const LOCATION_TASK_NAME = 'telltale-location';

/** Call this while the entry point loads: an event for an undefined task unregisters the task. */
export function createNativeLocationSource(): LocationSource {
  const fixListeners = new Set<(fixes: RawFix[]) => Promise<void>>();
  // Stopping takes two native calls, and a start must not come between them.
  const runSerially = pLimit(1);

  async function deliverLocations(locations: Location.LocationObject[]): Promise<void> {
    const fixes = locations.map(toRawFix);
    await Promise.all([...fixListeners].map((listener) => listener(fixes)));
  }

  defineTask<{ locations?: Location.LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    async ({ data }) => {
      // iOS reports a location error as an event without locations; its updates continue.
      if (data?.locations) await deliverLocations(data.locations);
    },
  );

  return {
    addFixListener(listener) {
      fixListeners.add(listener);
      return () => fixListeners.delete(listener);
    },
    async startForegroundUpdates() {
      const subscription = await Location.watchPositionAsync(
        FOREGROUND_OPTIONS,
        (location) => void deliverLocations([location]),
      );
      return () => subscription.remove();
    },
    startBackgroundUpdates: (mode) =>
      runSerially(() =>
        Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_OPTIONS[mode]),
      ),
    stopBackgroundUpdates: () =>
      runSerially(async () => {
        // Stopping a task that is not registered rejects.
        if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
          await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
      }),
    startCompassUpdates,
  };
}
