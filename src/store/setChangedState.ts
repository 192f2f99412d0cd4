import type { StoreApi } from 'zustand/vanilla';

/** Like `setState`, but notifies no subscriber if every field in `changes` already has its value. */
export function setChangedState<State>(store: StoreApi<State>, changes: Partial<State>): void {
  const state = store.getState();
  const fields = Object.keys(changes) as (keyof State)[];
  if (fields.some((field) => state[field] !== changes[field])) store.setState(changes);
}
