import { getCadencePerCycle, getCycleCount } from '../../domain/activity/cycles';
import {
  buildExportTimeline,
  type ExportPoint,
  type ExportTimeline,
} from '../../domain/activity/exportTimeline';
import { SAMPLE_INTERVAL_MS } from '../../domain/session/limits';
import type { Sample, Session } from '../../domain/session/types';
import { runInBatches, type ReportProgress } from '../../utils/progress';
import { KMH_PER_M_PER_S } from '../../utils/units';
import { divideOptional } from '../optionalNumbers';
import { FitWriter } from './FitWriter';
import {
  ACTIVITY_TYPE_MANUAL,
  CREATOR_DEVICE_INDEX,
  EVENT_TYPES,
  EVENTS,
  FILE_TYPE_ACTIVITY,
  MANUFACTURER_DEVELOPMENT,
  MESSAGES,
  SPORT_BY_MACHINE_KIND,
} from './profile';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const PRODUCT = { manufacturer: MANUFACTURER_DEVELOPMENT, product: 0, productName: 'Stillmile' };

/** Writes an activity file: file_id, device_info, timer events, records, lap, session, activity. */
export async function writeFit(
  session: Session,
  samples: readonly Sample[],
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const timeline = buildExportTimeline(session, samples);
  const cadencePerCycle = getCadencePerCycle(session.machineKind);
  const startTime = convertToFitTime(timeline.startTimeMs);
  const writer = new FitWriter();

  writer.writeMessage(MESSAGES.fileId, {
    ...PRODUCT,
    type: FILE_TYPE_ACTIVITY,
    timeCreated: startTime,
  });
  writer.writeMessage(MESSAGES.deviceInfo, {
    ...PRODUCT,
    timestamp: startTime,
    deviceIndex: CREATOR_DEVICE_INDEX,
  });
  writeTimerEvent(writer, EVENT_TYPES.start, timeline.startTimeMs);
  await runInBatches(timeline.points, reportProgress, (points) => {
    for (const point of points) writePoint(writer, point, cadencePerCycle);
  });
  writeTimerEvent(writer, EVENT_TYPES.stopAll, timeline.endTimeMs);
  writeSummaries(writer, session, timeline);
  return writer.buildFile();
}

function writePoint(
  writer: FitWriter,
  { sample, timeMs, speedMPerS, pausedAtMs }: ExportPoint,
  cadencePerCycle: number,
): void {
  if (pausedAtMs !== undefined) {
    writeTimerEvent(writer, EVENT_TYPES.stopAll, pausedAtMs);
    writeTimerEvent(writer, EVENT_TYPES.start, timeMs - SAMPLE_INTERVAL_MS);
  }
  const cadence = splitFraction(divideOptional(sample.cadence, cadencePerCycle));
  writer.writeMessage(MESSAGES.record, {
    timestamp: convertToFitTime(timeMs),
    hr: sample.hr,
    cadence: cadence?.whole,
    fractionalCadence: cadence?.fraction,
    distanceM: sample.distanceM,
    speedMPerS,
    powerW: sample.powerW,
    inclinePct: sample.inclinePct,
    resistance: sample.resistance,
    kcal: sample.kcal,
  });
}

function writeTimerEvent(writer: FitWriter, eventType: number, timeMs: number): void {
  writer.writeMessage(MESSAGES.event, {
    timestamp: convertToFitTime(timeMs),
    event: EVENTS.timer,
    eventType,
  });
}

function writeSummaries(
  writer: FitWriter,
  session: Session,
  { startTimeMs, endTimeMs }: ExportTimeline,
): void {
  const { machineKind, durationS, distanceM, kcal, avgHr, maxHr, avgPowerW } = session;
  const avgCadence = splitFraction(
    divideOptional(session.avgCadence, getCadencePerCycle(machineKind)),
  );
  const cycleCount = splitFraction(getCycleCount(session));
  const ending = { timestamp: convertToFitTime(endTimeMs), eventType: EVENT_TYPES.stop, durationS };
  const summary = {
    ...ending,
    ...SPORT_BY_MACHINE_KIND[machineKind],
    messageIndex: 0,
    startTime: convertToFitTime(startTimeMs),
    elapsedS: (endTimeMs - startTimeMs) / 1000,
    distanceM,
    kcal,
    avgHr,
    maxHr,
    avgPowerW,
    avgSpeedMPerS: divideOptional(session.avgSpeedKmh, KMH_PER_M_PER_S),
    avgCadence: avgCadence?.whole,
    avgFractionalCadence: avgCadence?.fraction,
    cycleCount: cycleCount?.whole,
    fractionalCycleCount: cycleCount?.fraction,
  };
  writer.writeMessage(MESSAGES.lap, { ...summary, event: EVENTS.lap });
  writer.writeMessage(MESSAGES.session, {
    ...summary,
    event: EVENTS.session,
    firstLapIndex: 0,
    lapCount: 1,
  });
  writer.writeMessage(MESSAGES.activity, {
    ...ending,
    event: EVENTS.activity,
    type: ACTIVITY_TYPE_MANUAL,
    sessionCount: 1,
    localTimestamp: ending.timestamp + session.utcOffsetMin * 60,
  });
}

/** FIT stores the fraction of a cadence or a cycle count in a field of its own. */
function splitFraction(value: number | undefined): { whole: number; fraction: number } | undefined {
  return value === undefined ? undefined : { whole: Math.floor(value), fraction: value % 1 };
}

function convertToFitTime(timeMs: number): number {
  return (timeMs - FIT_EPOCH_MS) / 1000;
}
