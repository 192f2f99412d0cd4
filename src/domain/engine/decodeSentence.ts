import type { BatteryFrame, DecodeResult, DynamicFrame, ModuleFrame, RapidFrame } from './frames';
import { readRawInteger, readSignedField, readUnsignedField } from './hexPayload';

const SENTENCE_PREFIX = '$PCDIN,';
/** Captures the PGN and the payload; the timestamp and source between them are not used. */
const FIELD_PATTERN = /^\$PCDIN,([0-9a-f]+)(?=[,*])(?:,[^,*]*,[^,*]*,((?:[0-9a-f]{2})+)\*)?/i;
const CHECKSUM_PATTERN = /^[0-9a-f]{2}$/i;
const UNKNOWN_STATUS_WORD = 0xffff;
const ZERO_CELSIUS_CENTIKELVIN = 27_315;

const IGNORED: DecodeResult = { status: 'ignored' };
const CORRUPT: DecodeResult = { status: 'corrupt' };

/** Some gateways send −1 for a voltage or fuel rate that is not available. */
function readGatewayField(payload: string, byteOffset: number, divisor: number): number | null {
  const value = readSignedField(payload, byteOffset, 2);
  return value === null || value === -1 ? null : value / divisor;
}

function readStatusWord(payload: string, byteOffset: number): number | null {
  const statusWord = readRawInteger(payload, byteOffset, 2);
  return statusWord === UNKNOWN_STATUS_WORD ? null : statusWord;
}

function decodeRapidFrame(payload: string, engineInstance: number): RapidFrame {
  const quarterRpm = readUnsignedField(payload, 1, 2);
  return {
    type: 'rapid',
    engineInstance,
    rpm: quarterRpm === null ? null : Math.round(quarterRpm / 4),
    trimPct: readSignedField(payload, 5, 1),
  };
}

function decodeDynamicFrame(payload: string, engineInstance: number): DynamicFrame {
  const centikelvin = readUnsignedField(payload, 5, 2);
  const runSeconds = readUnsignedField(payload, 11, 4);
  return {
    type: 'dynamic',
    engineInstance,
    // Integer subtraction, then one division: 95.00 °C compares exactly with a threshold of 95.
    coolantC: centikelvin === null ? null : (centikelvin - ZERO_CELSIUS_CENTIKELVIN) / 100,
    voltage: readGatewayField(payload, 7, 100),
    fuelLph: readGatewayField(payload, 9, 10),
    engineHours: runSeconds === null ? null : runSeconds / 3600,
    statusWord1: readStatusWord(payload, 20),
    statusWord2: readStatusWord(payload, 22),
  };
}

function decodeBatteryFrame(payload: string, batteryInstance: number): BatteryFrame {
  return { type: 'battery', batteryInstance, voltage: readGatewayField(payload, 1, 100) };
}

interface PgnLayout {
  byteCount: number;
  decodeFrame(payload: string, instance: number): ModuleFrame;
}

const LAYOUT_BY_PGN = new Map<number, PgnLayout>([
  [127488, { byteCount: 8, decodeFrame: decodeRapidFrame }],
  [127489, { byteCount: 26, decodeFrame: decodeDynamicFrame }],
  [127508, { byteCount: 8, decodeFrame: decodeBatteryFrame }],
]);

function hasValidChecksum(sentence: string): boolean {
  const asteriskIndex = sentence.length - 3;
  let checksum = 0;
  for (let index = 1; index < asteriskIndex; index += 1) checksum ^= sentence.charCodeAt(index);
  const checksumText = sentence.slice(asteriskIndex + 1);
  return CHECKSUM_PATTERN.test(checksumText) && readRawInteger(checksumText, 0, 1) === checksum;
}

function isNullOrInRange(value: number | null, minimum: number, maximum: number): boolean {
  return value === null || (value >= minimum && value <= maximum);
}

function isFrameInRange(frame: ModuleFrame): boolean {
  if (frame.type === 'rapid') return isNullOrInRange(frame.rpm, 0, 10_000);
  const isCoolantInRange = frame.type === 'battery' || isNullOrInRange(frame.coolantC, -40, 150);
  return isCoolantInRange && isNullOrInRange(frame.voltage, 0, 40);
}

/** Decodes and validates one sentence from `SentenceAssembler`. Never throws. */
export function decodeSentence(sentence: string): DecodeResult {
  if (!sentence.startsWith(SENTENCE_PREFIX)) return IGNORED;
  if (!hasValidChecksum(sentence)) return CORRUPT;

  const fields = FIELD_PATTERN.exec(sentence);
  const layout = LAYOUT_BY_PGN.get(Number.parseInt(fields?.[1] ?? '', 16));
  if (layout === undefined) return IGNORED;
  const payload = fields?.[2];
  if (payload === undefined || payload.length < layout.byteCount * 2) return CORRUPT;

  // A frame without an instance cannot be attributed to an engine.
  const instance = readUnsignedField(payload, 0, 1);
  if (instance === null) return IGNORED;

  const frame = layout.decodeFrame(payload, instance);
  return { status: isFrameInRange(frame) ? 'valid' : 'outOfRange', frame };
}
