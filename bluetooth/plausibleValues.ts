import type { MachineKind, MachineReading } from '../domain/machine';

export type ReadingField = keyof MachineReading;

export interface Bounds {
  min: number;
  max: number;
}

const COUNTER_BOUNDS: Bounds = { min: 0, max: Number.MAX_SAFE_INTEGER };

const DEFAULT_BOUNDS: Record<ReadingField, Bounds> = {
  speedKmh: { min: 0, max: 45 },
  cadence: { min: 0, max: 300 },
  powerW: { min: -1000, max: 3000 },
  inclinePct: { min: -50, max: 50 },
  resistance: { min: 0, max: 1000 },
  hr: { min: 30, max: 240 },
  paceSPer500m: { min: 40, max: 18_000 },
  elapsedS: COUNTER_BOUNDS,
  distanceM: COUNTER_BOUNDS,
  kcal: COUNTER_BOUNDS,
  strokeCount: COUNTER_BOUNDS,
  strideCount: COUNTER_BOUNDS,
  stepCount: COUNTER_BOUNDS,
  floorCount: COUNTER_BOUNDS,
};

/** A value outside these bounds is a fault of the device or of the transmission. */
export const PLAUSIBLE_BOUNDS: Record<MachineKind, Record<ReadingField, Bounds>> = {
  treadmill: DEFAULT_BOUNDS,
  bike: { ...DEFAULT_BOUNDS, speedKmh: { min: 0, max: 120 }, cadence: { min: 0, max: 250 } },
  rower: { ...DEFAULT_BOUNDS, cadence: { min: 0, max: 120 } },
  elliptical: { ...DEFAULT_BOUNDS, speedKmh: { min: 0, max: 80 } },
  stepClimber: DEFAULT_BOUNDS,
  stairClimber: DEFAULT_BOUNDS,
};

export const HEART_RATE_BOUNDS = DEFAULT_BOUNDS.hr;

export function isWithinBounds(value: number, bounds: Bounds): boolean {
  return value >= bounds.min && value <= bounds.max;
}

/** Returns a copy of `reading` without its `undefined` and implausible fields. */
export function selectPlausibleFields(
  machineKind: MachineKind,
  reading: MachineReading,
): MachineReading {
  const result: MachineReading = {};
  for (const name of Object.keys(reading) as ReadingField[]) {
    const value = reading[name];
    if (value !== undefined && isWithinBounds(value, PLAUSIBLE_BOUNDS[machineKind][name])) {
      result[name] = value;
    }
  }
  return result;
}
