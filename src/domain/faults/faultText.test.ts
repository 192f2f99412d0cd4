import type { FaultCode } from './faultCatalog';
import { raiseFault } from './faultLifecycle';
import {
  formatFaultAdvice,
  formatFaultEngine,
  formatFaultHeadline,
  isLikely24VoltSystem,
} from './faultText';

function createFault(code: FaultCode, value: number | null) {
  return raiseFault('id', 0, { code, isPresent: true, value }, 0);
}

it('states the coolant peak in the chosen unit', () => {
  const headline = formatFaultHeadline(createFault('COOLANT-HIGH', 100), 'F');
  expect(headline).toBe('Engine overheating · 212 °F');
});

it('labels the peak of a low voltage "Lowest"', () => {
  expect(formatFaultAdvice(createFault('VOLT-LOW', 11.2), 'C')).toMatch(/^Lowest 11\.2 V\. /);
});

it('states no value for a fault that the engine reports', () => {
  expect(formatFaultHeadline(createFault('ENG-03', null), 'C')).toBe('Low oil pressure');
});

it.each([
  [1, null],
  [2, 'Engine 1'],
])('names the first of %d engines %p', (engineCount, expectedName) => {
  expect(formatFaultEngine(createFault('ENG-03', null), engineCount)).toBe(expectedName);
});

it.each([
  [27, 15, true],
  [20, 15, false],
  [31, 30, false],
])('at %d V with a limit of %d V, suspects a 24 V system: %p', (voltage, voltHigh, expected) => {
  expect(isLikely24VoltSystem(createFault('VOLT-HIGH', voltage), voltHigh)).toBe(expected);
});
