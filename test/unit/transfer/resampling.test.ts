import fc from 'fast-check';

import { buildTimeline } from '../../../domain/activity/timeline';
import type { Activity, ActivityPoint } from '../../../domain/activity/types';
import type { Sample } from '../../../domain/session/types';
import { buildImportedSession } from '../../../services/transfer/buildImportedSession';
import { TEST_PROFILE } from '../../support/createTestContext';

const START_TIME_MS = Date.parse('2027-02-01T17:00:00Z');

type PointValues = Omit<ActivityPoint, 'timeMs'>;

function buildPoint(offsetS: number, values: PointValues = {}): ActivityPoint {
  return { timeMs: START_TIME_MS + offsetS * 1000, ...values };
}

function buildPause(startS: number, endS: number) {
  return { startTimeMs: START_TIME_MS + startS * 1000, endTimeMs: START_TIME_MS + endS * 1000 };
}

function listRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function buildPoints(firstS: number, lastS: number, values: PointValues = { powerW: 100 }) {
  return listRange(firstS, lastS).map((offsetS) => buildPoint(offsetS, values));
}

function importActivity(overrides: Partial<Activity>) {
  const activity = { startedAtMs: START_TIME_MS, points: [], pauses: [], ...overrides };
  return buildImportedSession(activity, buildTimeline(activity), {
    id: 'id',
    machineKind: activity.machineKind ?? 'bike',
    profile: TEST_PROFILE,
  });
}

function listValues(activity: Partial<Activity>, field: keyof Sample) {
  return importActivity(activity).samples.map((sample) => sample[field]);
}

function listOffsetsS(activity: Partial<Activity>) {
  return importActivity(activity).samples.map(
    ({ timestampMs }) => (timestampMs - START_TIME_MS) / 1000,
  );
}

describe('active seconds', () => {
  test.each<[string, Partial<Activity>]>([
    ['timer events', { durationS: 10, points: buildPoints(0, 105), pauses: [buildPause(5, 100)] }],
    [
      'a gap in the points',
      { durationS: 10, points: [...buildPoints(0, 5), ...buildPoints(100, 105)] },
    ],
    ['a gap, without a timer time', { points: [...buildPoints(0, 5), ...buildPoints(100, 105)] }],
    [
      'a recorded standstill',
      {
        durationS: 10,
        points: [
          ...buildPoints(0, 5),
          ...buildPoints(6, 100, { powerW: 0 }),
          ...buildPoints(101, 105),
        ],
      },
    ],
  ])('locates a pause from %s', (_, activity) => {
    expect(listOffsetsS(activity)).toEqual([...listRange(1, 5), ...listRange(101, 105)]);
  });

  test('takes the pause from a stationary gap before a longer moving gap', () => {
    const points = [
      buildPoint(60, { distanceM: 300 }),
      buildPoint(80, { distanceM: 300 }),
      buildPoint(81, { distanceM: 305 }),
    ];
    expect(listOffsetsS({ durationS: 61, points })).toEqual([...listRange(1, 60), 81]);
  });

  test('keeps a marked pause that the timer time includes', () => {
    expect(
      listOffsetsS({ durationS: 20, points: buildPoints(0, 20), pauses: [buildPause(5, 10)] }),
    ).toEqual(listRange(1, 20));
  });

  test('counts the gaps of a file with one point a minute as active', () => {
    const points = listRange(0, 10).map((minute) => buildPoint(minute * 60, { hr: 120 }));
    expect(importActivity({ points }).session.durationS).toBe(600);
  });

  test('ignores a point and a start from an unset clock', () => {
    expect(listOffsetsS({ startedAtMs: 0, points: [{ timeMs: 0 }, ...buildPoints(0, 3)] })).toEqual(
      [1, 2, 3],
    );
  });

  test('starts at the first point when the stated start leaves no room for the timer time', () => {
    const activity = { durationS: 300, points: buildPoints(-100, 200) };
    expect(listOffsetsS(activity)).toEqual(listRange(-99, 200));
  });

  test('ignores the points that precede a start consistent with the timer time', () => {
    const activity = { durationS: 200, points: buildPoints(-100, 200) };
    expect(listOffsetsS(activity)).toEqual(listRange(1, 200));
  });

  test.each([
    ['tooLong', { durationS: 86_401 }],
    ['noActivity', { durationS: 0.2 }],
    ['noActivity', { startedAtMs: undefined, durationS: 60 }],
  ])('rejects with %s for %j', (reason, activity) => {
    expect(() => importActivity(activity)).toThrow(expect.objectContaining({ reason }) as Error);
  });
});

