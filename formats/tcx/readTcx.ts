import type { Activity, ActivityPoint, TimeInterval } from '../../domain/activity/types';
import { validateActivityCount } from '../../domain/fileLimits';
import { FileRejectedError } from '../../domain/FileRejectedError';
import { MACHINE_KINDS, type MachineKind } from '../../domain/machine';
import { SAMPLE_INTERVAL_MS } from '../../domain/session/limits';
import { runInBatches, type ReportProgress } from '../../utils/progress';
import { convertSpeedToKmh, sumTotals } from '../optionalNumbers';
import {
  findChild,
  listChildren,
  listDescendants,
  parseDeferredElements,
  parseXml,
  XmlSyntaxError,
  type XmlElement,
} from '../xml/parseXml';
import { parseNumber, parseTime } from './values';

const ROOT_NAME = 'TrainingCenterDatabase';
const ROOT_SEARCH_LENGTH_BYTES = 4096;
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
  try {
    const root = parseXml(bytes, ['Trackpoint']);
    if (root.name !== ROOT_NAME)
      throw new FileRejectedError('notActivity', `root element is ${root.name}`);
    const activities = listDescendants(root, 'Activity');
    validateActivityCount(activities.length);
    const pointsByTrack = await readTracks(
      activities.flatMap((activity) => listDescendants(activity, 'Track')),
      reportProgress,
    );
    return activities.map((activity) => convertActivity(activity, pointsByTrack));
  } catch (error) {
    if (!(error instanceof XmlSyntaxError)) throw error;
    const isTcx = new TextDecoder()
      .decode(bytes.subarray(0, ROOT_SEARCH_LENGTH_BYTES))
      .includes(ROOT_NAME);
    throw new FileRejectedError(isTcx ? 'damaged' : 'notActivity', error.message);
  }
}

async function readTracks(
  tracks: readonly XmlElement[],
  reportProgress: ReportProgress,
): Promise<PointsByTrack> {
  const pointsByTrack = new Map<XmlElement, ActivityPoint[]>();
  for (const [trackIndex, track] of tracks.entries()) {
    const points: ActivityPoint[] = [];
    await runInBatches(
      listChildren(track, 'Trackpoint'),
      (fraction) => reportProgress((trackIndex + fraction) / tracks.length),
      (batch) =>
        points.push(
          ...parseDeferredElements(batch).flatMap((element) => convertTrackpoint(element) ?? []),
        ),
    );
    pointsByTrack.set(track, points);
  }
  return pointsByTrack;
}

function convertTrackpoint(trackpoint: XmlElement): ActivityPoint | undefined {
  const time = parseTime(findChild(trackpoint, 'Time')?.text);
  if (time === undefined) return undefined;
  // Exporters differ in the wrapper: one TPX, one TPX per value, an older name, or none.
  const extensions = findChild(trackpoint, 'Extensions')?.children.flatMap((child) => [
    child,
    ...child.children,
  ]);
  const readExtension = (name: string): number | undefined =>
    parseNumber(extensions?.find((element) => element.name === name)?.text);
  const heartRate = findChild(trackpoint, 'HeartRateBpm');
  return {
    timeMs: time.timeMs,
    speedKmh: convertSpeedToKmh(readExtension('Speed')),
    powerW: readExtension('Watts'),
    cadence: readExtension('RunCadence') ?? readChildNumber(trackpoint, 'Cadence'),
    hr: readChildNumber(heartRate, 'Value') ?? parseNumber(heartRate?.text),
    distanceM: readChildNumber(trackpoint, 'DistanceMeters'),
  };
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

function readChildNumber(parent: XmlElement | undefined, name: string): number | undefined {
  return parseNumber(findChild(parent, name)?.text);
}
