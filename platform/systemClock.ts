import type { Clock } from '../utils/clock';

export const systemClock: Clock = {
  // performance.now() is not used because it stops while an iPhone sleeps.
  getTimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