describe('metrics', () => {
  test('takes the nearest of unordered sparse points', () => {
    const points = [buildPoint(5, { hr: 130 }), buildPoint(0, { hr: 100 })];
    expect(listValues({ points }, 'hr')).toEqual([100, 100, 130, 130, 130]);
  });

  test('merges points of the same second', () => {
    const points = [buildPoint(1, { hr: 100 }), buildPoint(1.2, { hr: undefined, powerW: 150 })];
    expect(importActivity({ points }).samples).toMatchObject([{ hr: 100, powerW: 150 }]);
  });

  test('leaves a metric absent more than 30 s from any point', () => {
    expect(
      listValues({ durationS: 31, points: [buildPoint(0, { hr: 100 })] }, 'hr').slice(29),
    ).toEqual([100, undefined]);
  });

  test.each<[string, keyof Sample, PointValues]>([
    ['an implausible heart rate', 'hr', { hr: 255 }],
    ['a constant zero power', 'powerW', { powerW: 0 }],
  ])('drops %s', (_, field, values) => {
    expect(listValues({ points: buildPoints(1, 2, values) }, field)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test.each([
    ['treadmill', 85, 170],
    ['treadmill', 170, 170],
    ['bike', 85, 85],
  ] as const)('stores a %s cadence of %i as %i', (machineKind, cadence, expectedCadence) => {
    expect(listValues({ machineKind, points: [buildPoint(1, { cadence })] }, 'cadence')).toEqual([
      expectedCadence,
    ]);
  });

  test('derives speed from distance when the file has no speed', () => {
    expect(listValues({ durationS: 2, distanceM: 10 }, 'speedKmh')).toEqual([18, 18]);
  });

  test('estimates energy when the file has none', () => {
    expect(importActivity({ points: buildPoints(0, 1800) }).session.kcal).toBeCloseTo(179, 0);
  });
});

describe('distance', () => {
  test.each([
    ['starts above 0', [5000, 5010, 5020, 5030], undefined, [10, 20, 30]],
    ['resets', [0, 10, 4, 14], undefined, [10, 10, 20]],
    ['drops to 0 for one point', [0, 10, 0, 30], undefined, [10, 20, 30]],
    ['ends below the total', [0, 5, 10, 20], 40, [10, 20, 40]],
  ])('resamples a counter that %s', (_, countersM, distanceM, expectedDistancesM) => {
    const points = countersM.map((counterM, offsetS) =>
      buildPoint(offsetS, { distanceM: counterM }),
    );
    expect(listValues({ points, distanceM }, 'distanceM')).toEqual(expectedDistancesM);
  });

  test('does not stretch points that cover only part of the activity', () => {
    const distancesM = listValues(
      {
        durationS: 200,
        distanceM: 1000,
        points: [buildPoint(0, { distanceM: 0 }), buildPoint(100, { distanceM: 400 })],
      },
      'distanceM',
    );
    expect([distancesM[99], distancesM[149], distancesM[199]]).toEqual([400, 700, 1000]);
  });
});

test('stores one increasing sample per active second and the totals, for any points and pauses', () => {
  const offsetS = fc.integer({ min: -50, max: 400 });
  const values = fc.record({ distanceM: fc.nat(2000), powerW: fc.nat(3) }, { requiredKeys: [] });
  const activities = fc.record({
    durationS: fc.integer({ min: 1, max: 200 }),
    distanceM: fc.integer({ min: 1, max: 2000 }),
    points: fc.array(fc.tuple(offsetS, values).map((entry) => buildPoint(...entry))),
    pauses: fc.array(fc.tuple(offsetS, offsetS).map((entry) => buildPause(...entry))),
  });
  const property = fc.property(activities, (activity) => {
    const { session, samples } = importActivity(activity);
    const unorderedSamples = samples
      .slice(1)
      .filter(
        (sample, index) =>
          sample.timestampMs <= samples[index]!.timestampMs ||
          sample.distanceM! < samples[index]!.distanceM!,
      );
    expect(unorderedSamples).toEqual([]);
    expect(session).toMatchObject({ durationS: activity.durationS, distanceM: activity.distanceM });
    expect(samples.at(-1)).toMatchObject({
      t: activity.durationS - 1,
      distanceM: activity.distanceM,
      timestampMs: session.endedAtMs,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
