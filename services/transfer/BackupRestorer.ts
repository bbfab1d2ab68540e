import { createStore } from 'zustand/vanilla';

import { mergeBackup, previewMerge } from '../../database/backup/mergeBackup';
import { prepareBackup } from '../../database/backup/prepareBackup';
import { planPreferenceRestore, type RestorePreview } from '../../domain/backup';
import { FILE_LIMITS, validateFileSize } from '../../domain/fileLimits';
import { roundToDigits } from '../../utils/numbers';
import type { PickedFile } from '../files';
import { convertErrorToFailure, type FileFailure } from './FileFailure';
import { assertNoLiveSession, type TransferContext } from './TransferContext';

export type RestoreState =
  | { phase: 'idle' }
  | { phase: 'validating' }
  | { phase: 'previewing'; preview: RestorePreview; file: PickedFile; filePath: string }
  | { phase: 'merging'; fraction: number }
  | { phase: 'finished'; arePreferencesSaved: boolean }
  | { phase: 'failed'; failure: FileFailure };

export class BackupRestorer {
  readonly store = createStore<RestoreState>(() => ({ phase: 'idle' }));
  private isCancelled = false;

  constructor(
    private readonly options: Omit<TransferContext, 'clock' | 'createId' | 'getProfile'>,
  ) {}

  /** Lets the user pick a file, and ends in `previewing` or `failed`. It changes no local data. */
  async previewBackup(): Promise<void> {
    assertNoLiveSession(this.options);
    const { database, fileExchange, openDatabase, preferences, getPreferenceOverrides } =
      this.options;
    const [file] = await fileExchange.pickFiles({ allowsMultiple: false });
    if (file === undefined) return;

    this.isCancelled = false;
    this.setState({ phase: 'validating' });
    try {
      validateFileSize(file.sizeBytes, FILE_LIMITS.backupSizeMb);
      const { filePath, createdAtMs, preferenceOverrides } = await prepareBackup(file, () =>
        openDatabase(':memory:'),
      );
      const preview = {
        createdAtMs,
        ...(await previewMerge(database, filePath)),
        ...planPreferenceRestore(
          preferenceOverrides,
          getPreferenceOverrides(),
          preferences.getState(),
        ),
      };
      this.assertNotCancelled();
      this.setState({ phase: 'previewing', preview, file, filePath });
    } catch (error) {
      await file.deleteCopy();
      this.publishFailure(error);
    }
  }

  /** Merges the previewed backup, and ends in `finished` or `failed`. */
  async confirmRestore(): Promise<void> {
    assertNoLiveSession(this.options);
    const { database, sessionChanges, updatePreferences } = this.options;
    const state = this.store.getState();
    if (state.phase !== 'previewing') return;

    this.setState({ phase: 'merging', fraction: 0 });
    try {
      await mergeBackup(database, state.filePath, (fraction) => {
        this.assertNotCancelled();
        this.publishProgress(fraction);
      });
    } catch (error) {
      this.publishFailure(error);
      return;
    } finally {
      await state.file.deleteCopy();
    }
    // Before the event, so that a Health Connect type that the backup turns off is not synced.
    const arePreferencesSaved = await updatePreferences(state.preview.preferenceChanges).then(
      () => true,
      () => false,
    );
    sessionChanges.emit({ type: 'reloaded' });
    this.setState({ phase: 'finished', arePreferencesSaved });
  }

  /** Cancels the restore or dismisses its result. A merge in progress rolls back. */
  async closeRestore(): Promise<void> {
    const state = this.store.getState();
    this.isCancelled = true;
    if (state.phase === 'validating' || state.phase === 'merging') return;
    this.setState({ phase: 'idle' });
    if (state.phase === 'previewing') await state.file.deleteCopy();
  }

  /** One render per percent, whatever the session count. */
  private publishProgress(exactFraction: number): void {
    const state = this.store.getState();
    const fraction = roundToDigits(exactFraction, 2);
    if (state.phase === 'merging' && state.fraction !== fraction)
      this.setState({ phase: 'merging', fraction });
  }

  private publishFailure(error: unknown): void {
    this.setState(
      this.isCancelled
        ? { phase: 'idle' }
        : { phase: 'failed', failure: convertErrorToFailure(error) },
    );
  }

  private assertNotCancelled(): void {
    if (this.isCancelled) throw new Error('restore was cancelled');
  }

  private setState(state: RestoreState): void {
    this.store.setState(state, true);
  }
}
