/** Distance has a resolution of 1 m, so a shorter interval gives an erratic speed. */
const MIN_INTERVAL_MS = 2500;
const STANDSTILL_TIMEOUT_MS = 5000;

interface DistanceChange {
  distanceM: number;
  timeMs: number;
}

/** Derives speed from the distance counter. */
export class SpeedEstimator {
  private intervalStart?: DistanceChange;
  private lastChange?: DistanceChange;
  private speedKmh = 0;

  constructor(private readonly maxSpeedKmh: number) {}

  addDistance(distanceM: number, nowMs: number): void {
    if (distanceM === this.lastChange?.distanceM) return;
    const change = { distanceM, timeMs: nowMs };
    if (!this.intervalStart || this.isAtStandstill(nowMs)) {
      this.speedKmh = 0;
      this.intervalStart = change;
    } else if (nowMs - this.intervalStart.timeMs >= MIN_INTERVAL_MS) {
      const intervalMs = nowMs - this.intervalStart.timeMs;
      const speedKmh = ((distanceM - this.intervalStart.distanceM) * 3600) / intervalMs;
      if (speedKmh > 0 && speedKmh <= this.maxSpeedKmh) this.speedKmh = speedKmh;
      this.intervalStart = change;
    }
    this.lastChange = change;
  }

  getSpeedKmh(nowMs: number): number {
    return this.isAtStandstill(nowMs) ? 0 : this.speedKmh;
  }

  private isAtStandstill(nowMs: number): boolean {
    return !this.lastChange || Math.abs(nowMs - this.lastChange.timeMs) > STANDSTILL_TIMEOUT_MS;
  }
}
