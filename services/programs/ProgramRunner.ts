import { createStore } from 'zustand/vanilla';

import { getSettingRanges } from '../../domain/control/availability';
import { MACHINE_SETTINGS } from '../../domain/control/settings';
import {
  type ResolvedTargets,
  resolveTargets,
  type TargetContext,
} from '../../domain/programs/targets';
import { buildTimeline, findTimelineEntry, type Timeline } from '../../domain/programs/timeline';
import type { Program } from '../../domain/programs/types';
import type { Session } from '../../domain/session/types';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import type { RecorderEvent, SessionRecorder } from '../session/types';
import { ProgramTargetSender, type ProgramTargetSenderOptions } from './ProgramTargetSender';
import type { ProgramEvent, ProgramRun } from './types';

/** Ends constant-power mode, so that the machine does not hold the last segment's power. */
const TARGETS_AFTER_PROGRAM: ResolvedTargets = { effort: 'easy' };

export interface ProgramRunnerOptions
  extends Pick<AccountContext, 'getProfile'>, ProgramTargetSenderOptions {
  connectionManager: Pick<ConnectionManager, 'store'>;
  recorder: Pick<SessionRecorder, 'store' | 'events' | 'setAutoPauseSuspended'>;
  programLibrary: { getProgram(programId: string): Promise<Program | undefined> };
}

interface LoadedProgram {
  program: Program;
  timeline: Timeline;
  sender: ProgramTargetSender;
}

/**
 * Runs the program of the open session. Its position is the session's active time, so it needs no
 * timer and no stored state, and goes on with the screen locked and in a continued session.
 */
export class ProgramRunner {
  readonly store = createStore<{ run?: ProgramRun }>(() => ({}));
  readonly events = new Emitter<ProgramEvent>();
  private loadedProgram?: LoadedProgram;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: ProgramRunnerOptions) {
    const { recorder, machineController, zoneHold } = options;
    this.subscriptions = [
      recorder.events.subscribe((event) => this.handleRecorderEvent(event)),
      // One snapshot follows a batch of late samples, so no target of a past segment is sent.
      recorder.store.subscribe(() => this.updateRun()),
      zoneHold.store.subscribe(() => this.updateRun()),
      machineController.store.subscribe((state, previousState) => {
        if (state.isProgramSpeedEnabled !== previousState.isProgramSpeedEnabled) this.updateRun();
      }),
      machineController.manualChanges.subscribe(({ setting }) => {
        this.loadedProgram?.sender.overrideSetting(setting);
        this.updateRun();
      }),
    ];
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private handleRecorderEvent(event: RecorderEvent): void {
    if (event.type === 'opened') void this.loadProgram(event.session);
    if (event.type === 'sampleRecorded') this.updateAutoPause(event.sample.t + 1);
    if (event.type === 'closed') {
      this.loadedProgram = undefined;
      this.store.setState({ run: undefined });
    }
  }

  /** A session whose program was deleted or cannot be read goes on without it. */
  private async loadProgram({ id: sessionId, programId }: Session): Promise<void> {
    const { programLibrary, recorder } = this.options;
    if (programId === undefined) return;
    const program = await programLibrary.getProgram(programId).catch(() => undefined);
    const session = recorder.store.getState().live?.session;
    if (program === undefined || session?.id !== sessionId) return;

    const sender = new ProgramTargetSender(this.options);
    this.loadedProgram = { program, timeline: buildTimeline(program), sender };
    this.updateAutoPause(session.durationS);
    this.updateRun();
  }

  private updateAutoPause(elapsedS: number): void {
    if (this.loadedProgram === undefined) return;
    const entry = findTimelineEntry(this.loadedProgram.timeline, elapsedS);
    this.options.recorder.setAutoPauseSuspended(entry?.segment.role === 'rest');
  }

  private updateRun(): void {
    const session = this.options.recorder.store.getState().live?.session;
    if (this.loadedProgram === undefined || session === undefined) return;
    const { program, timeline, sender } = this.loadedProgram;
    const context = this.getTargetContext();
    const elapsedS = session.durationS;
    const { current, next } = resolvePosition(timeline, elapsedS, context);
    const hasSegmentChanged = current?.index !== this.store.getState().run?.current?.index;

    if (hasSegmentChanged) sender.startSegment();
    if (session.state !== 'active') sender.invalidateRequests();
    const targets = current?.targets ?? TARGETS_AFTER_PROGRAM;
    const values = sender.selectAutomaticTargets(targets, context.ranges);
    sender.requestTargets(values);

    const automaticSettings = MACHINE_SETTINGS.filter((setting) => values[setting] !== undefined);
    const overriddenSettings = sender.listOverriddenSettings();
    this.store.setState({
      run: { program, timeline, elapsedS, current, next, automaticSettings, overriddenSettings },
    });
    if (!hasSegmentChanged) return;
    this.events.emit(current ? { type: 'segmentStarted', current, next } : { type: 'finished' });
  }

  private getTargetContext(): TargetContext {
    const { machine } = this.options.connectionManager.store.getState();
    return {
      ranges: machine ? getSettingRanges(machine) : {},
      thresholdPowerW: this.options.getProfile().thresholdPowerW,
    };
  }
}

function resolvePosition(
  timeline: Timeline,
  elapsedS: number,
  context: TargetContext,
): Pick<ProgramRun, 'current' | 'next'> {
  const entry = findTimelineEntry(timeline, elapsedS);
  if (entry === undefined) return {};
  const { index, segment, startS, endS } = entry;
  const targets = resolveTargets(segment, elapsedS - startS, context);
  const nextSegment = timeline[index + 1]?.segment;
  return {
    current: { index, segment, targets, remainingS: endS - elapsedS },
    next: nextSegment && {
      index: index + 1,
      segment: nextSegment,
      targets: resolveTargets(nextSegment, 0, context),
    },
  };
}
