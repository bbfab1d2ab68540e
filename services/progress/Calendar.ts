import moment from 'moment';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '../../utils/dates';
import type { Unsubscribe } from '../../utils/Emitter';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';

/** A change of the clock or of the time zone raises no event, so the date is also polled. */
const MAX_CHECK_DELAY_MS = 60_000;

/** Publishes the phone's current date. */
export class Calendar {
  readonly store: StoreApi<{ today: string }>;
  private readonly unsubscribe: Unsubscribe;
  private readonly checkTimer: Timer;

  constructor(private readonly options: Pick<AccountContext, 'clock' | 'appState'>) {
    this.checkTimer = new Timer(options.clock);
    this.store = createStore(() => ({ today: getLocalDate(options.clock.getTimeMs()) }));
    // Timers stop while the app is in the background.
    this.unsubscribe = options.appState.subscribe(() => this.checkDate());
    this.checkDate();
  }

  dispose(): void {
    this.unsubscribe();
    this.checkTimer.dispose();
  }

  private checkDate(): void {
    const { clock } = this.options;
    const timeMs = clock.getTimeMs();
    const today = getLocalDate(timeMs);
    if (today !== this.store.getState().today) this.store.setState({ today });

    const midnightDelayMs = moment(timeMs).endOf('day').valueOf() + 1 - timeMs;
    this.checkTimer.setTimeout(
      () => this.checkDate(),
      Math.min(midnightDelayMs, MAX_CHECK_DELAY_MS),
    );
  }
}
