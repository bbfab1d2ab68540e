import fc from 'fast-check';

import type { MachineKind } from '../../../domain/machine';
import { calculateBestEfforts } from '../../../domain/records/bestEfforts';
import { getCategoryId } from '../../../domain/records/categories';
import { buildDistanceCurve } from '../../../domain/records/distanceCurve';
import { calculateSplits, type SplitUnit } from '../../../domain/records/splits';
import type { EffortSample } from '../../../domain/records/types';

const PARAMETERS = { seed: 20_270_310, numRuns: 40 };

interface Interval {
  durationS: number;
  speedKmh?: number;
  powerW?: number;
  precedingPauseS?: number;
  counterJumpM?: number;
}

const intervalsArbitrary = fc.array(
  fc.record({
    durationS: fc.integer({ min: 20, max: 80 }),
    speedKmh: fc.constantFrom(0, 9, 18, 23.5, 36),
    powerW: fc.integer({ min: 1, max: 500 }),
  }),
  { minLength: 4, maxLength: 10 },
);

function buildSamples(...intervals: Interval[]): EffortSample[] {
  let distanceM = 0;
  let timestampMs = 0;
  return intervals.flatMap(({ durationS, speedKmh, powerW, precedingPauseS, counterJumpM }) => {
    timestampMs += (precedingPauseS ?? 0) * 1000;
    distanceM += counterJumpM ?? 0;
    return Array.from({ length: durationS }, () => {
      timestampMs += 1000;
      distanceM += (speedKmh ?? 0) / 3.6;
      return { timestampMs, distanceM, speedKmh, powerW };
    });
  });
}

function getEffortValues(machineKind: MachineKind, samples: EffortSample[]) {
  const efforts = calculateBestEfforts({ machineKind, durationS: samples.length }, samples);
  return Object.fromEntries(efforts.map(({ category, value }) => [getCategoryId(category), value]));
}

function getSplits(unit: SplitUnit, ...intervals: Interval[]) {
  return calculateSplits(buildDistanceCurve(buildSamples(...intervals)), unit);
}

