import {
  encodeBatterySentence,
  encodeDynamicSentence,
  encodeRapidSentence,
  formatSentence,
} from '../../../dev/simulator/encodeFrame';
import { decodeSentence } from './decodeSentence';

const RAPID_PAYLOAD = '000032FFFF0AFFFF';
const DYNAMIC_PAYLOAD = '00FFFFFFFFFB908C057D0040771B00FFFFFFFFFF020000007F7F';
const BATTERY_PAYLOAD = '01CE04FF7FFFFFFF';
const LAYOUTS = [
  { pgnHex: '01F200', payload: RAPID_PAYLOAD },
  { pgnHex: '01F201', payload: DYNAMIC_PAYLOAD },
  { pgnHex: '01F214', payload: BATTERY_PAYLOAD },
];
const [RAPID, DYNAMIC, BATTERY] = LAYOUTS;

function decodeLine(line: string) {
  return decodeSentence(line.trimEnd());
}

function decodePayload(pgnHex: string, payload: string) {
  return decodeLine(formatSentence(`PCDIN,${pgnHex},00000000,00,${payload}`));
}

/** Decodes the layout's sample payload with `fieldHex` (little-endian) written at `byteOffset`. */
function decodeWithField({ pgnHex, payload }: typeof RAPID, byteOffset: number, fieldHex: string) {
  const index = byteOffset * 2;
  return decodePayload(
    pgnHex,
    payload.slice(0, index) + fieldHex + payload.slice(index + fieldHex.length),
  );
}

describe('fields', () => {
  it('decodes rpm and trim from PGN 127488', () => {
    expect(decodeSentence('$PCDIN,01F200,00000000,00,000032FFFF0AFFFF*55')).toEqual({
      status: 'valid',
      frame: { type: 'rapid', engineInstance: 0, rpm: 3200, trimPct: 10 },
    });
  });

  it('decodes coolant, voltage, fuel rate, hours and status from PGN 127489', () => {
    expect(decodeSentence(`$PCDIN,01F201,00000000,00,${DYNAMIC_PAYLOAD}*51`)).toEqual({
      status: 'valid',
      frame: {
        type: 'dynamic',
        engineInstance: 0,
        coolantC: 98,
        voltage: 14.2,
        fuelLph: 12.5,
        engineHours: 500,
        statusWord1: 2,
        statusWord2: 0,
      },
    });
  });

  it('decodes the instance and voltage from PGN 127508', () => {
    expect(decodePayload('01F214', BATTERY_PAYLOAD)).toEqual({
      status: 'valid',
      frame: { type: 'battery', batteryInstance: 1, voltage: 12.3 },
    });
  });

  it.each([
    [3200.25, 3200],
    [3200.5, 3201],
  ])('rounds %d rpm to %d', (rpm, expectedRpm) => {
    expect(decodeLine(encodeRapidSentence({ rpm }))).toMatchObject({ frame: { rpm: expectedRpm } });
  });

  it('decodes a negative trim', () => {
    expect(decodeWithField(RAPID, 5, 'FB')).toMatchObject({ frame: { trimPct: -5 } });
  });

  it('decodes 95.00 °C and 11.80 V to exactly the default thresholds', () => {
    expect(decodeLine(encodeDynamicSentence({ coolantC: 95, voltage: 11.8 }))).toMatchObject({
      frame: { coolantC: 95, voltage: 11.8 },
    });
  });

  it.each([0, 1, 252])('decodes engineInstance=%d', (engineInstance) => {
    expect(decodeLine(encodeRapidSentence({ engineInstance }))).toMatchObject({
      frame: { engineInstance },
    });
  });

  it.each(['FD', 'FE', 'FF'])('ignores a frame whose instance is the reserved value %s', (hex) => {
    expect(decodeWithField(RAPID, 0, hex)).toEqual({ status: 'ignored' });
  });
});

describe.each([
  { field: 'rpm', layout: RAPID, byteOffset: 1, values: ['FDFF', 'FEFF', 'FFFF'] },
  { field: 'trimPct', layout: RAPID, byteOffset: 5, values: ['7D', '7E', '7F'] },
  { field: 'coolantC', layout: DYNAMIC, byteOffset: 5, values: ['FDFF', 'FEFF', 'FFFF'] },
  { field: 'voltage', layout: DYNAMIC, byteOffset: 7, values: ['FD7F', 'FE7F', 'FF7F', 'FFFF'] },
  { field: 'fuelLph', layout: DYNAMIC, byteOffset: 9, values: ['FD7F', 'FE7F', 'FF7F', 'FFFF'] },
  {
    field: 'engineHours',
    layout: DYNAMIC,
    byteOffset: 11,
    values: ['FDFFFFFF', 'FEFFFFFF', 'FFFFFFFF'],
  },
  { field: 'statusWord1', layout: DYNAMIC, byteOffset: 20, values: ['FFFF'] },
  { field: 'statusWord2', layout: DYNAMIC, byteOffset: 22, values: ['FFFF'] },
  { field: 'voltage', layout: BATTERY, byteOffset: 1, values: ['FD7F', 'FE7F', 'FF7F', 'FFFF'] },
])('$field of PGN $layout.pgnHex', ({ field, layout, byteOffset, values }) => {
  it.each(values)('is null in a valid frame when its bytes are %s', (fieldHex) => {
    expect(decodeWithField(layout, byteOffset, fieldHex)).toMatchObject({
      status: 'valid',
      frame: { [field]: null },
    });
  });
});

