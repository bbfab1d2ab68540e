import type { MachineKind } from '../machine';
import type { MetricValues } from '../session/types';

/** One record of a file. `cadence` is in the file's unit, which depends on the machine kind. */
export interface ActivityPoint extends MetricValues {
  timeMs: number;
  /** A counter, which may start above 0 or reset at a lap. */
  distanceM?: number;
}

export interface TimeInterval {
  startTimeMs: number;
  endTimeMs: number;
}

/** A workout as a FIT or TCX file states it. What the file leaves out is `undefined`. */
export interface Activity {
  machineKind?: MachineKind;
  startedAtMs?: number;
  utcOffsetMin?: number;
  /** Timer time, without pauses. */
  durationS?: number;
  distanceM?: number;
  kcal?: number;
  /** Strokes or strides. */
  cycleCount?: number;
  /** In any order and at any rate. */
  points: ActivityPoint[];
  /** The pauses that the file marks. Many files mark none. */
  pauses: TimeInterval[];
}

/** An activity on a grid of whole seconds. Second `n` ends `n` seconds after `originMs`. */
export interface Timeline {
  originMs: number;
  startedAtMs: number;
  endedAtMs: number;
  /** In time order, with one point at most per second. */
  points: TimelinePoint[];
  /** Ascending. Each becomes one sample. */
  activeSeconds: number[];
}

export interface TimelinePoint extends Omit<ActivityPoint, 'timeMs'> {
  second: number;
}
