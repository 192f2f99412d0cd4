import { isBatteryLow } from './phoneBattery';

it.each([
  [{ levelPct: 29, isCharging: false }, true],
  [{ levelPct: 30, isCharging: false }, false],
  [{ levelPct: 10, isCharging: true }, false],
  [null, false],
])('with the battery at %j, warns before arming: %p', (status, expected) => {
  expect(isBatteryLow(status)).toBe(expected);
});
