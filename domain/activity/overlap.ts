import type { TimeInterval, Timeline } from './types';

/** Durations are rounded, so consecutive workouts can overlap by up to a second. */
export const OVERLAP_TOLERANCE_MS = 1000;

/** Returns the part of an activity that no stored session may overlap. */
export function getExclusiveInterval({ startedAtMs, endedAtMs }: Timeline): TimeInterval {
  const toleranceMs = Math.min(OVERLAP_TOLERANCE_MS, (endedAtMs - startedAtMs) / 2);
  return { startTimeMs: startedAtMs + toleranceMs, endTimeMs: endedAtMs - toleranceMs };
}
