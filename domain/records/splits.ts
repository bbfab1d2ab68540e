import { KMH_PER_M_PER_S, M_PER_MILE } from '../../utils/units';
import type { MachineKind } from '../machine';
import type { UnitSystem } from '../profile';
import { DISTANCE_TOLERANCE_M, interpolateTimeS, type DistanceCurve } from './distanceCurve';

const SPLIT_UNIT_LENGTHS_M = { kilometer: 1000, mile: M_PER_MILE, rower500m: 500 } as const;
export type SplitUnit = keyof typeof SPLIT_UNIT_LENGTHS_M;

/** A marathon still has one split per kilometre. */
const MAX_SPLIT_COUNT = 45;
const UNIT_MULTIPLES = [1, 2, 5, 10, 20, 50];
/** A shorter remainder has no meaningful pace. */
const MIN_REMAINDER_M = 20;

export interface Split {
  /** The session's distance at the end of the split. */
  endDistanceM: number;
  distanceM: number;
  durationS: number;
}

export function getSplitUnit(machineKind: MachineKind, units: UnitSystem): SplitUnit {
  if (machineKind === 'rower') return 'rower500m';
  return units === 'metric' ? 'kilometer' : 'mile';
}

/** Lists the units that the splits of a session can be shown in. */
export function listSplitUnits(machineKind: MachineKind): SplitUnit[] {
  return [...new Set([getSplitUnit(machineKind, 'metric'), getSplitUnit(machineKind, 'imperial')])];
}

export function getSplitSpeedKmh({ distanceM, durationS }: Split): number {
  return (KMH_PER_M_PER_S * distanceM) / durationS;
}

/** The last split holds the remainder. A session that is shorter than one `unit` has no splits. */
export function calculateSplits(curve: DistanceCurve, unit: SplitUnit): Split[] {
  const splits: Split[] = [];
  let secondIndex = 0;
  let startDistanceM = 0;
  let startTimeS = 0;
  for (const endDistanceM of listSplitEndsM(curve.at(-1) ?? 0, SPLIT_UNIT_LENGTHS_M[unit])) {
    while ((curve[secondIndex + 1] ?? Infinity) < endDistanceM - DISTANCE_TOLERANCE_M) {
      secondIndex += 1;
    }
    const endTimeS = interpolateTimeS(curve, secondIndex, endDistanceM);
    splits.push({
      endDistanceM,
      distanceM: endDistanceM - startDistanceM,
      durationS: endTimeS - startTimeS,
    });
    startDistanceM = endDistanceM;
    startTimeS = endTimeS;
  }
  return splits;
}

function listSplitEndsM(totalM: number, unitLengthM: number): number[] {
  const minMultiple = Math.ceil((totalM - DISTANCE_TOLERANCE_M) / unitLengthM / MAX_SPLIT_COUNT);
  const lengthM =
    unitLengthM * (UNIT_MULTIPLES.find((multiple) => multiple >= minMultiple) ?? minMultiple);
  const fullSplitCount = Math.floor((totalM + DISTANCE_TOLERANCE_M) / lengthM);
  const endsM = Array.from({ length: fullSplitCount }, (_, index) => (index + 1) * lengthM);
  const hasRemainder = fullSplitCount > 0 && totalM - fullSplitCount * lengthM >= MIN_REMAINDER_M;
  return hasRemainder ? [...endsM, totalM] : endsM;
}
