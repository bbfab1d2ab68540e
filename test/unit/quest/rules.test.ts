import fc from 'fast-check';

import { getDefaultBaselines } from '../../../domain/quest/baselines';
import { advanceQuest, getChallenge, type QuestProgress } from '../../../domain/quest/progress';
import { getCurrentRival, getRivalId, getRivalMood } from '../../../domain/quest/rivals';
import {
  calculateTarget,
  getGuidance,
  isHrNearMax,
  type TargetSettings,
} from '../../../domain/quest/targets';
import type { MetricValues } from '../../../domain/session/types';

const SETTINGS: TargetSettings = { baselines: getDefaultBaselines('bike', 200), maxHr: 200 };
const OFF_TARGET: MetricValues = { powerW: 300, cadence: 100, speedKmh: 40, hr: 100 };
const SPEED_RANGE_KMH = { min: 1, max: 16, step: 0.5 };

function scoreSeconds(
  durationS: number,
  metrics: MetricValues,
  initial: QuestProgress = { xp: 0 },
) {
  let progress = initial;
  for (let t = 0; t < durationS; t += 1) progress = advanceQuest(progress, metrics, SETTINGS);
  return progress;
}

function buildBeltSettings(baselineKmh: number, beltLimits: TargetSettings['beltLimits']) {
  return { ...SETTINGS, baselines: { ...SETTINGS.baselines, speedKmh: baselineKmh }, beltLimits };
}

describe('targets', () => {
  test.each([
    [1, 100],
    [2, 105],
    [3, 110],
    [21, 200],
  ])('level %i asks for %i W', (level, expectedW) => {
    expect(calculateTarget('powerW', level, SETTINGS)).toBe(expectedW);
  });

  test.each([
    [5, 168],
    [6, 170],
    [30, 170],
  ])('level %i asks for %i bpm, at most 85 percent of maxHr', (level, expectedHr) => {
    expect(calculateTarget('hr', level, SETTINGS)).toBe(expectedHr);
  });

  test.each([
    { rule: 'rounded to the step', baselineKmh: 8, level: 2, speedLimitKmh: 12, expectedKmh: 8.5 },
    {
      rule: 'capped at the speed limit',
      baselineKmh: 8,
      level: 30,
      speedLimitKmh: 12,
      expectedKmh: 12,
    },
    {
      rule: 'rounded down at the limit',
      baselineKmh: 8,
      level: 30,
      speedLimitKmh: 11.9,
      expectedKmh: 11.5,
    },
    {
      rule: 'capped at a higher baseline',
      baselineKmh: 14,
      level: 5,
      speedLimitKmh: 12,
      expectedKmh: 14,
    },
    {
      rule: 'capped at the range maximum',
      baselineKmh: 18,
      level: 1,
      speedLimitKmh: 25,
      expectedKmh: 16,
    },
  ])('a belt speed is $rule', ({ baselineKmh, level, speedLimitKmh, expectedKmh }) => {
    const settings = buildBeltSettings(baselineKmh, {
      speedLimitKmh,
      speedRangeKmh: SPEED_RANGE_KMH,
    });
    expect(calculateTarget('speedKmh', level, settings)).toBe(expectedKmh);
  });

  test('the speed limit applies to a belt without a range', () => {
    expect(calculateTarget('speedKmh', 30, buildBeltSettings(8, { speedLimitKmh: 12 }))).toBe(12);
  });

  test('no speed cap applies without a belt', () => {
    expect(calculateTarget('speedKmh', 21, SETTINGS)).toBe(16);
  });

  test.each([
    [94.9, 100, 'push'],
    [95, 100, 'hold'],
    [105, 100, 'hold'],
    [105.1, 100, 'easeOff'],
    [7.6, 8, 'hold'],
    [8.4, 8, 'hold'],
    [0, 70, 'push'],
  ])('value %d against target %d gives %s', (value, target, expected) => {
    expect(getGuidance(value, target)).toBe(expected);
  });

  test.each([
    [189, false],
    [190, true],
    [undefined, false],
  ])('isHrNearMax(%s, 200) is %s', (hr, expected) => {
    expect(isHrNearMax(hr, 200)).toBe(expected);
  });
});

describe('rotation', () => {
  test.each([
    [59, 'powerW'],
    [60, 'cadence'],
    [120, 'speedKmh'],
    [180, 'hr'],
    [240, 'powerW'],
  ])('after %i s the metric is %s', (durationS, expected) => {
    expect(scoreSeconds(durationS, OFF_TARGET).turn?.metric).toBe(expected);
  });

  test('leaves out a metric that is not reported', () => {
    expect(scoreSeconds(60, { powerW: 300, hr: 100 }).turn?.metric).toBe('hr');
  });

  test('gives the next metric a full turn when the current one goes absent', () => {
    const progress = scoreSeconds(
      1,
      { ...OFF_TARGET, cadence: undefined },
      scoreSeconds(70, OFF_TARGET),
    );
    expect(progress.turn).toEqual({ metric: 'speedKmh', remainingS: 59 });
  });

  test('waits while every metric is absent', () => {
    const progress = scoreSeconds(10, OFF_TARGET);
    expect(scoreSeconds(20, {}, progress)).toEqual(progress);
  });

  test('begins with power when the session begins at a standstill', () => {
    const progress = scoreSeconds(
      1,
      OFF_TARGET,
      scoreSeconds(5, { cadence: 0, speedKmh: 0, hr: 80 }),
    );
    expect(progress.turn).toEqual({ metric: 'powerW', remainingS: 59 });
  });

  test('restarts at the first metric for each rival', () => {
    const metrics = { powerW: 100, cadence: 70 };
    expect(getChallenge(scoreSeconds(100, metrics), metrics, SETTINGS)?.turn).toEqual({
      metric: 'powerW',
      remainingS: 60,
    });
  });
});

