export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** The sample standard deviation, which needs at least two values. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}
