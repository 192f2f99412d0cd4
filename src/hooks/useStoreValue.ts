import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Settings } from '../domain/settings/settings';
import type { Stores } from '../store/createStores';
import { useServices } from './useServices';

type StateOf<Name extends keyof Stores> = ReturnType<Stores[Name]['getState']>;

/** Re-renders only when the selected value changes, so select the text or flag that is shown. */
export function useStoreValue<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: StateOf<Name>) => Value,
): Value {
  return useStore(useServices().stores[name] as StoreApi<StateOf<Name>>, selectValue);
}

/** For a selector that builds a new object or array; its entries are compared instead. */
export function useStoreFields<Name extends keyof Stores, Value>(
  name: Name,
  selectFields: (state: StateOf<Name>) => Value,
): Value {
  return useStoreValue(name, useShallow(selectFields));
}

export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
  return useStoreValue('settings', (settings) => settings[field]);
}
