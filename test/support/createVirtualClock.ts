import { createClock, type NodeClock } from '@sinonjs/fake-timers';

import type { Clock } from '../../utils/clock';

export interface VirtualClock extends Clock {
  /** Runs the timers that are due, and settles pending promises after each. */
  advanceTime(durationMs: number): Promise<void>;
  countTimers(): number;
}

/** A clock for Node scripts. Jest tests use `systemClock` on Jest's fake timers. */
export function createVirtualClock(startTimeMs: number): VirtualClock {
  const timers = createClock(startTimeMs) as NodeClock;
  return {
    getTimeMs: () => timers.now,
    setTimeout(callback, delayMs) {
      const timerId = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(timerId);
    },
    setInterval(callback, intervalMs) {
      const timerId = timers.setInterval(callback, intervalMs);
      return () => timers.clearInterval(timerId);
    },
    async advanceTime(durationMs) {
      await timers.tickAsync(durationMs);
    },
    countTimers: () => timers.countTimers(),
  };
}
