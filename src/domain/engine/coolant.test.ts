import { getCoolantStatus } from './coolant';

it.each([
  [89.9, 'normal'],
  [90, 'hot'],
  [null, 'normal'],
])('rates %p °C under a 95 °C threshold as %s', (coolantC, expectedStatus) => {
  expect(getCoolantStatus(coolantC, 95, false)).toBe(expectedStatus);
});

it('stays overheating while the fault is open', () => {
  expect(getCoolantStatus(80, 95, true)).toBe('overheating');
});
