import { shallow } from 'zustand/vanilla/shallow';

import { getDeadlineDelayMs } from '../../domain/session/advanceTime';
import { applySessionEvent, type SessionEvent } from '../../domain/session/applySessionEvent';
import { correctSample } from '../../domain/session/corrections';
import { SAMPLE_INTERVAL_MS } from '../../domain/session/limits';
import { getEndReason, getSession, type RecordingState } from '../../domain/session/recordingState';
import type { EndReason, Sample, SampleCorrection, Session } from '../../domain/session/types';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';
import { buildLiveSession, listReportedMetrics } from './buildLiveSession';
import { getPauseEvent } from './getPauseEvent';
import { SessionWriter } from './SessionWriter';
import type { LiveSession, RecorderEvent } from './types';

const RECENT_SAMPLE_COUNT = 120;
/** How early or late a packet of a 1 Hz machine can be without causing a second snapshot. */
const PACKET_JITTER_MS = 250;

type RecordingOptions = Pick<AccountContext, 'clock' | 'database'> & {
  onSnapshot: (live: LiveSession) => void;
  onEvent: (event: RecorderEvent) => void;
  /** Called when the session ends or is discarded, before that is committed. */
  onStopped: () => void;
  onClosed: (session: Session, reason: EndReason) => void;
};

/** The output of one event, with that of the events which its listeners dispatch. */
interface Batch {
  samples: Sample[];
  corrections: SampleCorrection[];
  pauseEvents: RecorderEvent[];
}

/** Runs the state machine of one session on the clock, and stores and reports its output. */
export class Recording {
  private readonly writer: SessionWriter;
  private readonly tickTimer: Timer;
  private state: RecordingState;
  private live: LiveSession;
  private recentSamples: readonly Sample[];
  private isStorageFailing = false;
  private currentBatch?: Batch;

  constructor(
    initialState: RecordingState,
    storedSamples: readonly Sample[],
    private readonly options: RecordingOptions,
  ) {
    const { clock, database } = options;
    this.state = initialState;
    this.recentSamples = storedSamples.slice(-RECENT_SAMPLE_COUNT);
    this.live = buildLiveSession(
      initialState,
      { recentSamples: this.recentSamples, isStorageFailing: false },
      { reportedMetrics: listReportedMetrics(storedSamples) },
    );
    this.tickTimer = new Timer(clock);
    this.writer = new SessionWriter({
      clock,
      database,
      onCommitted: (session) => this.handleCommit(session),
      onFailed: () => this.setStorageFailing(true),
    });
    this.enqueueWrite([], []);
    this.scheduleTick();
  }

  getLiveSession(): LiveSession {
    return this.live;
  }

  dispatchEvent(event: SessionEvent): void {
    if (this.currentBatch !== undefined) {
      // The caller is a `sampleRecorded` listener, so its event applies at the time of that sample.
      this.applyEvent(event, this.state.clockTimeMs, this.currentBatch);
      return;
    }
    const previousState = this.state;
    const clockTimeMs = this.options.clock.getTimeMs();
    const batch: Batch = { samples: [], corrections: [], pauseEvents: [] };
    this.currentBatch = batch;
    try {
      // One deadline at a time, so that listeners have the same effect when timers were suspended.
      while (this.getDeadlineMs() <= clockTimeMs) {
        this.applyEvent({ type: 'tick' }, this.getDeadlineMs(), batch);
      }
      this.applyEvent(event, clockTimeMs, batch);
    } finally {
      this.currentBatch = undefined;
      this.finishBatch(batch, event, previousState);
    }
  }

  /** Resolves to the session when all of it is committed, and rejects when a write fails. */
  async flushWrites(): Promise<Session> {
    await this.writer.flushWrites();
    return getSession(this.state);
  }

  dispose(): Promise<void> {
    this.tickTimer.clearTimeout();
    return this.writer.dispose();
  }

