import { createStore } from 'zustand/vanilla';

import { insertSamples } from '../../database/sampleRepository';
import { findOverlappingSession, upsertSession } from '../../database/sessionRepository';
import { getExclusiveInterval } from '../../domain/activity/overlap';
import { buildTimeline } from '../../domain/activity/timeline';
import type { Activity, Timeline } from '../../domain/activity/types';
import { validateActivity } from '../../domain/activity/validateActivity';
import type { MachineKind } from '../../domain/machine';
import type { Session } from '../../domain/session/types';
import type { PickedFile } from '../files';
import { buildImportedSession } from './buildImportedSession';
import { createProgressReporter } from './createProgressReporter';
import { convertErrorToFailure, type FileFailure } from './FileFailure';
import { readActivityFile } from './readActivityFile';
import { assertNoLiveSession, type TransferContext } from './TransferContext';

/** Parsing takes about this share of a file's time. The rest is resampling and storing. */
const PARSE_FRACTION = 0.7;

type ImportOutcome =
  | { status: 'imported'; session: Session }
  | { status: 'overlapping'; storedSession: Session }
  /** The user named no machine kind. */
  | { status: 'skipped' }
  | { status: 'failed'; failure: FileFailure };

/** A file with several activities has one result for each. */
export type ImportResult = ImportOutcome & { fileName: string };

interface ActivityOrigin {
  fileName: string;
  hasMoreActivities: boolean;
}

export interface MachineKindQuestion extends ActivityOrigin {
  startedAtMs: number;
  durationS: number;
}

export interface MachineKindAnswer {
  /** Absent to skip the activity. */
  machineKind?: MachineKind;
  appliesToRemaining: boolean;
}

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'importing'; fileName: string; fraction: number; question?: MachineKindQuestion }
  | { phase: 'finished'; results: ImportResult[]; isCancelled: boolean };

export class ActivityImporter {
  readonly store = createStore<ImportState>(() => ({ phase: 'idle' }));
  private isCancelled = false;
  private lastAnswer?: MachineKindAnswer;
  private resolveQuestion?: (answer: MachineKindAnswer) => void;

  constructor(
    private readonly options: Pick<
      TransferContext,
      | 'clock'
      | 'createId'
      | 'database'
      | 'fileExchange'
      | 'getProfile'
      | 'recorder'
      | 'sessionChanges'
    >,
  ) {}

  /** Lets the user pick files, and ends in `finished`. Each activity is stored whole or not at all. */
  async importFiles(): Promise<void> {
    assertNoLiveSession(this.options);
    const files = await this.options.fileExchange.pickFiles({ allowsMultiple: true });
    if (files.length === 0) return;

    this.isCancelled = false;
    this.lastAnswer = undefined;
    const results: ImportResult[] = [];
    for (const [fileIndex, file] of files.entries()) {
      const fileResults = await this.importFile(file, fileIndex, files.length).catch(
        (error: unknown) =>
          this.isCancelled ? [] : [{ fileName: file.name, ...convertErrorToOutcome(error) }],
      );
      results.push(...fileResults);
      await file.deleteCopy();
    }
    this.store.setState({ phase: 'finished', results, isCancelled: this.isCancelled }, true);
  }

  answerQuestion(answer: MachineKindAnswer): void {
    this.resolveQuestion?.(answer);
  }

  /** Stops a running import before it stores its next activity, or dismisses the results. */
  closeImport(): void {
    this.isCancelled = true;
    this.answerQuestion({ appliesToRemaining: false });
    if (this.store.getState().phase === 'finished') this.store.setState({ phase: 'idle' }, true);
  }

  private async importFile(
    file: PickedFile,
    fileIndex: number,
    fileCount: number,
  ): Promise<ImportResult[]> {
    const fileName = file.name;
    const publishProgress = (fileFraction: number): void =>
      this.store.setState(
        { phase: 'importing', fileName, fraction: (fileIndex + fileFraction) / fileCount },
        true,
      );
    const reportProgress = createProgressReporter(this.options.clock, publishProgress);
    publishProgress(0);

    this.assertNotCancelled();
    const activities = await readActivityFile(file, (fraction) => {
      this.assertNotCancelled();
      return reportProgress(fraction * PARSE_FRACTION);
    });
    const results: ImportResult[] = [];
    for (const [index, activity] of activities.entries()) {
      await reportProgress(PARSE_FRACTION + ((1 - PARSE_FRACTION) * index) / activities.length);
      if (this.isCancelled) break;
      const hasMoreActivities = index < activities.length - 1 || fileIndex < fileCount - 1;
      const outcome = await this.importActivity(activity, { fileName, hasMoreActivities }).catch(
        convertErrorToOutcome,
      );
      results.push({ fileName, ...outcome });
    }
    return results;
  }

  private async importActivity(activity: Activity, origin: ActivityOrigin): Promise<ImportOutcome> {
    const { clock, createId, database, getProfile, sessionChanges } = this.options;
    const timeline = buildTimeline(activity);
    validateActivity(activity, timeline, clock.getTimeMs());
    const { startTimeMs, endTimeMs } = getExclusiveInterval(timeline);
    const storedSession = await findOverlappingSession(database, startTimeMs, endTimeMs);
    if (storedSession) return { status: 'overlapping', storedSession };
    const machineKind = activity.machineKind ?? (await this.askMachineKind(timeline, origin));
    if (machineKind === undefined) return { status: 'skipped' };

    const { session, samples } = buildImportedSession(activity, timeline, {
      id: createId(),
      machineKind,
      profile: getProfile(),
    });
    await database.runTransaction(async (executor) => {
      await upsertSession(executor, session);
      await insertSamples(executor, session.id, samples);
    });
    sessionChanges.emit({ type: 'saved', session });
    return { status: 'imported', session };
  }

  private async askMachineKind(
    { startedAtMs, activeSeconds }: Timeline,
    origin: ActivityOrigin,
  ): Promise<MachineKind | undefined> {
    if (!this.lastAnswer?.appliesToRemaining) {
      this.lastAnswer = await new Promise<MachineKindAnswer>((resolve) => {
        this.resolveQuestion = resolve;
        this.store.setState({
          question: { ...origin, startedAtMs, durationS: activeSeconds.length },
        });
      });
      this.store.setState({ question: undefined });
    }
    return this.lastAnswer.machineKind;
  }

  private assertNotCancelled(): void {
    if (this.isCancelled) throw new Error('import was cancelled');
  }
}

function convertErrorToOutcome(error: unknown): ImportOutcome {
  return { status: 'failed', failure: convertErrorToFailure(error) };
}
