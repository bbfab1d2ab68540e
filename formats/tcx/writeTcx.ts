import { getCadencePerCycle, getCycleCount } from '../../domain/activity/cycles';
import { buildExportTimeline, type ExportPoint } from '../../domain/activity/exportTimeline';
import type { MachineKind } from '../../domain/machine';
import type { Sample, Session } from '../../domain/session/types';
import { clampNumber, roundToDigits } from '../../utils/numbers';
import { runInBatches, type ReportProgress } from '../../utils/progress';
import { KMH_PER_M_PER_S } from '../../utils/units';
import { createTimeFormatter } from '../createTimeFormatter';
import { divideOptional } from '../optionalNumbers';
import { escapeXml } from '../xml/escapeXml';

const TCX_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/ActivityExtension/v2';
const OWN_NAMESPACE = 'urn:stillmile:tcx:1';

const SPORT_BY_MACHINE_KIND: Partial<Record<MachineKind, string>> = {
  treadmill: 'Running',
  bike: 'Biking',
};

interface NumberType {
  min: number;
  max: number;
  fractionDigitCount: number;
}

// The ranges of the schema's types.
const DOUBLE: NumberType = { min: 0, max: Number.MAX_SAFE_INTEGER, fractionDigitCount: 3 };
const UNSIGNED_SHORT: NumberType = { min: 0, max: 65_535, fractionDigitCount: 0 };
const HEART_RATE: NumberType = { min: 1, max: 255, fractionDigitCount: 0 };
const CADENCE: NumberType = { min: 0, max: 254, fractionDigitCount: 0 };

const formatUtcTime = createTimeFormatter(0);

/** Writes one lap, with a new track after each pause. Elements follow the schema's order. */
export async function writeTcx(
  session: Session,
  samples: readonly Sample[],
  reportProgress: ReportProgress,
): Promise<string> {
  const { machineKind } = session;
  const { startTimeMs, points } = buildExportTimeline(session, samples);
  const trackLines: string[] = [];
  await runInBatches(points, reportProgress, (batch) => {
    for (const point of batch) {
      if (point.pausedAtMs !== undefined && trackLines.length > 0)
        trackLines.push('</Track>', '<Track>');
      trackLines.push(buildTrackpoint(point, machineKind));
    }
  });
  const avgCadence = splitCadence(session.avgCadence, machineKind);

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<TrainingCenterDatabase xmlns="${TCX_NAMESPACE}" xmlns:ns3="${EXTENSION_NAMESPACE}">`,
    '<Activities>',
    `<Activity Sport="${SPORT_BY_MACHINE_KIND[machineKind] ?? 'Other'}">`,
    wrapMarkup('Id', formatUtcTime(startTimeMs)),
    `<Lap StartTime="${formatUtcTime(startTimeMs)}">`,
    buildNumber('TotalTimeSeconds', session.durationS, DOUBLE),
    buildNumber('DistanceMeters', session.distanceM, DOUBLE),
    buildNumber(
      'Calories',
      clampNumber(session.kcal, UNSIGNED_SHORT.min, UNSIGNED_SHORT.max),
      UNSIGNED_SHORT,
    ),
    wrapMarkup('AverageHeartRateBpm', buildNumber('Value', session.avgHr, HEART_RATE)),
    wrapMarkup('MaximumHeartRateBpm', buildNumber('Value', session.maxHr, HEART_RATE)),
    wrapMarkup('Intensity', 'Active'),
    buildNumber('Cadence', avgCadence.cadence, CADENCE),
    wrapMarkup('TriggerMethod', 'Manual'),
    wrapMarkup('Track', trackLines.join('\n')),
    wrapExtensions('ns3:LX', [
      buildNumber('ns3:AvgSpeed', divideOptional(session.avgSpeedKmh, KMH_PER_M_PER_S), DOUBLE),
      buildNumber('ns3:AvgRunCadence', avgCadence.runCadence, CADENCE),
      buildNumber('ns3:AvgWatts', session.avgPowerW, UNSIGNED_SHORT),
    ]),
    '</Lap>',
    wrapMarkup('Notes', escapeXml(session.deviceName ?? '')),
    wrapMarkup('Extensions', buildOwnExtension(session)),
    '</Activity>',
    '</Activities>',
    '</TrainingCenterDatabase>',
  ];
  return `${lines.filter((line) => line !== '').join('\n')}\n`;
}

function buildTrackpoint(
  { sample, timeMs, speedMPerS }: ExportPoint,
  machineKind: MachineKind,
): string {
  const { cadence, runCadence } = splitCadence(sample.cadence, machineKind);
  const elements = [
    wrapMarkup('Time', formatUtcTime(timeMs)),
    buildNumber('DistanceMeters', sample.distanceM, DOUBLE),
    wrapMarkup('HeartRateBpm', buildNumber('Value', sample.hr, HEART_RATE)),
    buildNumber('Cadence', cadence, CADENCE),
    wrapExtensions('ns3:TPX', [
      buildNumber('ns3:Speed', speedMPerS, DOUBLE),
      buildNumber('ns3:RunCadence', runCadence, CADENCE),
      buildNumber('ns3:Watts', sample.powerW, UNSIGNED_SHORT),
    ]),
  ];
  return wrapMarkup('Trackpoint', elements.join(''));
}

/** TCX has no field for most machine kinds, the time zone or a cycle count. Other apps skip ours. */
function buildOwnExtension(session: Session): string {
  const attributes = [
    `xmlns="${OWN_NAMESPACE}"`,
    `MachineKind="${session.machineKind}"`,
    `LocalStartTime="${createTimeFormatter(session.utcOffsetMin)(session.startedAtMs)}"`,
  ];
  const cycleCount = getCycleCount(session);
  if (cycleCount !== undefined) attributes.push(`CycleCount="${cycleCount}"`);
  return `<Stillmile ${attributes.join(' ')}/>`;
}

/** TCX has a separate element for the cadence of a run. */
function splitCadence(
  value: number | undefined,
  machineKind: MachineKind,
): { cadence?: number; runCadence?: number } {
  const cyclesPerMin = divideOptional(value, getCadencePerCycle(machineKind));
  return machineKind === 'treadmill' ? { runCadence: cyclesPerMin } : { cadence: cyclesPerMin };
}

/** An absent value, or one outside the range of `type`, has no element. */
function buildNumber(name: string, value: number | undefined, type: NumberType): string {
  const isValid = value !== undefined && value >= type.min && value <= type.max;
  return isValid ? wrapMarkup(name, String(roundToDigits(value, type.fractionDigitCount))) : '';
}

function wrapExtensions(name: string, elements: readonly string[]): string {
  return wrapMarkup('Extensions', wrapMarkup(name, elements.join('')));
}

/** `markup` is not escaped. Text from a user or a device goes through `escapeXml`. */
function wrapMarkup(name: string, markup: string): string {
  return markup === '' ? '' : `<${name}>${markup}</${name}>`;
}
