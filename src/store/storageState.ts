export interface StorageState {
  databaseStatus: 'opening' | 'open' | 'unreadable' | 'newerSchema';
  /** While either is true, changes are held in memory and their writes are retried. */
  isDatabaseWriteFailing: boolean;
  isKeyValueWriteFailing: boolean;
}

export const INITIAL_STORAGE_STATE: StorageState = {
  databaseStatus: 'opening',
  isDatabaseWriteFailing: false,
  isKeyValueWriteFailing: false,
};

export function isDatabaseUnavailable({ databaseStatus }: StorageState): boolean {
  return databaseStatus === 'unreadable' || databaseStatus === 'newerSchema';
}

export function isWriteFailing(state: StorageState): boolean {
  return state.isDatabaseWriteFailing || state.isKeyValueWriteFailing;
}
