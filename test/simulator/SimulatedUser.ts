import type { Clock } from '../../utils/clock';

/** A heart rate that approaches the steady state of the current load exponentially. */
export class SimulatedUser {
  restingHr = 62;
  maxHr = 190;
  /** Fitness: the load at which the heart rate settles at `maxHr`. */
  maxPowerW = 250;
  /** The time constant of the response. People range from 20 to 60 s. */
  lagS = 30;

  private loadW = 0;
  /** The load that the current heart rate corresponds to. */
  private laggedLoadW = 0;
  private updatedAtMs: number;

  constructor(private readonly clock: Clock) {
    this.updatedAtMs = clock.getTimeMs();
  }

  /** Connected equipment calls this every second. */
  setLoad(loadW: number): void {
    this.advanceToCurrentTime();
    this.loadW = loadW;
  }

  getHeartRate(): number {
    this.advanceToCurrentTime();
    const intensity = Math.min(1, this.laggedLoadW / this.maxPowerW);
    return Math.round(this.restingHr + (this.maxHr - this.restingHr) * intensity);
  }

  private advanceToCurrentTime(): void {
    const nowMs = this.clock.getTimeMs();
    const elapsedS = Math.max(0, nowMs - this.updatedAtMs) / 1000;
    this.laggedLoadW += (this.loadW - this.laggedLoadW) * (1 - Math.exp(-elapsedS / this.lagS));
    this.updatedAtMs = nowMs;
  }
}
