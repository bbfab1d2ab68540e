import type {
  EndReason,
  InstantMetric,
  MetricValues,
  PauseReason,
  Sample,
  Session,
  TrackingMode,
} from '../../domain/session/types';
import type { Subscribable } from '../../utils/Emitter';
import type { ReadableStore } from '../../utils/store';

export interface LiveSession {
  /** The state and the running totals. State `connecting` means that no packet has arrived yet. */
  session: Session;
  mode: TrackingMode;
  pauseReason?: PauseReason;
  /** The current values, after the hold, standstill and strap precedence rules. */
  metrics: MetricValues;
  /** Every metric that has had a value in this session. The array is replaced only on a change. */
  reportedMetrics: readonly InstantMetric[];
  /** The last 120 samples, oldest first. */
  recentSamples: readonly Sample[];
  isMovingWhilePaused: boolean;
  isStorageFailing: boolean;
}

/** A session that ended without a tap, which the user has not acknowledged yet. */
export interface SessionNotice {
  session: Session;
  reason: Exclude<EndReason, 'user'>;
  /** After a process death, the time until which `continueSession` is possible. */
  continueDeadlineMs?: number;
}

export interface RecorderSnapshot {
  live?: LiveSession;
  notice?: SessionNotice;
}

export type RecorderEvent =
  | { type: 'opened'; session: Session; isContinued: boolean }
  /** Emitted before the snapshot that contains `sample` is published. */
  | { type: 'sampleRecorded'; sample: Sample }
  | { type: 'paused'; reason: PauseReason }
  | { type: 'resumed' }
  | { type: 'movingWhilePaused' }
  /** The process started in the background and found a session that can still be continued. */
  | { type: 'interrupted' }
  /** `session.state` is `ended` or `discarded`. */
  | { type: 'closed'; session: Session; reason: EndReason };

export interface StartSessionOptions {
  mode: TrackingMode;
  programId?: string;
}

/** Records the connected machine. It sends no command: `MachineController` stops a belt. */
export interface SessionRecorder {
  readonly store: ReadableStore<RecorderSnapshot>;
  readonly events: Subscribable<RecorderEvent>;
  startSession(options: StartSessionOptions): void;
  pauseSession(reason: Exclude<PauseReason, 'standstill'>): void;
  resumeSession(): void;
  /**
   * Saves the session and disconnects the machine. Resolves to `undefined` without a sample.
   * Rejects when the write fails. `live` then remains, in state `ended`, until a retry succeeds.
   */
  endSession(): Promise<Session | undefined>;
  discardSession(): Promise<void>;
  setMode(mode: TrackingMode): void;
  setQuestResult(result: Pick<Session, 'xp' | 'rivalsBeaten'>): void;
  setAutoPauseSuspended(isSuspended: boolean): void;
  /**
   * Closes a session that a process death left open, and publishes its notice. In the background,
   * it defers both until the app is in the foreground.
   */
  recoverUnfinishedSession(): Promise<void>;
  /** Reopens the notice's session and reconnects its machine. Rejects after the deadline. */
  continueSession(): Promise<void>;
  dismissNotice(): void;
  dispose(): Promise<void>;
}

/** A change to the stored sessions, emitted after its commit. */
export type SessionChange =
  | { type: 'saved'; session: Session }
  | { type: 'deleted'; session: Session }
  /** A restore or another bulk write, which may have changed any table. */
  | { type: 'reloaded' };
