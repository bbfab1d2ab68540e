import { MACHINE_KINDS, type MachineKind } from '../machine';
import type { TargetField } from './programSchema';
import { getSegmentEffort } from './targets';
import type { ProgramBlock, Ramp, Segment, SegmentTarget } from './types';

/** The alternative ways to state the load of a machine without a belt. */
export const LOAD_FIELDS = ['resistancePct', 'powerW', 'thresholdPowerPct'] as const;
export type LoadField = (typeof LOAD_FIELDS)[number];

export function listTargetFields(machineKinds: readonly MachineKind[]): readonly TargetField[] {
  if (machineKinds.includes('treadmill')) return ['speedKmh', 'inclinePct'];
  // On a bike, incline and resistance commands compete for the same brake.
  const hasIncline = machineKinds.every((kind) => kind === 'elliptical');
  return hasIncline ? [...LOAD_FIELDS, 'inclinePct'] : LOAD_FIELDS;
}

/** Removes the targets that do not apply to `machineKinds`. If none is left, their effort stays. */
export function restrictSegment(segment: Segment, machineKinds: readonly MachineKind[]): Segment {
  const { durationS, role, effort } = segment;
  const fields = listTargetFields(machineKinds).filter((field) => segment[field] !== undefined);
  if (fields.length === 0) return { durationS, role, effort: getSegmentEffort(segment) };

  const restrictedSegment: Segment = { durationS, role, effort };
  for (const field of fields) restrictedSegment[field] = segment[field];
  return restrictedSegment;
}

export function restrictBlocks(
  blocks: readonly ProgramBlock[],
  machineKinds: readonly MachineKind[],
): ProgramBlock[] {
  return blocks.map(({ repeatCount, segments }) => ({
    repeatCount,
    segments: segments.map((segment) => restrictSegment(segment, machineKinds)),
  }));
}

/** Keeps at least one kind. A treadmill excludes the other kinds, because its targets differ. */
export function toggleMachineKind(
  machineKinds: readonly MachineKind[],
  toggledKind: MachineKind,
): MachineKind[] {
  if (toggledKind === 'treadmill' || machineKinds.includes('treadmill')) return [toggledKind];
  const nextKinds = MACHINE_KINDS.filter((kind) =>
    kind === toggledKind ? !machineKinds.includes(kind) : machineKinds.includes(kind),
  );
  return nextKinds.length > 0 ? nextKinds : [toggledKind];
}

export function createTarget(from: number, to: number): SegmentTarget {
  return from === to ? from : { from, to };
}

export function convertTargetToRamp(target: SegmentTarget): Ramp {
  return typeof target === 'number' ? { from: target, to: target } : target;
}
