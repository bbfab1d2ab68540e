import type { MachineKind } from '../machine';

/** `rest` is a standstill, which suspends auto-pause. `recovery` is easy movement. */
export const SEGMENT_ROLES = ['warmUp', 'work', 'recovery', 'rest', 'coolDown'] as const;
export type SegmentRole = (typeof SEGMENT_ROLES)[number];

export const EFFORTS = ['easy', 'moderate', 'hard'] as const;
export type Effort = (typeof EFFORTS)[number];

/** A linear change from the start of a segment to its end. */
export interface Ramp {
  from: number;
  to: number;
}

export type SegmentTarget = number | Ramp;

export interface Segment {
  /** A positive integer of active seconds. */
  durationS: number;
  role: SegmentRole;
  /** Replaces the effort that the targets and the role imply. */
  effort?: Effort;
  inclinePct?: SegmentTarget;
  /** From 0, the minimum of the machine's range, to 100, its maximum. */
  resistancePct?: SegmentTarget;
  speedKmh?: SegmentTarget;
  /** Has precedence over `thresholdPowerPct`. */
  powerW?: SegmentTarget;
  /** Power as a percentage of the profile's `thresholdPowerW`. */
  thresholdPowerPct?: SegmentTarget;
}

export interface ProgramBlock {
  /** How many times `segments` run, at least 1. */
  repeatCount: number;
  segments: readonly Segment[];
}

export interface Program {
  id: string;
  name: string;
  machineKinds: readonly MachineKind[];
  blocks: readonly ProgramBlock[];
}