describe('best efforts', () => {
  test('cover each distance that the session reaches, its exact total included', () => {
    expect(getEffortValues('treadmill', buildSamples({ durationS: 1800, speedKmh: 10 }))).toEqual({
      'distance:1000': 360,
      'distance:1609.344': 579,
      'distance:5000': 1800,
      duration: 1800,
    });
  });

  test('find a fastest kilometre that starts between two kilometre marks', () => {
    const samples = buildSamples(
      { durationS: 170, speedKmh: 9 },
      { durationS: 200, speedKmh: 18 },
      { durationS: 300, speedKmh: 9 },
    );
    expect(getEffortValues('treadmill', samples)['distance:1000']).toBe(200);
  });

  test('leave out a standstill before and after the distance', () => {
    const standstill = { durationS: 25, speedKmh: 0 };
    const samples = buildSamples(standstill, { durationS: 100, speedKmh: 18 }, standstill);
    expect(getEffortValues('rower', samples)['distance:500']).toBe(100);
  });

  test.each([9, 0, undefined])(
    'gain nothing from a counter in steps of 100 m at speedKmh %s',
    (speedKmh) => {
      const samples = Array.from({ length: 900 }, (_, t) => ({
        timestampMs: t * 1000,
        speedKmh,
        distanceM: 100 * Math.floor((t + 1) / 40),
      }));
      expect(getEffortValues('treadmill', samples)['distance:1000']).toBe(400);
    },
  );

  test.each([
    { position: 'start', precedingS: 0 },
    { position: 'middle', precedingS: 150 },
  ])('gain nothing from a counter jump of 190 m at the $position', ({ precedingS }) => {
    const samples = buildSamples(
      { durationS: precedingS, speedKmh: 18 },
      { durationS: 150, speedKmh: 18, counterJumpM: 190 },
    );
    expect(getEffortValues('rower', samples)['distance:500']).toBe(100);
  });

  test('gain nothing from 25 s of packet loss', () => {
    const samples = buildSamples({ durationS: 300, speedKmh: 18 }).map((sample, t) =>
      t >= 150 && t < 175
        ? { ...sample, distanceM: 750, speedKmh: t < 155 ? 18 : undefined }
        : sample,
    );
    expect(getEffortValues('rower', samples)['distance:500']).toBe(100);
  });

  test('follow the counter of a machine that reports its speed in mph', () => {
    const samples = buildSamples(
      { durationS: 300, speedKmh: 18 },
      { durationS: 80, speedKmh: 45 },
    ).map((sample) => ({ ...sample, speedKmh: sample.speedKmh! / 1.609 }));
    expect(getEffortValues('bike', samples)['distance:1000']).toBe(80);
  });

  test.each([
    ['distance:500', 100],
    ['distance:1000', 300],
    ['power:300', 200],
  ])('count a pause of 100 s as a standstill, so %s is %i', (categoryId, expectedValue) => {
    const interval = { durationS: 100, speedKmh: 18, powerW: 300 };
    const samples = buildSamples(interval, { ...interval, precedingPauseS: 100 });
    expect(getEffortValues('rower', samples)[categoryId]).toBe(expectedValue);
  });

  test('average power over 1, 5 and 20 minutes', () => {
    const samples = buildSamples(
      { durationS: 600, powerW: 100 },
      { durationS: 60, powerW: 400 },
      { durationS: 540, powerW: 100 },
    );
    expect(getEffortValues('bike', samples)).toEqual({
      'power:60': 400,
      'power:300': 160,
      'power:1200': 115,
      duration: 1200,
    });
  });

  test.each([
    { durationS: 15, powerW: undefined, expectedW: 200 },
    { durationS: 16, powerW: undefined, expectedW: undefined },
    { durationS: 15, powerW: 0, expectedW: 190 },
  ])('$durationS s of powerW $powerW in 5 minutes give $expectedW', ({ expectedW, ...gap }) => {
    const samples = buildSamples({ durationS: 100, powerW: 200 }, gap, {
      durationS: 200 - gap.durationS,
      powerW: 200,
    });
    expect(getEffortValues('bike', samples)['power:300']).toBe(expectedW);
  });

  test('are only the duration without distance and power', () => {
    expect(getEffortValues('bike', buildSamples({ durationS: 90 }))).toEqual({ duration: 90 });
  });

  test('match an exhaustive search for power', () => {
    const property = fc.property(intervalsArbitrary, (intervals) => {
      const samples = buildSamples(...intervals);
      const sumsW = samples.map((_, start) =>
        samples.slice(start, start + 60).reduce((sum, { powerW = 0 }) => sum + powerW, 0),
      );
      expect(getEffortValues('bike', samples)['power:60']).toBe(
        Math.round(Math.max(...sumsW) / 60),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test('are at most 1 s faster than an exhaustive search over whole seconds', () => {
    const property = fc.property(intervalsArbitrary, (intervals) => {
      const samples = buildSamples(...intervals, { durationS: 200, speedKmh: 9 });
      const distancesM = [0, ...samples.map(({ distanceM = 0 }) => distanceM)];
      const timesS = distancesM.map(
        (startM, startS) => distancesM.findIndex((endM) => endM - startM > 499.999) - startS,
      );
      const expectedS = Math.min(...timesS.filter((timeS) => timeS > 0));
      expect([expectedS - 1, expectedS]).toContain(
        getEffortValues('rower', samples)['distance:500'],
      );
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('splits', () => {
  test('end at each kilometre and at the total', () => {
    expect(
      getSplits('kilometer', { durationS: 600, speedKmh: 9 }, { durationS: 150, speedKmh: 18 }),
    ).toEqual([
      { endDistanceM: 1000, distanceM: 1000, durationS: 400 },
      { endDistanceM: 2000, distanceM: 1000, durationS: 300 },
      { endDistanceM: 2250, distanceM: 250, durationS: 50 },
    ]);
  });

  test('leave out a pause', () => {
    const interval = { durationS: 100, speedKmh: 18 };
    const [split] = getSplits('kilometer', interval, { ...interval, precedingPauseS: 100 });
    expect(split?.durationS).toBe(200);
  });

  test.each([
    ['mile', 321.87],
    ['rower500m', 100],
  ] as const)('one %s at 18 km/h takes %d s', (unit, expectedS) => {
    expect(getSplits(unit, { durationS: 400, speedKmh: 18 })[0]?.durationS).toBeCloseTo(expectedS);
  });

  test.each([
    { durationS: 0, expectedCount: 0 },
    { durationS: 99, expectedCount: 0 },
    { durationS: 201, expectedCount: 2 },
    { durationS: 4500, expectedCount: 45 },
    { durationS: 4600, expectedCount: 23 },
    { durationS: 36_000, expectedCount: 36 },
  ])('$durationS s at 10 m/s give $expectedCount splits', ({ durationS, expectedCount }) => {
    expect(getSplits('kilometer', { durationS, speedKmh: 36 })).toHaveLength(expectedCount);
  });
});
