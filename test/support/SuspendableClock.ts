import { systemClock } from '../../platform/systemClock';
import type { CancelTimer, Clock } from '../../utils/clock';

/** A clock whose timers can stop while time goes on, as they do on a locked iPhone. */
export class SuspendableClock implements Clock {
  private isSuspended = false;
  private readonly dueCallbacks = new Set<() => void>();

  getTimeMs(): number {
    return systemClock.getTimeMs();
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.startTimer(callback, (onDue) => systemClock.setTimeout(onDue, delayMs));
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.startTimer(callback, (onDue) => systemClock.setInterval(onDue, intervalMs));
  }

  suspendTimers(): void {
    this.isSuspended = true;
  }

  /** Each timer that became due fires once. An interval does not catch up. */
  resumeTimers(): void {
    this.isSuspended = false;
    for (const onDue of this.dueCallbacks) onDue();
    this.dueCallbacks.clear();
  }

  private startTimer(callback: () => void, schedule: (onDue: () => void) => CancelTimer) {
    const onDue = () => {
      if (this.isSuspended) this.dueCallbacks.add(onDue);
      else callback();
    };
    const cancelTimer = schedule(onDue);
    return () => {
      cancelTimer();
      this.dueCallbacks.delete(onDue);
    };
  }
}
