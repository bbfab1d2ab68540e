import moment from 'moment';

import { getLocalDate } from '../../utils/dates';
import type { MachineKind } from '../machine';
import type { WeightEntry } from '../progress/weight';
import type { Session } from '../session/types';
import type { TimedValue } from './dailyHealth';
import type { TimeInterval } from './intervals';

/** Health Connect limits a record to 1 MB. A session over two hours is averaged down to this. */
export const MAX_HEART_RATE_SAMPLE_COUNT = 7200;

/** Identifies one record in Health Connect. */
export interface HealthRecordKey {
  /** The id of a session or of a weight entry. */
  entityId: string;
  dataType: HealthRecord['dataType'];
}

export type HealthRecord = {
  entityId: string;
  /** A record replaces the one with the same key and a lower version. */
  version: number;
} & (
  | { dataType: 'workouts'; interval: TimeInterval; machineKind: MachineKind }
  | { dataType: 'calories'; interval: TimeInterval; kcal: number }
  | { dataType: 'distance'; interval: TimeInterval; distanceM: number }
  | { dataType: 'heartRate'; interval: TimeInterval; samples: readonly TimedValue[] }
  | { dataType: 'steps'; interval: TimeInterval; stepCount: number }
  | { dataType: 'weight'; timeMs: number; kg: number }
);

/** Leaves out each type for which `session` has no value. */
export function buildSessionRecords(
  session: Session,
  heartRates: readonly TimedValue[],
): HealthRecord[] {
  const { machineKind, kcal, distanceM, startedAtMs } = session;
  const endMs = session.endedAtMs ?? startedAtMs + session.durationS * 1000;
  const stepCount = Math.round(session.stepCount ?? 0);
  // A recovered session that the user continues ends later, so its new records replace the old.
  const common = {
    entityId: session.id,
    version: endMs,
    interval: { startMs: startedAtMs, endMs },
  };

  const records: HealthRecord[] = [{ ...common, dataType: 'workouts', machineKind }];
  if (kcal > 0) records.push({ ...common, dataType: 'calories', kcal });
  if (distanceM > 0) records.push({ ...common, dataType: 'distance', distanceM });
  if (heartRates.length > 0)
    records.push({ ...common, dataType: 'heartRate', samples: heartRates });
  if (stepCount > 0) records.push({ ...common, dataType: 'steps', stepCount });
  return records;
}

/** A weight entered on a later day is dated at noon. Health Connect rejects a future time. */
export function buildWeightRecord(
  { id, localDate, kg, updatedAtMs }: WeightEntry,
  nowMs: number,
): HealthRecord {
  const timeMs =
    getLocalDate(updatedAtMs) === localDate ? updatedAtMs : moment(localDate).hour(12).valueOf();
  return {
    entityId: id,
    version: updatedAtMs,
    dataType: 'weight',
    timeMs: Math.min(timeMs, nowMs),
    kg,
  };
}
