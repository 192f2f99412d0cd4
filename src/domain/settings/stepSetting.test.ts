import { TEMPERATURE_UNITS, VOLTAGE_UNIT } from '../units/displayUnits';
import { formatValue } from '../units/formatValue';
import { stepSetting } from './stepSetting';

it('stores every whole °F threshold so that it reads back unchanged', () => {
  let coolantWarnC = 40;
  for (let expectedF = 105; expectedF <= 302; expectedF += 1) {
    coolantWarnC = stepSetting(coolantWarnC, 1, TEMPERATURE_UNITS.F);
    expect(formatValue(coolantWarnC, TEMPERATURE_UNITS.F)).toBe(String(expectedF));
  }
});

it('steps from the value that the user sees', () => {
  expect(stepSetting(93.33, 1, TEMPERATURE_UNITS.C)).toBe(94);
});

it('leaves no floating-point residue in a voltage limit', () => {
  expect(stepSetting(11.7, 0.1, VOLTAGE_UNIT)).toBe(11.8);
});
