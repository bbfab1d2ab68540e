import type {
  HealthConnectRecord,
  Permission,
  ReadRecordsOptions,
} from 'react-native-health-connect';

import type { TimeInterval } from '../../domain/health/intervals';

/** The health permissions of the Android manifest. Health Connect grants no others. */
export const DECLARED_PERMISSIONS: readonly Permission[] = [
  ...(
    ['ExerciseSession', 'ActiveCaloriesBurned', 'Distance', 'HeartRate', 'Steps', 'Weight'] as const
  ).map((recordType): Permission => ({ accessType: 'write', recordType })),
  ...(
    [
      'Steps',
      'Distance',
      'ExerciseSession',
      'SleepSession',
      'HeartRateVariabilityRmssd',
      'RestingHeartRate',
    ] as const
  ).map((recordType): Permission => ({ accessType: 'read', recordType })),
];

/** A record is limited to 1 MB, and a heart-rate sample takes 16 bytes. */
const MAX_SAMPLE_COUNT = 62_500;

/** Builds an error with the `code` that the native module rejects with. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function getRecordInterval(record: HealthConnectRecord): TimeInterval {
  return 'time' in record
    ? { startMs: Date.parse(record.time), endMs: Date.parse(record.time) }
    : { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

export function parseTimeRangeFilter(filter: ReadRecordsOptions['timeRangeFilter']): TimeInterval {
  const startMs = 'startTime' in filter ? Date.parse(filter.startTime) : -Infinity;
  const endMs = 'endTime' in filter ? Date.parse(filter.endTime) : Infinity;
  assertInRange('timeRangeFilter.endTime', endMs, startMs + 1, Infinity);
  return { startMs, endMs };
}

export function assertInRange(name: string, value: number, min: number, max: number): void {
  if (value >= min && value <= max) return;
  throw createNativeError(
    'ARGUMENT_VALIDATION_ERROR',
    `${name} must be between ${min} and ${max}, received ${value}`,
  );
}

/** Applies the checks of the androidx record classes and of Android 14. */
export function assertValidRecord(record: HealthConnectRecord, nowMs: number): void {
  const { startMs, endMs } = getRecordInterval(record);
  assertInRange('time', endMs, 0, nowMs);
  if ('startTime' in record) assertInRange('startTime', startMs, 0, endMs - 1);

  switch (record.recordType) {
    case 'Distance':
      assertInRange('distance', record.distance.value, 0, 1e6);
      break;
    case 'ActiveCaloriesBurned':
      assertInRange('energy', record.energy.value, 0, 1e6);
      break;
    case 'Steps':
      assertInRange('count', record.count, 1, 1e6);
      break;
    case 'Weight':
      assertInRange('weight', record.weight.value, 0, 1000);
      break;
    case 'HeartRate':
      assertInRange('samples.length', record.samples.length, 1, MAX_SAMPLE_COUNT);
      for (const sample of record.samples) {
        assertInRange('beatsPerMinute', sample.beatsPerMinute, 1, 300);
        assertInRange('sample.time', Date.parse(sample.time), startMs, endMs);
      }
      break;
  }
}

/**
 * Sums steps or metres as Health Connect does: a record counts in proportion to its time within
 * `range`, and where records overlap, only the one with priority counts. Here that is the first.
 */
export function aggregateRecords(
  records: readonly HealthConnectRecord[],
  range: TimeInterval,
): number {
  const sources = records
    .map((record) => ({ ...getRecordInterval(record), amount: getAmount(record) }))
    .filter(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs);
  const boundariesMs = sources
    .flatMap(({ startMs, endMs }) => [
      Math.max(startMs, range.startMs),
      Math.min(endMs, range.endMs),
    ])
    .sort((first, second) => first - second);

  let total = 0;
  for (const [index, sliceStartMs] of boundariesMs.entries()) {
    const sliceDurationMs = (boundariesMs[index + 1] ?? sliceStartMs) - sliceStartMs;
    const source = sources.find(
      ({ startMs, endMs }) => startMs <= sliceStartMs && sliceStartMs < endMs,
    );
    if (source) total += (source.amount * sliceDurationMs) / (source.endMs - source.startMs);
  }
  return total;
}

function getAmount(record: HealthConnectRecord): number {
  if (record.recordType === 'Steps') return record.count;
  if (record.recordType === 'Distance') return record.distance.value;
  throw createNativeError('AGGREGATION_NOT_SUPPORTED', `cannot aggregate ${record.recordType}`);
}
