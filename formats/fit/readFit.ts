import FitParser, { type ParsedFit } from 'fit-file-parser';

import type { Activity, ActivityPoint, TimeInterval } from '../../domain/activity/types';
import { validateActivityCount } from '../../domain/fileLimits';
import { FileRejectedError } from '../../domain/FileRejectedError';
import type { MachineKind } from '../../domain/machine';
import { MINUTE_MS } from '../../utils/durations';
import { convertSpeedToKmh, sumTotals } from '../optionalNumbers';
import { FIT_SIGNATURE } from './FitWriter';
import { SPORT_BY_MACHINE_KIND } from './profile';

type FitSession = NonNullable<ParsedFit['sessions']>[number];
type FitRecord = NonNullable<ParsedFit['records']>[number];
type TotalField = 'total_timer_time' | 'total_distance' | 'total_calories';

export const FIT_SIGNATURE_END = FIT_SIGNATURE.offset + FIT_SIGNATURE.text.length;

/** Every time zone's offset is a multiple of 15 minutes, and at most 14 hours. */
const UTC_OFFSET = { stepMin: 15, maxMin: 14 * 60 };

/** The keys are names of FIT sub-sports and sports. */
const MACHINE_KIND_BY_SPORT: Partial<Record<string, MachineKind>> = {
  treadmill: 'treadmill',
  indoor_running: 'treadmill',
  indoor_walking: 'treadmill',
  running: 'treadmill',
  walking: 'treadmill',
  indoor_cycling: 'bike',
  spin: 'bike',
  cycling: 'bike',
  indoor_rowing: 'rower',
  rowing: 'rower',
  elliptical: 'elliptical',
  stair_climbing: 'stairClimber',
  floor_climbing: 'stairClimber',
};

export function hasFitSignature(header: Uint8Array): boolean {
  return (
    String.fromCharCode(...header.subarray(FIT_SIGNATURE.offset, FIT_SIGNATURE_END)) ===
    FIT_SIGNATURE.text
  );
}

/** Returns one activity per FIT session, or rejects with `FileRejectedError`. */
export async function readFit(bytes: Uint8Array): Promise<Activity[]> {
  // Without `force`, the parser verifies the checksums. One file can chain several FIT files.
  const files = await new FitParser({ force: false })
    .parseFilesAsync(new Uint8Array(bytes).buffer)
    .catch((error: unknown) => {
      throw new FileRejectedError('damaged', String(error));
    });
  const activityFiles = files.filter(isActivityFile);
  validateActivityCount(activityFiles.flatMap(listSessions).length);
  return activityFiles.flatMap(listActivities);
}

/** A course has records too, and a chained heart-rate file has the activity type but no records. */
function isActivityFile({
  file_ids: fileIds = [],
  sessions = [],
  records = [],
}: ParsedFit): boolean {
  return (fileIds[0]?.type ?? 'activity') === 'activity' && sessions.length + records.length > 0;
}

/** Oldest first. A recording that was cut off has no session message. */
function listSessions({ sessions = [], sports = [] }: ParsedFit): FitSession[] {
  if (sessions.length === 0) return [{ sport: sports[0]?.sport, sub_sport: sports[0]?.sub_sport }];
  const getStartMs = (session: FitSession): number => readTimeMs(session.start_time) ?? 0;
  return [...sessions].sort((first, second) => getStartMs(first) - getStartMs(second));
}

function listActivities(file: ParsedFit): Activity[] {
  const sessions = listSessions(file);
  const points = (file.records ?? []).flatMap((record) => convertRecord(record) ?? []);
  const pauses = listPauses(file);
  const utcOffsetMin = readUtcOffsetMin(file);

  return sessions.flatMap((session, index) => {
    if (session.sport === 'transition') return [];
    const startedAtMs = readTimeMs(session.start_time);
    const minTimeMs = index === 0 ? -Infinity : (startedAtMs ?? -Infinity);
    const nextStartMs = readTimeMs(sessions[index + 1]?.start_time) ?? Infinity;
    const isInSession = (timeMs = minTimeMs): boolean =>
      timeMs >= minTimeMs && timeMs < nextStartMs;
    const laps = (file.laps ?? []).filter((lap) => isInSession(readTimeMs(lap.start_time)));
    const getTotal = (field: TotalField): number | undefined =>
      sumTotals([readNumber(session[field])]) ??
      sumTotals(laps.map((lap) => readNumber(lap[field])));
    return {
      machineKind: getMachineKind(session),
      startedAtMs,
      utcOffsetMin,
      durationS: getTotal('total_timer_time'),
      distanceM: getTotal('total_distance'),
      kcal: getTotal('total_calories'),
      cycleCount: sumTotals(
        [session.total_cycles, session.total_fractional_cycles].map(readNumber),
      ),
      points: points.filter(({ timeMs }) => isInSession(timeMs)),
      pauses,
    };
  });
}

function convertRecord(record: FitRecord): ActivityPoint | undefined {
  const timeMs = readTimeMs(record.timestamp);
  if (timeMs === undefined) return undefined;
  const cadence = readNumber(record.cadence);
  return {
    timeMs,
    speedKmh: convertSpeedToKmh(readNumber(record.enhanced_speed ?? record.speed)),
    powerW: readNumber(record.power),
    cadence:
      cadence === undefined ? undefined : cadence + (readNumber(record.fractional_cadence) ?? 0),
    hr: readNumber(record.heart_rate),
    inclinePct: readNumber(record.grade),
    resistance: readNumber(record.resistance),
    distanceM: readNumber(record.distance),
  };
}

function listPauses({ events = [] }: ParsedFit): TimeInterval[] {
  const pauses: TimeInterval[] = [];
  let stoppedAtMs: number | undefined;
  for (const { event, event_type: eventType, timestamp } of events) {
    const timeMs = readTimeMs(timestamp);
    if (event !== 'timer' || timeMs === undefined) continue;
    if (String(eventType).startsWith('stop')) {
      stoppedAtMs ??= timeMs;
    } else if (eventType === 'start' && stoppedAtMs !== undefined) {
      pauses.push({ startTimeMs: stoppedAtMs, endTimeMs: timeMs });
      stoppedAtMs = undefined;
    }
  }
  return pauses;
}

function getMachineKind({
  sport,
  sub_sport: subSport,
  sport_profile_name: profileName,
}: FitSession): MachineKind | undefined {
  if (profileName === SPORT_BY_MACHINE_KIND.stepClimber.profileName) return 'stepClimber';
  return MACHINE_KIND_BY_SPORT[String(subSport)] ?? MACHINE_KIND_BY_SPORT[String(sport)];
}

function readUtcOffsetMin({ activity }: Partial<ParsedFit>): number | undefined {
  const localTimeMs = readTimeMs(activity?.local_timestamp);
  const utcTimeMs = readTimeMs(activity?.timestamp);
  if (localTimeMs === undefined || utcTimeMs === undefined) return undefined;
  const offsetMin =
    Math.round((localTimeMs - utcTimeMs) / MINUTE_MS / UTC_OFFSET.stepMin) * UTC_OFFSET.stepMin;
  return Math.abs(offsetMin) <= UTC_OFFSET.maxMin ? offsetMin : undefined;
}

// A file declares its own field types, so a value can be an array or text despite the typings.
function readNumber(value: unknown): number | undefined {
  return typeof value === 'number' && Number.isFinite(value) ? value : undefined;
}

function readTimeMs(value: unknown): number | undefined {
  return value instanceof Date ? readNumber(value.getTime()) : undefined;
}
