import { getElapsedMs } from '../../utils/clock';

/** A measured speed or incline can vary by 0.1 with no change of its target. */
export const NOISE_TOLERANCE = 0.15;
/** One interval of a 1 Hz machine, less its jitter. */
const STEADY_DELAY_MS = 700;
const TARGET_TIMEOUT_MS = 4000;

export interface SettingReport {
  value: number;
  receivedAtMs: number;
  /** The last change beyond the noise. The `direction` of a first report is 0. */
  lastChange: { value: number; timeMs: number; direction: number };
  /** False while the value changes toward no known target, as after an unreported console key. */
  isPredictable: boolean;
}

/** What is known of one setting: its value in the data, and the target that it is approaching. */
export interface SettingState {
  report?: SettingReport;
  target?: { value: number; setAtMs: number };
}

/** Discards the target once the data contradicts it, because many consoles report no targets. */
export function applyReportedValue(
  { report, target }: SettingState,
  value: number,
  timeMs: number,
): SettingState & { report: SettingReport } {
  if (report === undefined) {
    const lastChange = { value, timeMs, direction: 0 };
    return { report: { value, receivedAtMs: timeMs, lastChange, isPredictable: false }, target };
  }

  const difference = value - report.lastChange.value;
  if (Math.abs(difference) > NOISE_TOLERANCE) {
    const lastChange = { value, timeMs, direction: Math.sign(difference) };
    const isPredictable =
      target !== undefined && lastChange.direction * (target.value - value) >= -NOISE_TOLERANCE;
    return {
      report: { value, receivedAtMs: timeMs, lastChange, isPredictable },
      target: isPredictable ? target : undefined,
    };
  }

  const steadyDurationMs = getElapsedMs(report.lastChange.timeMs, timeMs);
  const isPredictable = report.isPredictable || steadyDurationMs >= STEADY_DELAY_MS;
  const isTargetCurrent =
    target !== undefined &&
    Math.min(steadyDurationMs, getElapsedMs(target.setAtMs, timeMs)) <= TARGET_TIMEOUT_MS;
  return {
    report: { ...report, value, receivedAtMs: timeMs, isPredictable },
    target: isTargetCurrent ? target : undefined,
  };
}

export function getSteadyDurationMs({ lastChange, receivedAtMs }: SettingReport): number {
  return getElapsedMs(lastChange.timeMs, receivedAtMs);
}

export function isSteady(report: SettingReport): boolean {
  return getSteadyDurationMs(report) >= STEADY_DELAY_MS;
}

/** Decides from the data whether a command that got no answer took effect. */
export function hasApproachedTarget(
  targetValue: number,
  valueBefore: number | undefined,
  valueAfter: number | undefined,
): boolean {
  if (valueAfter === undefined) return false;
  const distance = Math.abs(targetValue - valueAfter);
  return distance === 0 || distance < Math.abs(targetValue - (valueBefore ?? valueAfter));
}
