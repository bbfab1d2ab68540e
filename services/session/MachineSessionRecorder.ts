import { createStore } from 'zustand/vanilla';

import { listSamples } from '../../database/sampleRepository';
import { applyLinkLoss } from '../../domain/session/phases';
import {
  createRecordingState,
  getStartFields,
  type RecordingState,
  type SessionDetails,
} from '../../domain/session/recordingState';
import { restoreRecordingState } from '../../domain/session/restoreRecordingState';
import type {
  EndReason,
  PauseReason,
  Sample,
  Session,
  TrackingMode,
} from '../../domain/session/types';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import { Recording } from './Recording';
import { SessionRecovery } from './SessionRecovery';
import { subscribeToConnection } from './subscribeToConnection';
import type {
  RecorderEvent,
  RecorderSnapshot,
  SessionRecorder,
  StartSessionOptions,
} from './types';

type MachineSessionRecorderOptions = Pick<
  AccountContext,
  | 'appState'
  | 'clock'
  | 'createId'
  | 'database'
  | 'getProfile'
  | 'sessionChanges'
  | 'refreshLocalQueries'
> & { connectionManager: ConnectionManager };

/** Opens, closes and recovers sessions. A `Recording` runs the one that is open. */
export class MachineSessionRecorder implements SessionRecorder {
  readonly store = createStore<RecorderSnapshot>(() => ({}));
  readonly events = new Emitter<RecorderEvent>();
  private readonly recovery: SessionRecovery;
  private readonly unsubscribeFromChanges: Unsubscribe;
  private unsubscribeFromConnection?: Unsubscribe;
  private recording?: Recording;
  private pendingDisconnect?: Promise<void>;

  constructor(private readonly options: MachineSessionRecorderOptions) {
    this.recovery = new SessionRecovery({
      ...options,
      getLiveSessionId: () => this.store.getState().live?.session.id,
      onInterrupted: () => this.events.emit({ type: 'interrupted' }),
      onNotice: (notice) => this.store.setState({ notice }),
    });
    this.unsubscribeFromChanges = options.sessionChanges.subscribe((change) => {
      const noticeSessionId = this.store.getState().notice?.session.id;
      const isDeleted = change.type === 'deleted' && change.session.id === noticeSessionId;
      if (isDeleted || change.type === 'reloaded') this.dismissNotice();
    });
  }

  /** Does nothing while a session is open. */
  startSession({ mode, programId }: StartSessionOptions): void {
    if (this.recording !== undefined) return;
    const { clock, connectionManager, createId, getProfile } = this.options;
    const { machine } = connectionManager.store.getState();
    if (machine === undefined) throw new Error('startSession requires a connected machine');

    const { device, machineKind } = machine;
    const timeMs = clock.getTimeMs();
    const details: SessionDetails = {
      id: createId(),
      source: 'recorded',
      deviceId: device.id,
      deviceName: device.name,
      machineKind,
      ...getStartFields(timeMs),
      profileMaxHr: getProfile().maxHr,
      profileWeightKg: getProfile().weightKg,
      modesUsed: [mode],
      programId,
      xp: 0,
      rivalsBeaten: 0,
      hcSyncState: 'pending',
    };
    this.openRecording(device.id, createRecordingState(details, device.dataSpeedUnit, timeMs), []);
  }

  pauseSession(reason: Exclude<PauseReason, 'standstill'>): void {
    this.recording?.dispatchEvent({ type: 'pause', reason });
  }

  resumeSession(): void {
    this.recording?.dispatchEvent({ type: 'resume' });
  }

  async endSession(): Promise<Session | undefined> {
    const session = await this.stopRecording('end');
    return session?.state === 'ended' ? session : undefined;
  }

  async discardSession(): Promise<void> {
    await this.stopRecording('discard');
  }

  setMode(mode: TrackingMode): void {
    this.recording?.dispatchEvent({ type: 'setMode', mode });
  }

  setQuestResult({ xp, rivalsBeaten }: Pick<Session, 'xp' | 'rivalsBeaten'>): void {
    this.recording?.dispatchEvent({ type: 'setQuestResult', xp, rivalsBeaten });
  }

