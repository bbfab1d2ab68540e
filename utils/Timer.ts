import type { CancelTimer, Clock } from './clock';

/** Holds at most one pending timeout. After `dispose`, an operation that ends late cannot set another. */
export class Timer {
  private cancelPendingTimeout?: CancelTimer;
  private isDisposed = false;

  constructor(private readonly clock: Clock) {}

  /** Replaces any pending timeout. */
  setTimeout(callback: () => void, delayMs: number): void {
    this.clearTimeout();
    if (!this.isDisposed) this.cancelPendingTimeout = this.clock.setTimeout(callback, delayMs);
  }

  clearTimeout(): void {
    this.cancelPendingTimeout?.();
  }

  dispose(): void {
    this.isDisposed = true;
    this.clearTimeout();
  }
}
