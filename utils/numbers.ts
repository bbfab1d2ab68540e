export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDigits(value: number, fractionDigitCount: number): number {
  const factor = 10 ** fractionDigitCount;
  return Math.round(value * factor) / factor;
}

/** Parses a typed number. It accepts surrounding spaces and a decimal point or comma. */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : undefined;
}
