import type { MachineSetting } from '../../domain/machine';
import type { ResolvedTargets } from '../../domain/programs/targets';
import type { Timeline } from '../../domain/programs/timeline';
import type { Program, Segment } from '../../domain/programs/types';

export interface ResolvedSegment {
  /** The index in the timeline. */
  index: number;
  segment: Segment;
  targets: ResolvedTargets;
}

export interface CurrentSegment extends ResolvedSegment {
  remainingS: number;
}

export interface ProgramRun {
  program: Program;
  timeline: Timeline;
  /** The session's active seconds, which go on after the program. */
  elapsedS: number;
  /** Absent once the program has finished. */
  current?: CurrentSegment;
  next?: ResolvedSegment;
  /** The targets of `current` that the app sends. The user sets or follows the others. */
  automaticSettings: readonly MachineSetting[];
  /** The settings that keep a manual change until the next segment. */
  overriddenSettings: readonly MachineSetting[];
}

export type ProgramEvent =
  | { type: 'segmentStarted'; current: CurrentSegment; next?: ResolvedSegment }
  | { type: 'finished' };
