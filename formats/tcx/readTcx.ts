import type { Activity, ActivityPoint, TimeInterval } from '../../domain/activity/types';
import { validateActivityCount } from '../../domain/fileLimits';
import { FileRejectedError } from '../../domain/FileRejectedError';
import { MACHINE_KINDS, type MachineKind } from '../../domain/machine';
import { SAMPLE_INTERVAL_MS } from '../../domain/session/limits';
import type { ReportProgress } from '../../utils/progress';
import { sumTotals } from '../optionalNumbers';
import {
  findChild,
  listChildren,
  listDescendants,
  parseXmlInChunks,
  XmlSyntaxError,
  type ConsumeElement,
  type XmlElement,
} from '../xml/parseXml';
import { convertTrackpoint } from './convertTrackpoint';
import { parseNumber, parseTime } from './values';

const ROOT_TAG_PATTERN = /<([\w.-]+:)?TrainingCenterDatabase\b/;
const ROOT_SEARCH_LENGTH_BYTES = 65_536;
/** Lap start times are whole seconds and lap durations are not. */
const MIN_LAP_PAUSE_MS = 2000;

const MACHINE_KIND_BY_SPORT = new Map<string, MachineKind>([
  ['running', 'treadmill'],
  ['biking', 'bike'],
  // Exporters use these although the schema has only Running, Biking and Other.
  ['walking', 'treadmill'],
  ['cycling', 'bike'],
  ['rowing', 'rower'],
]);

interface Lap {
  startedAtMs?: number;
  durationS?: number;
  /** From the earliest to the latest point of each track. */
  trackSpans: TimeInterval[];
}

type PointsByTrack = ReadonlyMap<XmlElement, ActivityPoint[]>;

/** Returns each activity of the file, or rejects with `FileRejectedError`. */
export async function readTcx(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Activity[]> {
  const prolog = new TextDecoder().decode(bytes.subarray(0, ROOT_SEARCH_LENGTH_BYTES));
  if (!ROOT_TAG_PATTERN.test(prolog))
    throw new FileRejectedError('notActivity', 'file has no TrainingCenterDatabase element');

  const pointsByTrack = new Map<XmlElement, ActivityPoint[]>();
  const consumeTrackpoint: ConsumeElement = (element, parent) => {
    if (element.name !== 'Trackpoint') return false;
    const point = convertTrackpoint(element);
    const points = pointsByTrack.get(parent) ?? [];
    if (point) points.push(point);
    pointsByTrack.set(parent, points);
    return true;
  };
  const root = await parseXmlInChunks(bytes, reportProgress, consumeTrackpoint).catch(
    (error: unknown) => {
      throw error instanceof XmlSyntaxError
        ? new FileRejectedError('damaged', error.message)
        : error;
    },
  );
  const activities = listDescendants(root, 'Activity');
  validateActivityCount(activities.length);
  return activities.map((activity) => convertActivity(activity, pointsByTrack));
}

function convertActivity(activity: XmlElement, pointsByTrack: PointsByTrack): Activity {
  const listTracks = (parent: XmlElement): ActivityPoint[][] =>
    listDescendants(parent, 'Track').map((track) => pointsByTrack.get(track) ?? []);
  const lapElements = listChildren(activity, 'Lap');
  const sumLapValues = (name: string): number | undefined =>
    sumTotals(lapElements.map((lap) => readChildNumber(lap, name)));
  const laps = lapElements
    .map((lap): Lap => ({
      startedAtMs: parseTime(lap.attributes.StartTime)?.timeMs,
      durationS: readChildNumber(lap, 'TotalTimeSeconds'),
      trackSpans: listTracks(lap)
        .filter((points) => points.length > 0)
        .map(getTimeSpan),
    }))
    .sort((first, second) => (first.startedAtMs ?? 0) - (second.startedAtMs ?? 0));
  // The sum of the other laps would cut off a lap that does not state its value.
  const getTotal = (name: string): number | undefined =>
    lapElements.every((lap) => readChildNumber(lap, name) !== undefined)
      ? sumLapValues(name)
      : undefined;
  const ownExtension = findChild(findChild(activity, 'Extensions'), 'Stillmile')?.attributes;

  return {
    machineKind:
      MACHINE_KINDS.find((kind) => kind === ownExtension?.MachineKind) ??
      MACHINE_KIND_BY_SPORT.get(activity.attributes.Sport?.toLowerCase() ?? ''),
    startedAtMs: laps[0]?.startedAtMs,
    utcOffsetMin: ownExtension
      ? (parseTime(ownExtension.LocalStartTime)?.utcOffsetMin ?? 0)
      : parseTime(lapElements[0]?.attributes.StartTime)?.utcOffsetMin,
    durationS: getTotal('TotalTimeSeconds'),
    distanceM: getTotal('DistanceMeters'),
    kcal: sumLapValues('Calories'),
    cycleCount: sumTotals([parseNumber(ownExtension?.CycleCount)]),
    points: listTracks(activity).flat(),
    pauses: [...laps.flatMap(listTrackPauses), ...listLapPauses(laps)],
  };
}

/** A device starts a new track when its timer starts again. */
function listTrackPauses({ trackSpans }: Lap): TimeInterval[] {
  return trackSpans.flatMap(({ endTimeMs }, index) => {
    const nextSpan = trackSpans[index + 1];
    return nextSpan
      ? { startTimeMs: endTimeMs, endTimeMs: nextSpan.startTimeMs - SAMPLE_INTERVAL_MS }
      : [];
  });
}

function listLapPauses(laps: readonly Lap[]): TimeInterval[] {
  return laps.flatMap(({ startedAtMs, durationS, trackSpans }, index) => {
    const endTimeMs = laps[index + 1]?.startedAtMs;
    if (startedAtMs === undefined || durationS === undefined || endTimeMs === undefined) return [];
    const startTimeMs = Math.max(
      startedAtMs + durationS * 1000,
      trackSpans.at(-1)?.endTimeMs ?? startedAtMs,
    );
    return endTimeMs - startTimeMs >= MIN_LAP_PAUSE_MS ? { startTimeMs, endTimeMs } : [];
  });
}

function getTimeSpan(points: readonly ActivityPoint[]): TimeInterval {
  return {
    startTimeMs: points.reduce((min, { timeMs }) => Math.min(min, timeMs), Infinity),
    endTimeMs: points.reduce((max, { timeMs }) => Math.max(max, timeMs), -Infinity),
  };
}

function readChildNumber(parent: XmlElement, name: string): number | undefined {
  return parseNumber(findChild(parent, name)?.text);
}
