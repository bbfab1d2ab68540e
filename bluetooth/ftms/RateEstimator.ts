import type { MachineKind, MachineReading } from '../../domain/machine';
import { hasMovementMetric } from '../../domain/session/metrics';
import { getElapsedMs } from '../../utils/clock';
import { PLAUSIBLE_BOUNDS } from '../plausibleValues';

/** A counter has a resolution of 1 m or 1 step, so a shorter interval gives an erratic rate. */
const MIN_INTERVAL_MS = 2500;
const STANDSTILL_TIMEOUT_MS = 5000;

interface RateSource {
  counterField: 'distanceM' | 'stepCount' | 'strideCount';
  rateField: 'speedKmh' | 'cadence';
  /** Converts counts per millisecond to the unit of `rateField`. */
  factor: number;
}

interface CounterChange {
  count: number;
  timeMs: number;
}

const DISTANCE: RateSource = { counterField: 'distanceM', rateField: 'speedKmh', factor: 3600 };

/** A treadmill has none: the belt safety rules must see only the speed that it reports. */
const RATE_SOURCES: Record<Exclude<MachineKind, 'treadmill'>, RateSource> = {
  bike: DISTANCE,
  rower: DISTANCE,
  elliptical: DISTANCE,
  stepClimber: { counterField: 'stepCount', rateField: 'cadence', factor: 60_000 },
  stairClimber: { counterField: 'strideCount', rateField: 'cadence', factor: 60_000 },
};

/**
 * Derives speed or cadence from a counter, until the machine reports a value above 0. Some Life
 * Fitness ellipticals report a constant speed of 0, and the step rate of a climber is optional.
 */
export class RateEstimator {
  private readonly source: RateSource;
  private readonly maxRate: number;
  private hasReportedRate = false;
  private hasReportedMovementMetric = false;
  private intervalStart?: CounterChange;
  private lastChange?: CounterChange;
  private rate = 0;

  constructor(machineKind: keyof typeof RATE_SOURCES) {
    this.source = RATE_SOURCES[machineKind];
    this.maxRate = PLAUSIBLE_BOUNDS[machineKind][this.source.rateField].max;
  }

  /** Replaces a rate of 0. Adds an absent rate only if no other metric can show movement. */
  applyEstimate(reading: MachineReading, nowMs: number): void {
    const { counterField, rateField } = this.source;
    this.hasReportedRate ||= (reading[rateField] ?? 0) > 0;
    if (this.hasReportedRate) return;

    this.hasReportedMovementMetric ||= hasMovementMetric(reading);
    const count = reading[counterField];
    if (count !== undefined) this.addCount(count, nowMs);
    if (reading[rateField] === 0 || (count !== undefined && !this.hasReportedMovementMetric)) {
      reading[rateField] = this.isAtStandstill(nowMs) ? 0 : this.rate;
    }
  }

  private addCount(count: number, nowMs: number): void {
    if (count === this.lastChange?.count) return;
    const change = { count, timeMs: nowMs };
    if (!this.intervalStart || this.isAtStandstill(nowMs)) {
      this.rate = 0;
      this.intervalStart = change;
    } else if (nowMs - this.intervalStart.timeMs >= MIN_INTERVAL_MS) {
      const intervalMs = nowMs - this.intervalStart.timeMs;
      const rate = ((count - this.intervalStart.count) * this.source.factor) / intervalMs;
      if (rate > 0 && rate <= this.maxRate) this.rate = rate;
      this.intervalStart = change;
    }
    this.lastChange = change;
  }

  private isAtStandstill(nowMs: number): boolean {
    return !this.lastChange || getElapsedMs(this.lastChange.timeMs, nowMs) > STANDSTILL_TIMEOUT_MS;
  }
}
