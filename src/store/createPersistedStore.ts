import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate(): Promise<void> | void; clearStorage(): void };
};

interface PersistedFormat<State> {
  key: string;
  defaultState: State;
  /** For `persist.rehydrate`. Must accept anything, including a value from another release. */
  parseStoredState?(storedValue: unknown): State;
}

const FORMAT_VERSION = 1;

/** The unvalidated state in a store's `storedText`; undefined if the text is damaged. */
export function extractStoredValue(storedText: string): unknown {
  try {
    return JSON.parse(storedText)?.state;
  } catch {
    return undefined;
  }
}

/** Writes every change to `storage`. The store holds `defaultState` until it is restored. */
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
