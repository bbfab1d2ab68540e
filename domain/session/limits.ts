import { MINUTE_MS } from '../../utils/durations';

/** Ending a shorter session by tap asks the user to discard it or to keep going. */
export const MIN_SESSION_DURATION_S = 60;

export const SAMPLE_INTERVAL_MS = 1000;
export const AUTO_PAUSE_DELAY_MS = 30_000;
export const PAUSE_TIMEOUT_MS = 30 * MINUTE_MS;
export const RECONNECT_TIMEOUT_MS = 60_000;

/** Measured from the last sample of a session that a process death interrupted. */
export const CONTINUE_TIMEOUT_MS = 10 * MINUTE_MS;
