import { createTrackPoint } from '../../../test/support/trackPoints';
import { createTrip } from './trip';
import { formatCsvFileName, formatCsvLine } from './tripCsv';

const BASE_VALUES = { timestampMs: Date.UTC(2027, 0, 10, 9, 41, 5), lat: -43.05, lon: 100 };

it('writes UTC time, knots and the stored engine units with decimal points', () => {
  const engineValues = { rpm: 3200, coolantC: 80.25, voltage: 14.2, fuelLph: 12.5 };
  const point = createTrackPoint({ ...BASE_VALUES, ...engineValues, speedMs: 5, headingDeg: 270 });
  expect(formatCsvLine(point)).toBe(
    '2027-01-10T09:41:05.000Z,-43.05,100,9.72,270,3200,80.25,14.2,12.5\n',
  );
});

it('writes a blank for null', () => {
  const point = createTrackPoint({ ...BASE_VALUES, speedMs: null });
  expect(formatCsvLine(point)).toBe('2027-01-10T09:41:05.000Z,-43.05,100,,,,,,\n');
});

it('writes 0 for zero', () => {
  const zeros = { speedMs: 0, headingDeg: 0, rpm: 0, coolantC: 0, voltage: 0, fuelLph: 0 };
  const point = createTrackPoint({ ...BASE_VALUES, ...zeros });
  expect(formatCsvLine(point)).toBe('2027-01-10T09:41:05.000Z,-43.05,100,0,0,0,0,0,0\n');
});

it('writes a tiny coordinate without an exponent or a negative zero', () => {
  expect(formatCsvLine(createTrackPoint({ lat: 1e-7, lon: -1e-9 }))).toContain('Z,0.0000001,0,');
});

it('names the file after the local start time', () => {
  const trip = createTrip('id', new Date(2027, 0, 3, 21, 5).getTime());
  expect(formatCsvFileName(trip)).toBe('trip-20270103-2105.csv');
});
