export interface IntegerType {
  byteCount: number;
  maxValue: number;
}

export const UINT8: IntegerType = { byteCount: 1, maxValue: 0xff };
export const UINT16: IntegerType = { byteCount: 2, maxValue: 0xffff };
export const INT16: IntegerType = { byteCount: 2, maxValue: 0x7fff };
export const UINT24: IntegerType = { byteCount: 3, maxValue: 0xffffff };
export const UINT32: IntegerType = { byteCount: 4, maxValue: 0xffffffff };

/** Reads a little-endian integer. Returns `undefined` when `bytes` ends before the integer does. */
export function readInteger(
  bytes: Uint8Array,
  offset: number,
  type: IntegerType,
): number | undefined {
  let value = 0;
  for (let index = offset + type.byteCount - 1; index >= offset; index -= 1) {
    const byte = bytes[index];
    if (byte === undefined) return undefined;
    value = value * 256 + byte;
  }
  // Only a negative value of a signed type exceeds maxValue.
  return value > type.maxValue ? value - 256 ** type.byteCount : value;
}

/** Encodes a little-endian integer. Returns `undefined` when `type` cannot represent `value`. */
export function encodeInteger(value: number, type: IntegerType): Uint8Array | undefined {
  const bytes = Uint8Array.from({ length: type.byteCount }, (_, index) => value >> (8 * index));
  return readInteger(bytes, 0, type) === value ? bytes : undefined;
}

export function isBitSet(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
