/** Rounds `value` and encodes it little-endian in two's complement. An overflow wraps. */
export function encodeInteger(value: number, byteCount: 1 | 2 | 3 | 4): number[] {
  const integer = Math.round(value);
  const bytes: number[] = [];
  for (let index = 0; index < byteCount; index++) bytes.push((integer >> (8 * index)) & 0xff);
  return bytes;
}
