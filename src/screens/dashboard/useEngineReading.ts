import type { EngineField } from '../../domain/engine/engineState';
import type { FaultCode } from '../../domain/faults/faultCatalog';
import type { DisplayUnit } from '../../domain/units/displayUnits';
import { formatValue, MISSING_VALUE_TEXT } from '../../domain/units/formatValue';
import { useStoreValue } from '../../hooks/useStoreValue';
import { findOpenFault } from '../../store/faultState';

/** A module is connected, but its engine does not send the field. */
const NO_DATA_CAPTION = 'No data';

export interface Reading {
  valueText: string;
  unit: DisplayUnit;
  /** Why there is no value; null while there is one. */
  caption: string | null;
}

/** One field of the selected engine. The caller re-renders only when the text changes. */
export function useEngineReading(field: EngineField, unit: DisplayUnit): Reading {
  const valueText = useStoreValue('engine', ({ sample }) => formatValue(sample[field], unit));
  const isConnected = useStoreValue('module', (state) => state.monitoringStatus === 'connected');
  const missingCaption = isConnected ? NO_DATA_CAPTION : 'No module';
  return { valueText, unit, caption: valueText === MISSING_VALUE_TEXT ? missingCaption : null };
}

/** Whether the selected engine has an open fault with `code`. */
export function useHasOpenFault(code: FaultCode): boolean {
  const instance = useStoreValue('engine', ({ selectedInstance }) => selectedInstance);
  return useStoreValue('faults', (state) => findOpenFault(state, code, instance) !== undefined);
}
