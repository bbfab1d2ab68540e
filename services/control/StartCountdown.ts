import { type CancelTimer, getElapsedMs } from '../../utils/clock';
import type { ControlContext } from './types';

const COUNTDOWN_DURATION_S = 3;
const TICK_INTERVAL_MS = 1000;
/** After a longer delay, such as on a locked iPhone, the user no longer expects the belt to start. */
const MAX_TICK_DELAY_MS = 500;

/** The countdown of "Start belt", published as `countdownS`. */
export class StartCountdown {
  private cancelTimer?: CancelTimer;

  constructor(private readonly context: Pick<ControlContext, 'clock' | 'store'>) {}

  /** Calls `onEnd` once, unless `cancelCountdown` comes first. */
  startCountdown(onEnd: (isOnTime: boolean) => void): void {
    this.scheduleTick(COUNTDOWN_DURATION_S, onEnd);
  }

  cancelCountdown(): void {
    this.cancelTimer?.();
    this.context.store.setState({ countdownS: undefined });
  }

  private scheduleTick(countdownS: number, onEnd: (isOnTime: boolean) => void): void {
    const { clock, store } = this.context;
    const dueAtMs = clock.getTimeMs() + TICK_INTERVAL_MS;
    this.cancelTimer = clock.setTimeout(() => {
      const isOnTime = getElapsedMs(dueAtMs, clock.getTimeMs()) <= MAX_TICK_DELAY_MS;
      if (isOnTime && countdownS > 1) {
        this.scheduleTick(countdownS - 1, onEnd);
        return;
      }
      onEnd(isOnTime);
      this.cancelCountdown();
    }, TICK_INTERVAL_MS);
    store.setState({ countdownS });
  }
}
