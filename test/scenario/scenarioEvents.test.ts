import { parseScenario } from './scenarioEvents';

const VALID_LINE = '{"atMs":100,"type":"snapshot"}';

it('skips blank lines', () => {
  expect(parseScenario(`${VALID_LINE}\n\n${VALID_LINE}\n`)).toHaveLength(2);
});

it('accepts CRLF line endings', () => {
  expect(parseScenario(`${VALID_LINE}\r\n${VALID_LINE}\r\n`)).toHaveLength(2);
});

it.each([
  ['invalid JSON', '{"atMs":100,', 'line 3: '],
  ['an unknown type', '{"atMs":100,"type":"capsize"}', 'line 3: missing or invalid field: type'],
  ['a missing field', '{"atMs":100,"type":"fix","lat":1}', 'line 3: missing or invalid field: lon'],
  ['a decreasing time', '{"atMs":99,"type":"snapshot"}', 'line 3: atMs=99 is less than'],
])('names the line with %s', (_title, line, expectedMessage) => {
  expect(() => parseScenario(`${VALID_LINE}\n\n${line}`)).toThrow(expectedMessage);
});