  setAutoPauseSuspended(isSuspended: boolean): void {
    this.recording?.dispatchEvent({ type: 'setAutoPauseSuspended', isSuspended });
  }

  recoverUnfinishedSession(): Promise<void> {
    return this.recovery.recoverSessions();
  }

  async continueSession(): Promise<void> {
    const { clock, connectionManager, database, refreshLocalQueries } = this.options;
    const { notice } = this.store.getState();
    if (notice === undefined || this.recording !== undefined) return;
    const { session, continueDeadlineMs } = notice;
    const device = (await connectionManager.listDevices()).find(
      ({ id }) => id === session.deviceId,
    );
    if (device === undefined || clock.getTimeMs() > (continueDeadlineMs ?? -Infinity)) {
      this.store.setState({ notice: { session, reason: notice.reason } });
      throw new Error(`session ${session.id} is past continueDeadlineMs or has no stored device`);
    }

    const { machine } = connectionManager.store.getState();
    if (machine && machine.device.id !== device.id) await connectionManager.disconnectMachine();
    const samples = await listSamples(database, session.id);
    // During the reads, another call can have opened a session or dismissed the notice.
    if (this.store.getState().notice !== notice) return;

    const state = restoreRecordingState(session, samples, device.dataSpeedUnit, clock.getTimeMs());
    const recording = this.openRecording(device.id, state, samples);
    // The reopened row leaves History. A failed write shows as `isStorageFailing`.
    await recording.flushWrites().then(refreshLocalQueries, () => undefined);
  }

  dismissNotice(): void {
    this.store.setState({ notice: undefined });
  }

  /** An open session stays unfinished in the database, and the next launch recovers it. */
  async dispose(): Promise<void> {
    const { recording } = this;
    this.recording = undefined;
    this.unsubscribeFromChanges();
    this.unsubscribeFromConnection?.();
    this.recovery.dispose();
    await recording?.dispose();
  }

  private openRecording(
    deviceId: string,
    state: RecordingState,
    storedSamples: readonly Sample[],
  ): Recording {
    const { clock, connectionManager, database } = this.options;
    const isContinued = storedSamples.length > 0;
    const isConnected = connectionManager.store.getState().machine?.status === 'connected';
    const recording = new Recording(isConnected ? state : applyLinkLoss(state), storedSamples, {
      clock,
      database,
      onSnapshot: (live) => this.store.setState({ live }),
      onEvent: (event) => this.events.emit(event),
      onStopped: () => this.releaseMachine(),
      onClosed: (session, reason) => this.closeRecording(session, reason, isContinued),
    });
    this.recording = recording;
    this.unsubscribeFromConnection = subscribeToConnection(connectionManager, deviceId, (event) =>
      recording.dispatchEvent(event),
    );
    connectionManager.keepMachineConnected(deviceId);

    const live = recording.getLiveSession();
    this.store.setState({ live, notice: undefined });
    this.events.emit({ type: 'opened', session: live.session, isContinued });
    return recording;
  }

  private async stopRecording(type: 'end' | 'discard'): Promise<Session | undefined> {
    const { recording } = this;
    if (recording === undefined) return undefined;
    recording.dispatchEvent({ type });
    const session = await recording.flushWrites();
    await this.pendingDisconnect;
    return session;
  }

  private releaseMachine(): void {
    this.unsubscribeFromConnection?.();
    // A failed disconnect must not fail the save.
    this.pendingDisconnect = this.options.connectionManager
      .disconnectMachine()
      .catch(() => undefined);
  }

  private closeRecording(session: Session, reason: EndReason, isContinued: boolean): void {
    const isSaved = session.state === 'ended';
    const notice = isSaved && reason !== 'user' ? { session, reason } : undefined;
    this.recording = undefined;
    this.store.setState({ live: undefined, notice });
    if (isSaved || isContinued) {
      this.options.sessionChanges.emit({ type: isSaved ? 'saved' : 'deleted', session });
    }
    this.events.emit({ type: 'closed', session, reason });
  }
}
