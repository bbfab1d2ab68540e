import { calculateSum } from '../utils/statistics';
import { KMH_PER_M_PER_S } from '../utils/units';

export function divideOptional(value: number | undefined, divisor: number): number | undefined {
  return value === undefined ? undefined : value / divisor;
}

export function convertSpeedToKmh(speedMPerS: number | undefined): number | undefined {
  return speedMPerS === undefined ? undefined : speedMPerS * KMH_PER_M_PER_S;
}

/** Files write 0 for a total that they do not know, so a sum of 0 is `undefined`. */
export function sumTotals(values: readonly (number | undefined)[]): number | undefined {
  const sum = calculateSum(values.map((value = 0) => (value > 0 ? value : 0)));
  return sum > 0 ? sum : undefined;
}