describe('rivals', () => {
  test.each([
    [99, { level: 1, energy: 1 }],
    [100, { level: 2, energy: 100 }],
  ])('%i s on target give %o', (durationS, expected) => {
    expect(getCurrentRival(scoreSeconds(durationS, { powerW: 100 }).xp)).toMatchObject(expected);
  });

  test('the first rival returns after the ninth', () => {
    expect([1, 9, 10].map(getRivalId)).toEqual(['sloth', 'robot', 'sloth']);
  });

  test.each([
    [67, 'fresh'],
    [66, 'strained'],
    [34, 'strained'],
    [33, 'exhausted'],
  ])('energy %i looks %s', (energy, expected) => {
    expect(getRivalMood(energy)).toBe(expected);
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20_270_310, numRuns: 100 };
  const ROTATION_ORDER = ['powerW', 'cadence', 'speedKmh', 'hr'] as const;

  function createOptionalInteger(min: number, max: number) {
    return fc.option(fc.integer({ min, max }), { nil: undefined });
  }

  /** The rules in integer arithmetic, with a separate counter for level, energy and XP. */
  function runReferenceModel(seconds: readonly MetricValues[]) {
    const result = { xp: 0, level: 1, energy: 100 };
    let metricIndex = 0;
    let elapsedS = 0;
    for (const metrics of seconds) {
      if (ROTATION_ORDER.every((metric) => metrics[metric] === undefined)) continue;
      const skipAbsentMetrics = () => {
        while (metrics[ROTATION_ORDER[metricIndex % 4]!] === undefined)
          [metricIndex, elapsedS] = [metricIndex + 1, 0];
      };
      skipAbsentMetrics();
      const metric = ROTATION_ORDER[metricIndex % 4]!;
      const targetHundredths = Math.min(
        SETTINGS.baselines[metric] * (95 + 5 * result.level),
        metric === 'hr' ? 17_000 : Infinity,
      );
      if (20 * Math.abs(100 * metrics[metric]! - targetHundredths) <= targetHundredths) {
        result.xp += 2;
        result.energy -= 1;
      }
      elapsedS += 1;
      if (result.energy === 0) {
        [result.level, result.energy, metricIndex, elapsedS] = [result.level + 1, 100, 0, 0];
      } else if (elapsedS === 60) {
        [metricIndex, elapsedS] = [metricIndex + 1, 0];
        skipAbsentMetrics();
      }
    }
    return result;
  }

  test('XP, level and energy match a reference model on random rides', () => {
    const interval = fc.record({
      durationS: fc.integer({ min: 1, max: 90 }),
      metrics: fc.record({
        powerW: createOptionalInteger(93, 118),
        cadence: createOptionalInteger(65, 82),
        speedKmh: createOptionalInteger(7, 10),
        hr: createOptionalInteger(130, 180),
      }),
    });
    const property = fc.property(
      fc.array(interval, { minLength: 10, maxLength: 30 }),
      (intervals) => {
        const seconds = intervals.flatMap(({ durationS, metrics }) =>
          Array<MetricValues>(durationS).fill(metrics),
        );
        const { xp } = seconds.reduce<QuestProgress>(
          (progress, metrics) => advanceQuest(progress, metrics, SETTINGS),
          { xp: 0 },
        );
        expect({ xp, ...getCurrentRival(xp) }).toMatchObject(runReferenceModel(seconds));
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test('a belt target exceeds neither the maximum nor the higher of baseline and limit', () => {
    const speedKmh = fc.double({ min: 2, max: 25, noNaN: true });
    const range = fc.record({
      min: fc.constantFrom(0.5, 0.8, 3),
      max: fc.integer({ min: 6, max: 22 }),
      step: fc.constantFrom(0.1, 0.1609344, 0.5, 1),
    });
    const property = fc.property(
      speedKmh,
      speedKmh,
      range,
      fc.integer({ min: 1, max: 60 }),
      (baselineKmh, speedLimitKmh, speedRangeKmh, level) => {
        const target = calculateTarget(
          'speedKmh',
          level,
          buildBeltSettings(baselineKmh, { speedLimitKmh, speedRangeKmh }),
        );
        expect(target).toBeLessThanOrEqual(
          Math.min(speedRangeKmh.max, Math.max(baselineKmh, speedLimitKmh)),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