  private getDeadlineMs(): number {
    return this.state.clockTimeMs + getDeadlineDelayMs(this.state);
  }

  private applyEvent(event: SessionEvent, clockTimeMs: number, batch: Batch): void {
    const { state, samples, corrections } = applySessionEvent(this.state, event, clockTimeMs);
    const pauseEvent = getPauseEvent(this.state.phase, state.phase);
    this.state = state;
    batch.samples.push(...samples);
    batch.corrections.push(...corrections);
    if (pauseEvent !== undefined) batch.pauseEvents.push(pauseEvent);
    for (const sample of samples) this.options.onEvent({ type: 'sampleRecorded', sample });
  }

  private finishBatch(batch: Batch, event: SessionEvent, previousState: RecordingState): void {
    const { state } = this;
    const { samples, corrections } = batch;
    const haveSamplesChanged = samples.length > 0 || corrections.length > 0;
    const hasSessionChanged =
      haveSamplesChanged ||
      state.phase.name !== previousState.phase.name ||
      state.details !== previousState.details;

    if (haveSamplesChanged) {
      this.recentSamples = [...this.recentSamples, ...samples].slice(-RECENT_SAMPLE_COUNT);
    }
    if (corrections.length > 0) {
      this.recentSamples = this.recentSamples.map((sample) => correctSample(sample, corrections));
    }
    if (hasSessionChanged) this.enqueueWrite(samples, corrections);
    this.scheduleTick();

    // A packet that arrives just before a sample is due shares the snapshot of that sample.
    const isEarlyPacket = event.type === 'reading' && getDeadlineDelayMs(state) <= PACKET_JITTER_MS;
    if (hasSessionChanged || !isEarlyPacket) this.publishSnapshot();
    for (const pauseEvent of batch.pauseEvents) this.options.onEvent(pauseEvent);
    if (getEndReason(state) && !getEndReason(previousState)) this.options.onStopped();
  }

  /** The session's row is created with its first sample, so a recovery never finds an empty one. */
  private enqueueWrite(samples: Sample[], corrections: SampleCorrection[]): void {
    const session = getSession(this.state);
    if (session.durationS === 0 && session.state !== 'discarded') return;
    this.writer.enqueueWrite({ session, samples, corrections });
  }

  private scheduleTick(): void {
    this.tickTimer.clearTimeout();
    if (getEndReason(this.state) !== undefined) return;
    this.tickTimer.setTimeout(
      () => this.dispatchEvent({ type: 'tick' }),
      getTickDelayMs(this.state),
    );
  }

  private publishSnapshot(): void {
    const { state, recentSamples, isStorageFailing } = this;
    const live = buildLiveSession(state, { recentSamples, isStorageFailing }, this.live);
    if (shallow(live, this.live)) return;
    this.live = live;
    this.options.onSnapshot(live);
  }

  private handleCommit(session: Session): void {
    const endReason = getEndReason(this.state);
    if (endReason === undefined) this.setStorageFailing(false);
    else this.options.onClosed(session, endReason);
  }

  private setStorageFailing(isStorageFailing: boolean): void {
    if (isStorageFailing === this.isStorageFailing) return;
    this.isStorageFailing = isStorageFailing;
    this.publishSnapshot();
  }
}

/** Packets advance the session. The timer fires when one is overdue or a deadline is imminent. */
function getTickDelayMs(state: RecordingState): number {
  const deadlineDelayMs = getDeadlineDelayMs(state);
  if (deadlineDelayMs <= PACKET_JITTER_MS) return deadlineDelayMs;
  const packetAgeMs = state.timeMs - (state.lastPacketAtMs ?? -Infinity);
  const packetTimeoutMs = SAMPLE_INTERVAL_MS + PACKET_JITTER_MS - packetAgeMs;
  return Math.max(packetTimeoutMs, Math.min(deadlineDelayMs, SAMPLE_INTERVAL_MS));
}
