import type { MachineKind, MachineSetting, ValueRange } from '../../domain/machine';

export type SettingRanges = Partial<Record<MachineSetting, ValueRange>>;

interface MachineProfile {
  name: string;
  ranges: SettingRanges;
  /** The cadence at the lowest and the highest effort. */
  minCadence: number;
  maxCadence: number;
  /** The power at medium effort and the initial resistance. */
  nominalPowerW: number;
  calculateSpeedKmh(motion: { cadence: number; powerW: number }): number;
}

/** A typical machine of each kind. The product names are fictional. */
export const MACHINE_PROFILES: Record<MachineKind, MachineProfile> = {
  treadmill: {
    name: 'Northpeak T7',
    ranges: {
      speedKmh: { min: 1, max: 20, step: 0.1 },
      inclinePct: { min: 0, max: 15, step: 0.5 },
    },
    minCadence: 140,
    maxCadence: 180,
    nominalPowerW: 160,
    calculateSpeedKmh: ({ cadence }) => Math.max(0, (cadence - 120) / 4),
  },
  bike: {
    name: 'Veloce B5',
    ranges: {
      resistance: { min: 1, max: 24, step: 1 },
      powerW: { min: 25, max: 600, step: 5 },
    },
    minCadence: 55,
    maxCadence: 105,
    nominalPowerW: 135,
    // Aerodynamic drag on a level road: powerW = 0.24 × (m/s)³.
    calculateSpeedKmh: ({ powerW }) => 3.6 * Math.cbrt(powerW / 0.24),
  },
  rower: {
    name: 'Tidewater R2',
    ranges: { resistance: { min: 1, max: 16, step: 1 } },
    minCadence: 16,
    maxCadence: 32,
    nominalPowerW: 130,
    // The relation that rowing consoles use: powerW = 2.8 × (m/s)³.
    calculateSpeedKmh: ({ powerW }) => 3.6 * Math.cbrt(powerW / 2.8),
  },
  elliptical: {
    name: 'Orbis E4',
    ranges: {
      inclinePct: { min: 0, max: 20, step: 1 },
      resistance: { min: 1, max: 20, step: 1 },
    },
    minCadence: 85,
    maxCadence: 155,
    nominalPowerW: 120,
    calculateSpeedKmh: ({ cadence }) => cadence * 0.07,
  },
  stepClimber: {
    name: 'Altura Step 3',
    ranges: { resistance: { min: 1, max: 20, step: 1 } },
    minCadence: 50,
    maxCadence: 110,
    nominalPowerW: 130,
    calculateSpeedKmh: () => 0,
  },
  stairClimber: {
    name: 'Altura Tower 9',
    ranges: { resistance: { min: 1, max: 20, step: 1 } },
    minCadence: 40,
    maxCadence: 100,
    nominalPowerW: 145,
    calculateSpeedKmh: () => 0,
  },
};
