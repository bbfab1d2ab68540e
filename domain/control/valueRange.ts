import { clampNumber, roundToDigits } from '../../utils/numbers';
import type { MachineSetting, ValueRange } from '../machine';
import type { Direction } from './settings';

/** Removes floating-point error, and keeps a speed that was converted from mph. */
const FRACTION_DIGIT_COUNT = 8;

/** Trainers report ranges such as 0 to 4000 W in steps of 1 W, which nobody can tap through. */
const MAX_TAP_COUNT = 200;
const COARSE_TAP_STEPS: Partial<Record<MachineSetting, number>> = { resistance: 1, powerW: 5 };

/** Returns the nearest value that the machine accepts. */
export function snapToRange(value: number, range: ValueRange): number {
  // The maximum is not always the minimum plus a multiple of the step.
  if (value >= range.max) return range.max;
  return getValueAtStep(Math.round(countSteps(value, range)), range);
}

/** Like `snapToRange`, but exceeds `value` only if the minimum does. */
export function floorToRange(value: number, range: ValueRange): number {
  if (value >= range.max) return range.max;
  return getValueAtStep(Math.floor(countSteps(value, range)), range);
}

/** Moves `value` by about `delta`, and by at least one step. Returns `undefined` at a bound. */
export function offsetValue(value: number, delta: number, range: ValueRange): number | undefined {
  const direction = Math.sign(delta);
  const stepCount = Math.max(1, Math.round(Math.abs(delta) / range.step));
  const nextValue = snapToRange(value + direction * stepCount * range.step, range);
  return Math.sign(nextValue - value) === direction ? nextValue : undefined;
}

/** Returns the value after one tap on a stepper, or `undefined` at a bound. */
export function stepValue(
  setting: MachineSetting,
  value: number,
  direction: Direction,
  range: ValueRange,
): number | undefined {
  const isRangeFine = countSteps(range.max, range) > MAX_TAP_COUNT;
  const tapStep = (isRangeFine ? COARSE_TAP_STEPS[setting] : undefined) ?? range.step;
  return offsetValue(value, direction * tapStep, range);
}

function countSteps(value: number, { min, step }: ValueRange): number {
  return roundToDigits((value - min) / step, FRACTION_DIGIT_COUNT / 2);
}

function getValueAtStep(stepIndex: number, { min, max, step }: ValueRange): number {
  return clampNumber(roundToDigits(min + stepIndex * step, FRACTION_DIGIT_COUNT), min, max);
}
