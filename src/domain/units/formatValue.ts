import { type DisplayUnit, toDisplayValue } from './displayUnits';

export const MISSING_VALUE_TEXT = '—';

/** Rounds to `decimalCount` digits, with a typographic minus sign and never "−0". */
export function formatNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** For example "176" for 80 °C in °F, and "—" for null. */
export function formatValue(baseValue: number | null, unit: DisplayUnit): string {
  if (baseValue === null) return MISSING_VALUE_TEXT;
  return formatNumber(toDisplayValue(baseValue, unit), unit.decimalCount);
}

/** For example "176 °F". */
export function formatValueWithUnit(baseValue: number, unit: DisplayUnit): string {
  return `${formatValue(baseValue, unit)} ${unit.symbol}`;
}

/** Replaces the space between a number and its unit with a no-break space. */
export function keepUnitsOnLine(text: string): string {
  return text.replace(/(\d) (?=[°%A-Za-z])/g, '$1\u00A0');
}
