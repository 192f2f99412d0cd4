import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { createNativePhoneBattery } from './createNativePhoneBattery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

function readStatus(batteryLevel: number, batteryState: BatteryState) {
  jest
    .mocked(getPowerStateAsync)
    .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
  return createNativePhoneBattery().readBatteryStatus();
}

it('rounds the single-precision level to a whole percentage', async () => {
  expect(await readStatus(Math.fround(0.15), BatteryState.UNPLUGGED)).toMatchObject({
    levelPct: 15,
  });
});

it.each([
  ['CHARGING', true],
  ['FULL', true],
  ['UNPLUGGED', false],
  ['NOT_CHARGING', false],
] as const)('maps the state %s to isCharging=%s', async (stateName, expectedIsCharging) => {
  expect(await readStatus(0.5, BatteryState[stateName])).toMatchObject({
    isCharging: expectedIsCharging,
  });
});

it('resolves to null when the level is unknown', async () => {
  expect(await readStatus(-1, BatteryState.UNKNOWN)).toBeNull();
});
