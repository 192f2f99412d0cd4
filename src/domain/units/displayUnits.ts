import type { Settings } from '../settings/settings';

/** Converts a stored value for display: `displayValue = baseValue * scale + offset`. */
export interface DisplayUnit {
  symbol: string;
  /** For screen readers. */
  spokenName: string;
  decimalCount: number;
  scale: number;
  offset: number;
}

export const KNOTS_PER_METER_PER_SECOND = 1.943844;

function defineUnit(
  symbol: string,
  spokenName: string,
  decimalCount: number,
  scale = 1,
  offset = 0,
): DisplayUnit {
  return { symbol, spokenName, decimalCount, scale, offset };
}

/** From °C. */
export const TEMPERATURE_UNITS: Record<Settings['tempUnit'], DisplayUnit> = {
  C: defineUnit('°C', 'degrees Celsius', 0),
  F: defineUnit('°F', 'degrees Fahrenheit', 0, 9 / 5, 32),
};

/** From m/s. */
export const SPEED_UNITS: Record<Settings['speedUnit'], DisplayUnit> = {
  kn: defineUnit('kn', 'knots', 1, KNOTS_PER_METER_PER_SECOND),
  kmh: defineUnit('km/h', 'kilometers per hour', 1, 3.6),
  mph: defineUnit('mph', 'miles per hour', 1, 2.236936),
};

/** From m. Trip distance follows the speed unit. */
export const DISTANCE_UNITS: Record<Settings['speedUnit'], DisplayUnit> = {
  kn: defineUnit('NM', 'nautical miles', 1, 1 / 1852),
  kmh: defineUnit('km', 'kilometers', 1, 1 / 1000),
  mph: defineUnit('mi', 'miles', 1, 1 / 1609.344),
};

/** From L/h. */
export const FUEL_RATE_UNITS: Record<Settings['fuelUnit'], DisplayUnit> = {
  lph: defineUnit('L/h', 'liters per hour', 1),
  gph: defineUnit('gal/h', 'gallons per hour', 1, 1 / 3.785411),
};

/** From hPa. */
export const PRESSURE_UNITS: Record<Settings['pressureUnit'], DisplayUnit> = {
  hPa: defineUnit('hPa', 'hectopascals', 1),
  inHg: defineUnit('inHg', 'inches of mercury', 2, 0.02953),
};

export const RPM_UNIT = defineUnit('rpm', 'revolutions per minute', 0);
export const VOLTAGE_UNIT = defineUnit('V', 'volts', 1);
export const ENGINE_HOURS_UNIT = defineUnit('h', 'hours', 1);
export const PERCENT_UNIT = defineUnit('%', 'percent', 0);
export const METER_UNIT = defineUnit('m', 'meters', 0);

export function toDisplayValue(baseValue: number, unit: DisplayUnit): number {
  return baseValue * unit.scale + unit.offset;
}

export function toBaseValue(displayValue: number, unit: DisplayUnit): number {
  return (displayValue - unit.offset) / unit.scale;
}
