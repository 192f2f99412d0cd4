/** Reads little-endian NMEA 2000 fields from a payload of hexadecimal digit pairs. */

const CHAR_CODE_9 = 57;
/** The three highest values of each integer type mean "not available". */
const RESERVED_VALUE_COUNT = 3;

function readHexDigit(payload: string, index: number): number {
  const charCode = payload.charCodeAt(index);
  // The low four bits of '0'–'9' are the digit; those of 'A'–'F' and 'a'–'f' are the digit minus 9.
  return (charCode & 0x0f) + (charCode > CHAR_CODE_9 ? 9 : 0);
}

/** `payload` must hold only hexadecimal digits, and at least `byteOffset + byteCount` bytes. */
export function readRawInteger(payload: string, byteOffset: number, byteCount: number): number {
  let value = 0;
  for (let byteIndex = byteOffset + byteCount - 1; byteIndex >= byteOffset; byteIndex -= 1) {
    const digitIndex = byteIndex * 2;
    value =
      value * 256 + readHexDigit(payload, digitIndex) * 16 + readHexDigit(payload, digitIndex + 1);
  }
  return value;
}

const VALUE_COUNT_BY_BYTE_COUNT = { 1: 2 ** 8, 2: 2 ** 16, 4: 2 ** 32 } as const;
type ByteCount = keyof typeof VALUE_COUNT_BY_BYTE_COUNT;

export function readUnsignedField(
  payload: string,
  byteOffset: number,
  byteCount: ByteCount,
): number | null {
  const value = readRawInteger(payload, byteOffset, byteCount);
  return value >= VALUE_COUNT_BY_BYTE_COUNT[byteCount] - RESERVED_VALUE_COUNT ? null : value;
}

export function readSignedField(
  payload: string,
  byteOffset: number,
  byteCount: ByteCount,
): number | null {
  const valueCount = VALUE_COUNT_BY_BYTE_COUNT[byteCount];
  const rawValue = readRawInteger(payload, byteOffset, byteCount);
  const value = rawValue >= valueCount / 2 ? rawValue - valueCount : rawValue;
  return value >= valueCount / 2 - RESERVED_VALUE_COUNT ? null : value;
}
