import {
  DISTANCE_UNITS,
  ENGINE_HOURS_UNIT,
  FUEL_RATE_UNITS,
  PERCENT_UNIT,
  PRESSURE_UNITS,
  RPM_UNIT,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  VOLTAGE_UNIT,
} from './displayUnits';
import { formatValue, formatValueWithUnit, keepUnitsOnLine } from './formatValue';

it.each([
  [80, '176 °F', TEMPERATURE_UNITS.F],
  [-40, '−40 °F', TEMPERATURE_UNITS.F],
  [94.6, '95 °C', TEMPERATURE_UNITS.C],
  [5, '9.7 kn', SPEED_UNITS.kn],
  [5, '18.0 km/h', SPEED_UNITS.kmh],
  [5, '11.2 mph', SPEED_UNITS.mph],
  [185_200, '100.0 NM', DISTANCE_UNITS.kn],
  [185_200, '185.2 km', DISTANCE_UNITS.kmh],
  [185_200, '115.1 mi', DISTANCE_UNITS.mph],
  [12.5, '12.5 L/h', FUEL_RATE_UNITS.lph],
  [378.5, '100.0 gal/h', FUEL_RATE_UNITS.gph],
  [1013.24, '1013.2 hPa', PRESSURE_UNITS.hPa],
  [1013.25, '29.92 inHg', PRESSURE_UNITS.inHg],
  [3200, '3200 rpm', RPM_UNIT],
  [14.17, '14.2 V', VOLTAGE_UNIT],
  [12_345.64, '12345.6 h', ENGINE_HOURS_UNIT],
  [10, '10 %', PERCENT_UNIT],
])('shows the stored value %d as %s', (baseValue, expectedText, unit) => {
  expect(formatValueWithUnit(baseValue, unit)).toBe(expectedText);
});

it('shows a dash for a missing value', () => {
  expect(formatValue(null, RPM_UNIT)).toBe('—');
});

it('shows no minus sign on a value that rounds to zero', () => {
  expect(formatValue(-0.3, TEMPERATURE_UNITS.C)).toBe('0');
});

it.each(['m', '°C', '%'])('joins a number to the unit %s with a no-break space', (symbol) => {
  expect(keepUnitsOnLine(`At 22 ${symbol}`)).toBe(`At 22\u00A0${symbol}`);
});
