import { FromPgn } from '@canboat/canboatjs';
import * as fc from 'fast-check';

import {
  encodeBatterySentence,
  encodeDynamicSentence,
  encodeRapidSentence,
} from '../../../dev/simulator/encodeFrame';
import { decodeSentence } from './decodeSentence';

const PROPERTY_OPTIONS = { seed: 127_488, numRuns: 2000 };

/** canboatjs's names of the status bits, from bit 0 upwards. */
const STATUS_1_NAMES = [
  'Check Engine',
  'Over Temperature',
  'Low Oil Pressure',
  'Low Oil Level',
  'Low Fuel Pressure',
  'Low System Voltage',
  'Low Coolant Level',
  'Water Flow',
  'Water In Fuel',
  'Charge Indicator',
  'Preheat Indicator',
  'High Boost Pressure',
  'Rev Limit Exceeded',
  'EGR System',
  'Throttle Position Sensor',
  'Emergency Stop',
];
const STATUS_2_NAMES = [
  'Warning Level 1',
  'Warning Level 2',
  'Power Reduction',
  'Maintenance Needed',
  'Engine Comm Error',
  'Sub or Secondary Throttle',
  'Neutral Start Protect',
  'Engine Shutting Down',
];

/** canboatjs omits a field that is not available. */
interface ReferenceFields {
  instance: number;
  speed?: number;
  tiltTrim?: number;
  temperature?: number;
  alternatorPotential?: number;
  fuelRate?: number;
  totalEngineHours?: string;
  discreteStatus1: string[];
  discreteStatus2: string[];
  voltage?: number;
}

const referenceParser = new FromPgn({ useCamel: true, resolveEnums: false });

function decodeWithReference(sentence: string): ReferenceFields {
  return referenceParser.parseString(sentence)?.fields as ReferenceFields;
}

/** Multiples of `1 / stepsPerUnit` in the inclusive range, or null. */
function generateField(minimum: number, maximum: number, stepsPerUnit: number) {
  const steps = fc.integer({ min: minimum * stepsPerUnit, max: maximum * stepsPerUnit });
  return fc.option(steps.map((stepCount) => stepCount / stepsPerUnit));
}

function matchNumber(value: number | undefined, convertValue = (input: number) => input) {
  return value === undefined ? null : expect.closeTo(convertValue(value), 6);
}

function parseHours(duration: string | undefined): number | undefined {
  const [hours, minutes, seconds] = duration?.split(':').map(Number) ?? [];
  return duration === undefined ? undefined : hours + minutes / 60 + seconds / 3600;
}

function toStatusWord(activeNames: string[], allNames: string[]): number {
  return activeNames.reduce((word, name) => word | (1 << allNames.indexOf(name)), 0);
}

const instance = fc.integer({ min: 0, max: 252 });

it('agrees with canboatjs on generated PGN 127488 frames', () => {
  const values = fc.record({
    engineInstance: instance,
    rpm: generateField(0, 10_000, 4),
    trimPct: generateField(-127, 124, 1),
  });
  fc.assert(
    fc.property(values.map(encodeRapidSentence), (line) => {
      const fields = decodeWithReference(line.trimEnd());
      expect(decodeSentence(line.trimEnd())).toEqual({
        status: 'valid',
        frame: {
          type: 'rapid',
          engineInstance: fields.instance,
          rpm: matchNumber(fields.speed, Math.round),
          trimPct: matchNumber(fields.tiltTrim),
        },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('agrees with canboatjs on generated PGN 127489 frames', () => {
  const values = fc.record({
    engineInstance: instance,
    coolantC: generateField(-40, 150, 100),
    voltage: generateField(0, 40, 100),
    fuelLph: generateField(0, 3000, 10),
    engineHours: generateField(0, 100_000, 3600),
    // canboatjs reads the unknown word 0xFFFF as 16 set bits.
    statusWord1: fc.integer({ min: 0, max: 0xfffe }),
    statusWord2: fc.integer({ min: 0, max: 0xff }),
  });
  fc.assert(
    fc.property(values.map(encodeDynamicSentence), (line) => {
      const fields = decodeWithReference(line.trimEnd());
      expect(decodeSentence(line.trimEnd())).toEqual({
        status: 'valid',
        frame: {
          type: 'dynamic',
          engineInstance: fields.instance,
          coolantC: matchNumber(fields.temperature, (kelvin) => kelvin - 273.15),
          voltage: matchNumber(fields.alternatorPotential),
          fuelLph: matchNumber(fields.fuelRate),
          engineHours: matchNumber(parseHours(fields.totalEngineHours)),
          statusWord1: toStatusWord(fields.discreteStatus1, STATUS_1_NAMES),
          statusWord2: toStatusWord(fields.discreteStatus2, STATUS_2_NAMES),
        },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('agrees with canboatjs on generated PGN 127508 frames', () => {
  const values = fc.record({ batteryInstance: instance, voltage: generateField(0, 40, 100) });
  fc.assert(
    fc.property(values.map(encodeBatterySentence), (line) => {
      const fields = decodeWithReference(line.trimEnd());
      expect(decodeSentence(line.trimEnd())).toEqual({
        status: 'valid',
        frame: {
          type: 'battery',
          batteryInstance: fields.instance,
          voltage: matchNumber(fields.voltage),
        },
      });
    }),
    PROPERTY_OPTIONS,
  );
});
