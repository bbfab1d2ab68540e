import type { RevolutionEvent } from './decodeMeasurements';

const UINT16_MODULUS = 0x10000;
/** A sensor repeats its last event until the next revolution. 3 s is one revolution at 20 rpm. */
const STANDSTILL_TIMEOUT_MS = 3000;

function subtractModulo(value: number, previousValue: number, modulus: number): number {
  return (value - previousValue + modulus) % modulus;
}

/** Derives revolutions per minute from the cumulative count of a wheel or a crank. */
export class RevolutionRate {
  private baseline?: { event: RevolutionEvent; receivedAtMs: number };
  private rpm?: number;

  constructor(private readonly options: { countModulus: number; maxRpm: number }) {}

  /** Returns `undefined` for the first event, and after a counter reset or an implausible jump. */
  calculateRpm(event: RevolutionEvent, nowMs: number): number | undefined {
    const { baseline } = this;
    if (baseline?.event.revolutionCount === event.revolutionCount) {
      if (nowMs - baseline.receivedAtMs > STANDSTILL_TIMEOUT_MS) this.rpm = 0;
      return this.rpm;
    }
    this.baseline = { event, receivedAtMs: nowMs };
    this.rpm = baseline && this.compareEvents(event, baseline.event, nowMs - baseline.receivedAtMs);
    return this.rpm;
  }

  private compareEvents(
    event: RevolutionEvent,
    previousEvent: RevolutionEvent,
    elapsedMs: number,
  ): number | undefined {
    const rolloverPeriodMs = (UINT16_MODULUS / event.ticksPerS) * 1000;
    if (elapsedMs >= rolloverPeriodMs) return undefined;

    const { countModulus, maxRpm } = this.options;
    const count = subtractModulo(
      event.revolutionCount,
      previousEvent.revolutionCount,
      countModulus,
    );
    const ticks = subtractModulo(
      event.eventTimeTicks,
      previousEvent.eventTimeTicks,
      UINT16_MODULUS,
    );
    const rpm = (60 * count * event.ticksPerS) / ticks;
    return rpm <= maxRpm ? rpm : undefined;
  }
}
