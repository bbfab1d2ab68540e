/** Round `value` first, so that a value displayed as zero gets no sign. */
export function formatSigned(
  value: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  const magnitude = formatMagnitude(Math.abs(value));
  if (value === 0) return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}
