import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate(): Promise<void> | void; clearStorage(): void };
};

interface PersistedFormat<State> {
  key: string;
  defaultState: State;
  /** Must accept anything, including a value written by another release. */
  parseStoredState(storedValue: unknown): State;
}

const FORMAT_VERSION = 1;

/** The store holds `defaultState` until `persist.rehydrate` is called. */
export function createPersistedStore<State>(
  storage: StateStorage,
  { key, defaultState, parseStoredState }: PersistedFormat<State>,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      migrate: parseStoredState,
      merge: parseStoredState,
    }),
  );
}
