import type { MachineKind, MachineSetting, ValueRange } from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import { clampNumber } from '../../utils/numbers';
import { MACHINE_PROFILES } from './machineProfiles';

const DEFAULT_EFFORT = 0.5;
const BELT_ACCELERATION_KMH_PER_S = 1;
const BELT_DECELERATION_KMH_PER_S = 2;
const INITIAL_RESISTANCE_FRACTION = 0.25;
const MUSCLE_EFFICIENCY = 0.24;
const J_PER_KCAL = 4184;
/** Bounds the work after a forward step of the clock. */
const MAX_INTEGRATION_S = 3600;

interface Motion {
  speedKmh: number;
  cadence: number;
  powerW: number;
}

export interface Counters {
  distanceM: number;
  kcal: number;
  elapsedS: number;
  /** Crank revolutions, strokes or steps: the integral of `cadence`. */
  cycleCount: number;
}

export type ModelMetrics = Motion & { inclinePct: number; resistance: number };

export const ZERO_COUNTERS: Counters = { distanceM: 0, kcal: 0, elapsedS: 0, cycleCount: 0 };
const STANDSTILL: Motion = { speedKmh: 0, cadence: 0, powerW: 0 };

export interface ModelOptions {
  kind: MachineKind;
  /** A motor sets the speed. Without one, the user's effort does. */
  hasMotor?: boolean;
  resistanceRange?: ValueRange;
}

/**
 * The physical state of a machine in true units. It has no timer: each access integrates the time
 * since the previous one, so counters also advance while no phone is connected.
 */
export class MachineModel {
  private readonly targets: Record<MachineSetting, number>;
  private readonly counters = { ...ZERO_COUNTERS };
  private fixedMotion: Partial<Motion> = {};
  private effort = DEFAULT_EFFORT;
  private beltSpeedKmh = 0;
  private isStarted: boolean;
  private updatedAtMs?: number;

  constructor(
    private readonly clock: Clock,
    private readonly options: ModelOptions,
  ) {
    const { min = 0, max = 0 } = options.resistanceRange ?? {};
    const resistance = Math.round(min + (max - min) * INITIAL_RESISTANCE_FRACTION);
    this.targets = { speedKmh: 0, inclinePct: 0, resistance, powerW: 0 };
    this.isStarted = !options.hasMotor;
  }

  get isRunning(): boolean {
    return this.isStarted;
  }

  /** No time passes before the first call, so the first connection finds the initial counters. */
  startIntegration(): void {
    this.updatedAtMs ??= this.clock.getTimeMs();
  }

  getMetrics(): ModelMetrics & Counters {
    this.advanceToCurrentTime();
    const { inclinePct, resistance } = this.targets;
    return { ...this.calculateMotion(), ...this.counters, inclinePct, resistance };
  }

  getTarget(setting: MachineSetting): number {
    return this.targets[setting];
  }

  setTarget(setting: MachineSetting, value: number): void {
    this.advanceToCurrentTime();
    this.targets[setting] = value;
    // A resistance level ends constant-power mode.
    if (setting === 'resistance') this.targets.powerW = 0;
  }

  setRunning(isRunning: boolean): void {
    this.advanceToCurrentTime();
    this.isStarted = isRunning;
    if (!isRunning) this.targets.speedKmh = 0;
  }

  getEffort(): number {
    return this.effort;
  }

  setEffort(effort: number): void {
    this.advanceToCurrentTime();
    this.effort = effort;
    this.fixedMotion = {};
    if (!this.options.hasMotor) this.isStarted = true;
  }

  setMetrics({ inclinePct, resistance, ...motion }: Partial<ModelMetrics>): void {
    this.advanceToCurrentTime();
    if (inclinePct !== undefined) this.setTarget('inclinePct', inclinePct);
    if (resistance !== undefined) this.setTarget('resistance', resistance);
    Object.assign(this.fixedMotion, motion);
    if (!this.options.hasMotor) {
      this.isStarted = true;
    } else if (motion.speedKmh !== undefined) {
      this.beltSpeedKmh = motion.speedKmh;
      this.targets.speedKmh = motion.speedKmh;
      this.isStarted = motion.speedKmh > 0;
    }
  }

  setCounters(counters: Partial<Counters>): void {
    this.advanceToCurrentTime();
    Object.assign(this.counters, counters);
  }

  private advanceToCurrentTime(): void {
    if (this.updatedAtMs === undefined) return;
    const nowMs = this.clock.getTimeMs();
    const elapsedS = Math.min((nowMs - this.updatedAtMs) / 1000, MAX_INTEGRATION_S);
    for (let remainingS = elapsedS; remainingS > 0; remainingS--) {
      this.integrateStep(Math.min(1, remainingS));
    }
    this.updatedAtMs = nowMs;
  }

  private integrateStep(stepS: number): void {
    this.beltSpeedKmh = clampNumber(
      this.targets.speedKmh,
      this.beltSpeedKmh - BELT_DECELERATION_KMH_PER_S * stepS,
      this.beltSpeedKmh + BELT_ACCELERATION_KMH_PER_S * stepS,
    );
    const { speedKmh, cadence, powerW } = this.calculateMotion();
    this.counters.distanceM += (speedKmh / 3.6) * stepS;
    this.counters.kcal += (powerW * stepS) / MUSCLE_EFFICIENCY / J_PER_KCAL;
    this.counters.cycleCount += (cadence / 60) * stepS;
    if (this.isStarted) this.counters.elapsedS += stepS;
  }

  private calculateMotion(): Motion {
    if (this.options.hasMotor) {
      return this.beltSpeedKmh > 0 ? this.calculateBeltMotion() : STANDSTILL;
    }
    return this.isStarted ? this.calculateUserMotion() : STANDSTILL;
  }

  private calculateBeltMotion(): Motion {
    const speedKmh = this.beltSpeedKmh;
    const {
      cadence = Math.min(185, 70 + 9 * speedKmh),
      powerW = speedKmh * (15 + 1.2 * this.targets.inclinePct),
    } = this.fixedMotion;
    return { speedKmh, cadence, powerW };
  }

  private calculateUserMotion(): Motion {
    const profile = MACHINE_PROFILES[this.options.kind];
    const cadence = this.fixedMotion.cadence ?? this.calculateCadence();
    const powerW = this.fixedMotion.powerW ?? this.calculatePower(cadence);
    const speedKmh = this.fixedMotion.speedKmh ?? profile.calculateSpeedKmh({ cadence, powerW });
    return { speedKmh, cadence, powerW };
  }

  private calculateCadence(): number {
    if (this.effort === 0) return 0;
    const { minCadence, maxCadence } = MACHINE_PROFILES[this.options.kind];
    const { elapsedS } = this.counters;
    const variation = 0.025 * Math.sin(elapsedS / 7) + 0.012 * Math.sin(elapsedS / 1.7);
    return minCadence + (maxCadence - minCadence) * (this.effort + variation);
  }

  private calculatePower(cadence: number): number {
    if (cadence > 0 && this.targets.powerW > 0) return this.targets.powerW;
    const { minCadence, maxCadence, nominalPowerW } = MACHINE_PROFILES[this.options.kind];
    const range = this.options.resistanceRange;
    const resistanceFraction = range
      ? (this.targets.resistance - range.min) / (range.max - range.min)
      : INITIAL_RESISTANCE_FRACTION;
    const relativeCadence = cadence / ((minCadence + maxCadence) / 2);
    return nominalPowerW * relativeCadence ** 2 * (0.4 + 2.4 * resistanceFraction);
  }
}
