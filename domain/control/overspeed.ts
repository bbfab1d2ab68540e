import { getElapsedMs } from '../../utils/clock';

const STATUS_WINDOW_MS = 2000;
const SPEED_WINDOW_MS = 15_000;
const MAX_SPEED_RATIO = 1.2;
const MPH_RATIO = { min: 1.55, max: 1.67 };
/** A console can round a target to 0.1 mph. */
const TARGET_TOLERANCE_KMH = 0.09;

export type OverspeedCause = 'inclineCommand' | 'speedCommand';

export interface InclineWatch {
  sentAtMs: number;
  /** The belt's speed and its target, which differ while it accelerates. */
  speedsKmh: readonly number[];
}

export interface SpeedWatch {
  sentAtMs: number;
  targetKmh: number;
  /** The higher of the commanded speed and the speed before the command. */
  baselineKmh: number;
  /** The commanded speeds that the machine has not reported as its target yet. */
  unreportedTargetsKmh: readonly number[];
  /** True when the machine has reported a commanded speed as if it were in mph. */
  isMisread: boolean;
}

export function didInclineMultiplySpeed(
  watch: InclineWatch,
  reportedTargetKmh: number,
  timeMs: number,
): boolean {
  return (
    getElapsedMs(watch.sentAtMs, timeMs) <= STATUS_WINDOW_MS &&
    watch.speedsKmh.some((speedKmh) => hasMphRatio(reportedTargetKmh, speedKmh))
  );
}

/** Extends a recent watch, because the data and status of its command can still arrive. */
export function createSpeedWatch(
  previousWatch: SpeedWatch | undefined,
  command: { targetKmh: number; speedBeforeKmh: number; sentAtMs: number },
): SpeedWatch {
  const { targetKmh, speedBeforeKmh, sentAtMs } = command;
  const isRecent =
    previousWatch !== undefined &&
    getElapsedMs(previousWatch.sentAtMs, sentAtMs) <= STATUS_WINDOW_MS;
  return {
    sentAtMs,
    targetKmh,
    baselineKmh: Math.max(targetKmh, speedBeforeKmh, isRecent ? previousWatch.baselineKmh : 0),
    unreportedTargetsKmh: [...(isRecent ? previousWatch.unreportedTargetsKmh : []), targetKmh],
    isMisread: false,
  };
}

/** Returns `undefined` for a target from the console, which explains any speed that follows. */
export function applyReportedTarget(
  watch: SpeedWatch,
  reportedTargetKmh: number,
  timeMs: number,
): SpeedWatch | undefined {
  const { unreportedTargetsKmh } = watch;
  const matchesReport = (targetKmh: number): boolean =>
    Math.abs(targetKmh - reportedTargetKmh) <= TARGET_TOLERANCE_KMH;
  const targetIndex = unreportedTargetsKmh.findIndex(matchesReport);
  // A machine can repeat the status of the last command.
  const isOwnTarget = targetIndex >= 0 || matchesReport(watch.targetKmh);
  if (isOwnTarget && !watch.isMisread) {
    return { ...watch, unreportedTargetsKmh: unreportedTargetsKmh.slice(targetIndex + 1) };
  }
  const isMisread =
    getElapsedMs(watch.sentAtMs, timeMs) <= STATUS_WINDOW_MS &&
    unreportedTargetsKmh.some((targetKmh) => hasMphRatio(reportedTargetKmh, targetKmh));
  return isMisread ? { ...watch, isMisread } : undefined;
}

export function isWatchActive(watch: SpeedWatch, timeMs: number): boolean {
  return getElapsedMs(watch.sentAtMs, timeMs) <= SPEED_WINDOW_MS;
}

export function isOverspeed(watch: SpeedWatch, speedKmh: number, timeMs: number): boolean {
  return isWatchActive(watch, timeMs) && speedKmh > watch.baselineKmh * MAX_SPEED_RATIO;
}

function hasMphRatio(reportedKmh: number, expectedKmh: number): boolean {
  const ratio = reportedKmh / expectedKmh;
  return ratio >= MPH_RATIO.min && ratio <= MPH_RATIO.max;
}
