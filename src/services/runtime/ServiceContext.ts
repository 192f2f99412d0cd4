import { Database } from '../../database/Database';
import type { ServiceAdapters } from '../../platform/PlatformAdapters';
import type { SqlConnection } from '../../platform/SqlDatabase';
import { createStores, type Stores } from '../../store/createStores';
import { setChangedState } from '../../store/setChangedState';
import { Ticker } from './Ticker';
import { WriteQueue } from './WriteQueue';

/** How often a failed write or native call is tried again. */
export const RETRY_INTERVAL_MS = 5000;

/** What every service is built from. */
export interface ServiceContext extends ServiceAdapters {
  stores: Stores;
  ticker: Ticker;
  database: Database;
  databaseWrites: WriteQueue;
  keyValueWrites: WriteQueue;
  /** Queues one transaction; see `WriteQueue.enqueueWrite`. */
  enqueueTransaction(key: string, task: (connection: SqlConnection) => Promise<void>): void;
}

export function createServiceContext(adapters: ServiceAdapters): ServiceContext {
  const { keyValueStorage } = adapters;
  const database = new Database(adapters.sqlDatabase);
  const databaseWrites = new WriteQueue((isDatabaseWriteFailing) =>
    setChangedState(stores.storage, { isDatabaseWriteFailing }),
  );
  const keyValueWrites = new WriteQueue((isKeyValueWriteFailing) =>
    setChangedState(stores.storage, { isKeyValueWriteFailing }),
  );
  const stores: Stores = createStores({
    getItem: (key) => keyValueStorage.getItem(key),
    setItem: (key, value) =>
      keyValueWrites.enqueueWrite(key, () => keyValueStorage.setItem(key, value)),
    removeItem: (key) => keyValueWrites.enqueueWrite(key, () => keyValueStorage.removeItem(key)),
  });

  const ticker = new Ticker(adapters.clock);
  ticker.addPeriodicListener(RETRY_INTERVAL_MS, () => {
    databaseWrites.retryWrites();
    keyValueWrites.retryWrites();
  });

  return {
    ...adapters,
    stores,
    ticker,
    database,
    databaseWrites,
    keyValueWrites,
    enqueueTransaction: (key, task) =>
      databaseWrites.enqueueWrite(key, () => database.runTransaction(task)),
  };
}
