import { queryRows } from '../support/storageActions';
import type { TestApp } from '../TestApp';
import { countSubscriptions } from './countSubscriptions';

const TABLE_QUERIES = [
  'SELECT * FROM faults ORDER BY first_seen, code',
  'SELECT * FROM trips ORDER BY started_at',
  'SELECT * FROM track_points ORDER BY ts',
  'SELECT * FROM pins ORDER BY name',
  'SELECT * FROM pressure_readings ORDER BY ts',
];

/** Random ids differ between two apps that are otherwise equal. */
function omitIds(key: string, value: unknown): unknown {
  return ['id', 'tripId', 'trip_id'].includes(key) ? undefined : value;
}

/** Everything that the app holds in memory, on disk and in the OS, for comparing two apps. */
export async function describeApp(app: TestApp): Promise<object> {
  const { adapters } = app;
  // The position is the sensor's present reading, which no action of the user owns.
  const { position: _position, ...stores } = app.services.stores;
  const description = {
    stores: Object.fromEntries(
      Object.entries(stores).map(([name, store]) => [name, store.getState()]),
    ),
    tables: await Promise.all(TABLE_QUERIES.map((sql) => queryRows(app, sql))),
    storedKeys: [...adapters.keyValueStorage.items.keys()],
    exportedFiles: [...adapters.fileExporter.chunksByFileName.keys()],
    sharedFileCount: adapters.fileExporter.sharedFiles.length,
    shownIds: [...adapters.notifier.shownById.keys()],
    scheduledIds: [...adapters.notifier.scheduledById.keys()],
    playingLoop: adapters.alarmPlayer.playingLoop,
    isVibrating: adapters.vibrator.isVibrating,
    isWakeLockHeld: adapters.screenWakeLock.isHeld,
    backgroundMode: adapters.locationSource.backgroundMode,
    promptCount: adapters.permissions.requestedNames.length,
    subscriptions: countSubscriptions(app),
  };
  return JSON.parse(JSON.stringify(description, omitIds));
}
