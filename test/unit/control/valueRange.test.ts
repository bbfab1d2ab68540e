import { floorToRange, snapToRange, stepValue } from '../../../domain/control/valueRange';

/** The Urevo E1L's range, whose maximum is not on a step. */
const SPEED_RANGE = { min: 0.96, max: 6.43, step: 0.32 };

test.each([
  { value: 0, snapped: 0.96, floored: 0.96 },
  { value: 2.2, snapped: 2.24, floored: 1.92 },
  { value: 2.24, snapped: 2.24, floored: 2.24 },
  { value: 12, snapped: 6.43, floored: 6.43 },
])('snaps $value to $snapped and floors it to $floored', ({ value, snapped, floored }) => {
  expect(snapToRange(value, SPEED_RANGE)).toBe(snapped);
  expect(floorToRange(value, SPEED_RANGE)).toBe(floored);
});

test.each([
  ['speedKmh', 6.4, 1, 6.43, SPEED_RANGE],
  ['speedKmh', 7, 1, undefined, SPEED_RANGE],
  ['speedKmh', 0.5, -1, undefined, SPEED_RANGE],
  ['speedKmh', 10, 1, 10.1, { min: 0.8, max: 25, step: 0.1 }],
  ['inclinePct', 0, -1, -0.5, { min: -3, max: 15, step: 0.5 }],
  ['powerW', 150, 1, 155, { min: 0, max: 4000, step: 1 }],
  ['powerW', 150, 1, 160, { min: 10, max: 9999, step: 10 }],
  ['resistance', 20, 1, 21, { min: 0, max: 100, step: 0.1 }],
  ['resistance', 2, 1, 2.1, { min: 0, max: 10, step: 0.1 }],
] as const)(
  'steps %s from %s in direction %s to %s in %j',
  (setting, value, direction, expected, range) => {
    expect(stepValue(setting, value, direction, range)).toBe(expected);
  },
);
