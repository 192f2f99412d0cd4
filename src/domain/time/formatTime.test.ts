import { formatDuration, formatTimeRelativeTo } from './formatTime';

const MORNING_MS = new Date(2027, 0, 3, 9, 41).getTime();

it.each([
  [0, '0:00:00'],
  [4_325_999, '1:12:05'],
  [90_000_000, '25:00:00'],
  [-1000, '0:00:00'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it('omits the date on the same day', () => {
  expect(formatTimeRelativeTo(MORNING_MS, new Date(2027, 0, 3, 23).getTime())).toBe('09:41');
});

it('includes the date on another day', () => {
  expect(formatTimeRelativeTo(MORNING_MS, new Date(2027, 0, 4, 1).getTime())).toBe('3 Jan, 09:41');
});
