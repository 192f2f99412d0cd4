import { type DisplayUnit, toBaseValue, toDisplayValue } from '../units/displayUnits';

/** The resolution of the module's coolant and voltage values. */
const STORED_DECIMAL_COUNT = 2;

/**
 * Moves a threshold by `displayStep` from the value that the user sees, and returns it in its
 * stored unit. Rounding removes the floating-point residue that would shift an exact comparison.
 */
export function stepSetting(baseValue: number, displayStep: number, unit: DisplayUnit): number {
  const shownValue = Number(toDisplayValue(baseValue, unit).toFixed(unit.decimalCount));
  return Number(toBaseValue(shownValue + displayStep, unit).toFixed(STORED_DECIMAL_COUNT));
}
