import type {
  ExerciseType,
  HealthConnectRecord,
  RecordingMethod,
  RecordType,
} from 'react-native-health-connect';

import type { TimeInterval } from '../domain/health/intervals';
import type { HealthRecord, HealthRecordKey } from '../domain/health/records';
import type { MachineKind } from '../domain/machine';
import type { HealthDataType } from '../domain/preferences';

export const RECORD_TYPES = {
  workouts: 'ExerciseSession',
  calories: 'ActiveCaloriesBurned',
  distance: 'Distance',
  heartRate: 'HeartRate',
  steps: 'Steps',
  weight: 'Weight',
  sleep: 'SleepSession',
  hrv: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
} as const satisfies Record<HealthDataType, RecordType>;

// The library is imported for its types only. `satisfies` checks each number against them.
const MACHINE_EXERCISE_TYPES = {
  treadmill: 57,
  bike: 9,
  rower: 54,
  elliptical: 25,
  stepClimber: 69,
  stairClimber: 69,
} satisfies Record<
  MachineKind,
  (typeof ExerciseType)[
    | 'RUNNING_TREADMILL'
    | 'BIKING_STATIONARY'
    | 'ROWING_MACHINE'
    | 'ELLIPTICAL'
    | 'STAIR_CLIMBING_MACHINE']
>;

const EXERCISE_TYPES_NOT_ON_FOOT = {
  BIKING: 8,
  BIKING_STATIONARY: 9,
  ELLIPTICAL: 25,
  ICE_HOCKEY: 38,
  ICE_SKATING: 39,
  PADDLING: 46,
  PARAGLIDING: 47,
  ROLLER_HOCKEY: 52,
  ROWING: 53,
  ROWING_MACHINE: 54,
  SAILING: 58,
  SCUBA_DIVING: 59,
  SKATING: 60,
  SKIING: 61,
  SNOWBOARDING: 62,
  SURFING: 72,
  SWIMMING_OPEN_WATER: 73,
  SWIMMING_POOL: 74,
  WATER_POLO: 80,
  WHEELCHAIR: 82,
} satisfies Partial<typeof ExerciseType>;

const ACTIVELY_RECORDED = 1 satisfies RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED;
const MANUAL_ENTRY = 3 satisfies RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;

/** Awake, out of bed, and awake in bed. The library has no constant for the last. */
const AWAKE_STAGES = [1, 3, 7];

interface IsoInterval {
  startTime: string;
  endTime: string;
}

export function formatInterval({ startMs, endMs }: TimeInterval): IsoInterval {
  return { startTime: formatInstant(startMs), endTime: formatInstant(endMs) };
}

export function parseInterval({ startTime, endTime }: IsoInterval): TimeInterval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

export function isExerciseOnFoot(exerciseType: number): boolean {
  return !Object.values<number>(EXERCISE_TYPES_NOT_ON_FOOT).includes(exerciseType);
}

export function isAwakeStage({ stage }: { stage: number }): boolean {
  return AWAKE_STAGES.includes(stage);
}

/** Health Connect replaces a record that has the same id, so a retry cannot add a duplicate. */
export function getClientRecordId({ entityId, dataType }: HealthRecordKey): string {
  return `${entityId}:${RECORD_TYPES[dataType]}`;
}

export function convertRecord(record: HealthRecord): HealthConnectRecord {
  const metadata = {
    clientRecordId: getClientRecordId(record),
    clientRecordVersion: record.version,
    recordingMethod: record.dataType === 'weight' ? MANUAL_ENTRY : ACTIVELY_RECORDED,
  };
  if (record.dataType === 'weight') {
    return {
      recordType: 'Weight',
      time: formatInstant(record.timeMs),
      weight: { value: record.kg, unit: 'kilograms' },
      metadata,
    };
  }

  const common = { ...formatInterval(record.interval), metadata };
  switch (record.dataType) {
    case 'workouts':
      return {
        ...common,
        recordType: 'ExerciseSession',
        exerciseType: MACHINE_EXERCISE_TYPES[record.machineKind],
      };
    case 'calories':
      return {
        ...common,
        recordType: 'ActiveCaloriesBurned',
        energy: { value: record.kcal, unit: 'kilocalories' },
      };
    case 'distance':
      return {
        ...common,
        recordType: 'Distance',
        distance: { value: record.distanceM, unit: 'meters' },
      };
    case 'heartRate':
      return {
        ...common,
        recordType: 'HeartRate',
        samples: record.samples.map(({ timeMs, value }) => ({
          time: formatInstant(timeMs),
          beatsPerMinute: value,
        })),
      };
    case 'steps':
      return { ...common, recordType: 'Steps', count: record.stepCount };
  }
}

function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
