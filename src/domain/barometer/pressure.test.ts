import { MINUTE_MS } from '../time/elapsedTime';
import { splitAtGaps } from '../time/timeSeries';
import { getPressureTrend, PRESSURE_CHART_GAP_MS } from './pressure';

function createReading(minute: number, value = 1013) {
  return { timestampMs: minute * MINUTE_MS, value };
}

it.each([
  [1024.1, 'rising'],
  [1024.06, 'steady'],
  [1022.14, 'steady'],
  [1022.1, 'falling'],
])('classifies a change from 1023.1 to %d hPa as %s', (latestHPa, expectedDirection) => {
  const trend = getPressureTrend([createReading(0, 1023.1), createReading(180, latestHPa)]);
  expect(trend?.direction).toBe(expectedDirection);
});

it('compares with the reading closest to 3 h ago', () => {
  const readings = [createReading(0, 1000), createReading(25, 1010), createReading(200, 1013)];
  expect(getPressureTrend(readings)?.changeHPa).toBe(3);
});

it.each([150, 210])('has a trend from a reading that is %d min old', (minute) => {
  expect(getPressureTrend([createReading(0), createReading(minute)])).not.toBeNull();
});

it.each([149, 211])('has no trend from a reading that is %d min old', (minute) => {
  expect(getPressureTrend([createReading(0), createReading(minute)])).toBeNull();
});

it('has no trend without readings', () => {
  expect(getPressureTrend([])).toBeNull();
});

it('breaks the chart only at a gap over 10 min', () => {
  const readings = [createReading(0), createReading(10), createReading(21)];
  expect(splitAtGaps(readings, PRESSURE_CHART_GAP_MS)).toEqual([
    readings.slice(0, 2),
    readings.slice(2),
  ]);
});
