export function divideOptional(value: number | undefined, divisor: number): number | undefined {
  return value === undefined ? undefined : value / divisor;
}

export function convertSpeedToKmh(speedMPerS: number | undefined): number | undefined {
  return speedMPerS === undefined ? undefined : speedMPerS * 3.6;
}

/** Files write 0 for a total that they do not know, so a sum of 0 is `undefined`. */
export function sumTotals(values: readonly (number | undefined)[]): number | undefined {
  const sum = values.reduce<number>((total, value = 0) => (value > 0 ? total + value : total), 0);
  return sum > 0 ? sum : undefined;
}
