import { FAULT_CATALOG } from './faultCatalog';

function listCodes(severity: string): string[] {
  return Object.entries(FAULT_CATALOG)
    .filter(([, definition]) => definition.severity === severity)
    .map(([code]) => code);
}

it('rates overheating, oil pressure, cooling and emergency stop as critical', () => {
  const expectedCodes = ['ENG-02', 'ENG-03', 'ENG-07', 'ENG-08', 'ENG-16', 'COOLANT-HIGH'];
  expect(listCodes('critical')).toEqual(expectedCodes);
});

it('rates preheat, maintenance, secondary throttle and neutral protection as info', () => {
  expect(listCodes('info')).toEqual(['ENG-11', 'ENG-20', 'ENG-22', 'ENG-23']);
});
