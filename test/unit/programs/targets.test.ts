import { getSegmentEffort, resolveTargets } from '../../../domain/programs/targets';
import {
  buildTimeline,
  findTimelineEntry,
  getTimelineDurationS,
} from '../../../domain/programs/timeline';
import type { Effort, Segment } from '../../../domain/programs/types';

const WORK: Segment = { durationS: 25, role: 'work' };

describe('timeline', () => {
  const timeline = buildTimeline({
    blocks: [
      { repeatCount: 1, segments: [{ durationS: 60, role: 'warmUp' }] },
      { repeatCount: 2, segments: [WORK, { durationS: 10, role: 'rest' }] },
    ],
  });

  test('includes repeats in its duration', () => {
    expect(getTimelineDurationS(timeline)).toBe(130);
  });

  test.each([
    [0, 0],
    [59, 0],
    [60, 1],
    [95, 3],
    [129, 4],
    [130, undefined],
  ])('maps second %s to index %s', (elapsedS, expectedIndex) => {
    expect(findTimelineEntry(timeline, elapsedS)?.index).toBe(expectedIndex);
  });
});

describe('resolveTargets', () => {
  test.each([
    { min: 1, max: 8, expected: 4 },
    { min: 1, max: 32, expected: 13 },
    { min: 0, max: 100, expected: 40 },
  ])(
    'resolves resistancePct 40 to $expected in the range $min to $max',
    ({ min, max, expected }) => {
      const ranges = { resistance: { min, max, step: 1 } };
      expect(resolveTargets({ ...WORK, resistancePct: 40 }, 0, { ranges }).resistance).toBe(
        expected,
      );
    },
  );

  test('resolves a percentage of the threshold power', () => {
    const targets = resolveTargets({ ...WORK, thresholdPowerPct: 90 }, 0, {
      ranges: {},
      thresholdPowerW: 200,
    });
    expect(targets.powerW).toBe(180);
  });

  test('returns only the effort without a range and a threshold power', () => {
    const segment = { ...WORK, resistancePct: 70, thresholdPowerPct: 110 };
    expect(resolveTargets(segment, 0, { ranges: {} })).toEqual({ effort: 'hard' });
  });

  test('leaves out an incline beside a load on a machine without an incline range', () => {
    const segment = { ...WORK, resistancePct: 40, inclinePct: 6 };
    expect(resolveTargets(segment, 0, { ranges: {} }).inclinePct).toBeUndefined();
  });

  test("clamps a target to the machine's range", () => {
    const ranges = { inclinePct: { min: 0, max: 9, step: 1 } };
    expect(resolveTargets({ ...WORK, inclinePct: 12 }, 0, { ranges }).inclinePct).toBe(9);
  });

  test.each([
    [0, 100],
    [4, 100],
    [5, 125],
    [24, 200],
  ])('resolves second %s of a ramp to %s W', (elapsedS, expectedW) => {
    const segment = { ...WORK, powerW: { from: 100, to: 200 } };
    expect(resolveTargets(segment, elapsedS, { ranges: {} }).powerW).toBe(expectedW);
  });
});

describe('getSegmentEffort', () => {
  test.each<[Partial<Segment>, Effort]>([
    [{}, 'moderate'],
    [{ role: 'coolDown' }, 'easy'],
    [{ resistancePct: 20 }, 'easy'],
    [{ thresholdPowerPct: { from: 60, to: 100 } }, 'moderate'],
    [{ inclinePct: 1, speedKmh: 12 }, 'hard'],
    [{ resistancePct: 20, effort: 'hard' }, 'hard'],
  ])('rates %j as %s', (fields, expectedEffort) => {
    expect(getSegmentEffort({ ...WORK, ...fields })).toBe(expectedEffort);
  });
});