describe('values next to the reserved ones', () => {
  it('decodes the highest trim below the reserved values', () => {
    expect(decodeWithField(RAPID, 5, '7C')).toMatchObject({ frame: { trimPct: 124 } });
  });

  it('decodes a trim of −1, which is reserved only in voltage and fuel rate', () => {
    expect(decodeWithField(RAPID, 5, 'FF')).toMatchObject({ frame: { trimPct: -1 } });
  });

  it('decodes the status word 0xFFFE as bits', () => {
    expect(decodeWithField(DYNAMIC, 20, 'FEFF')).toMatchObject({ frame: { statusWord1: 0xfffe } });
  });
});

describe('range check', () => {
  it.each([
    [0, 'valid'],
    [10_000, 'valid'],
    [10_001, 'outOfRange'],
  ])('reports rpm=%d as %s', (rpm, expectedStatus) => {
    expect(decodeLine(encodeRapidSentence({ rpm })).status).toBe(expectedStatus);
  });

  it.each([
    [-40.01, 'outOfRange'],
    [-40, 'valid'],
    [150, 'valid'],
    [150.01, 'outOfRange'],
  ])('reports coolantC=%d as %s', (coolantC, expectedStatus) => {
    expect(decodeLine(encodeDynamicSentence({ coolantC })).status).toBe(expectedStatus);
  });

  describe.each([
    ['engine', encodeDynamicSentence],
    ['battery', encodeBatterySentence],
  ])('%s voltage', (_source, encodeSentence) => {
    it.each([
      [-0.02, 'outOfRange'],
      [0, 'valid'],
      [40, 'valid'],
      [40.01, 'outOfRange'],
    ])('reports voltage=%d as %s', (voltage, expectedStatus) => {
      expect(decodeLine(encodeSentence({ voltage })).status).toBe(expectedStatus);
    });
  });

  it('identifies the engine and frame type of an out-of-range frame', () => {
    expect(decodeLine(encodeDynamicSentence({ engineInstance: 1, coolantC: 200 }))).toMatchObject({
      frame: { type: 'dynamic', engineInstance: 1 },
    });
  });
});

describe('sentence format', () => {
  it('accepts lowercase hexadecimal digits in the PGN and payload', () => {
    expect(decodePayload('01f201', DYNAMIC_PAYLOAD.toLowerCase())).toEqual(
      decodePayload('01F201', DYNAMIC_PAYLOAD),
    );
  });

  it('accepts a lowercase checksum', () => {
    expect(decodeSentence('$PCDIN,01F200,00000008,00,000032FFFF0AFFFF*5d').status).toBe('valid');
  });

  it.each(['', '000C72B2', '12:30:45.120'])('ignores the timestamp "%s"', (timestamp) => {
    const sentence = formatSentence(`PCDIN,01F200,${timestamp},00,${RAPID_PAYLOAD}`);
    expect(decodeLine(sentence)).toEqual(decodePayload('01F200', RAPID_PAYLOAD));
  });

  it('ignores the source address', () => {
    const sentence = formatSentence(`PCDIN,01F200,00000000,3B,${RAPID_PAYLOAD}`);
    expect(decodeLine(sentence)).toEqual(decodePayload('01F200', RAPID_PAYLOAD));
  });

  it('accepts a payload with padding after the last field', () => {
    expect(decodePayload('01F201', `${DYNAMIC_PAYLOAD}FF`).status).toBe('valid');
  });

  it.each(['54', 'ZZ', '5\r'])('rejects the wrong checksum %j', (checksum) => {
    const sentence = `$PCDIN,01F200,00000000,00,${RAPID_PAYLOAD}*${checksum}`;
    expect(decodeSentence(sentence)).toEqual({ status: 'corrupt' });
  });

  it('rejects a wrong checksum on an unsupported PGN', () => {
    expect(decodeSentence('$PCDIN,01F801,00000000,00,00*00')).toEqual({ status: 'corrupt' });
  });

  it.each(LAYOUTS)('rejects a payload of PGN $pgnHex that is one byte short', (layout) => {
    expect(decodePayload(layout.pgnHex, layout.payload.slice(2))).toEqual({ status: 'corrupt' });
  });

  it('rejects a payload with a non-hexadecimal character', () => {
    expect(decodeWithField(RAPID, 7, 'FG')).toEqual({ status: 'corrupt' });
  });

  it('rejects a payload with an odd digit count', () => {
    expect(decodePayload('01F200', `${RAPID_PAYLOAD}F`)).toEqual({ status: 'corrupt' });
  });

  it('rejects a supported PGN without a payload field', () => {
    expect(decodeLine(formatSentence('PCDIN,01F200'))).toEqual({ status: 'corrupt' });
  });

  it.each(['01F801', '01F200X', ''])('ignores the PGN field "%s"', (pgnHex) => {
    expect(decodePayload(pgnHex, RAPID_PAYLOAD)).toEqual({ status: 'ignored' });
  });

  it('ignores another sentence type, even with a wrong checksum', () => {
    expect(decodeSentence('$GPHDT,20.0,T*00')).toEqual({ status: 'ignored' });
  });
});
