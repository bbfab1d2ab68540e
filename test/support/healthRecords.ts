import type { HealthConnectRecord } from 'react-native-health-connect';

// Builders of the records that other apps write. Each time is local, such as 2027-03-09T18:00.

function formatInstant(localTime: string): string {
  return new Date(localTime).toISOString();
}

function buildInterval(start: string, end: string) {
  return { startTime: formatInstant(start), endTime: formatInstant(end) };
}

export function buildSteps(start: string, end: string, count: number): HealthConnectRecord {
  return { recordType: 'Steps', ...buildInterval(start, end), count };
}

export function buildDistance(start: string, end: string, distanceM: number): HealthConnectRecord {
  return {
    recordType: 'Distance',
    ...buildInterval(start, end),
    distance: { value: distanceM, unit: 'meters' },
  };
}

export function buildExercise(
  start: string,
  end: string,
  exerciseType: number,
): HealthConnectRecord {
  return { recordType: 'ExerciseSession', ...buildInterval(start, end), exerciseType };
}

export function buildSleep(
  start: string,
  end: string,
  stages: [start: string, end: string, stage: number][] = [],
): HealthConnectRecord {
  return {
    recordType: 'SleepSession',
    ...buildInterval(start, end),
    stages: stages.map(([stageStart, stageEnd, stage]) => ({
      ...buildInterval(stageStart, stageEnd),
      stage,
    })),
  };
}

export function buildHrv(time: string, hrvMs: number): HealthConnectRecord {
  return {
    recordType: 'HeartRateVariabilityRmssd',
    time: formatInstant(time),
    heartRateVariabilityMillis: hrvMs,
  };
}

export function buildRestingHr(time: string, beatsPerMinute: number): HealthConnectRecord {
  return { recordType: 'RestingHeartRate', time: formatInstant(time), beatsPerMinute };
}
