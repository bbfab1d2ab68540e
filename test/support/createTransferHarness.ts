import { createStore } from 'zustand/vanilla';

import type { MachineKind } from '../../domain/machine';
import type { Preferences } from '../../domain/preferences';
import { createTransferServices } from '../../services/transfer/createTransferServices';
import { createTestContext, type TestContextOptions } from './createTestContext';
import { FakeFileExchange, type SelectedFile } from './FakeFileExchange';
import { openSqliteConnection } from './openSqliteConnection';

/** The transfer services on real SQLite, with their files under `directory`. It uses no Jest API. */
export async function createTransferHarness(directory: string, options?: TestContextOptions) {
  const accountContext = await createTestContext(options);
  const fileExchange = new FakeFileExchange(directory);
  let preferenceOverrides: Partial<Preferences> = {};
  const context = {
    ...accountContext,
    fileExchange,
    openDatabase: async () => openSqliteConnection(),
    recorder: { store: createStore<{ live?: object }>(() => ({})) },
    getPreferenceOverrides: () => preferenceOverrides,
    updatePreferences(changes: Partial<Preferences>) {
      preferenceOverrides = { ...preferenceOverrides, ...changes };
      return accountContext.updatePreferences(changes);
    },
  };
  const services = createTransferServices(context);
  const { activityImporter, backupExporter, backupRestorer } = services;

  /** Answers each machine kind question with `machineKind`, and resolves to the results. */
  async function importFiles(files: SelectedFile[], machineKind?: MachineKind) {
    fileExchange.selectedFiles = files;
    const unsubscribe = activityImporter.store.subscribe((state) => {
      if (state.phase === 'importing' && state.question)
        activityImporter.answerQuestion({ machineKind, appliesToRemaining: false });
    });
    await activityImporter.importFiles().finally(unsubscribe);
    const state = activityImporter.store.getState();
    return state.phase === 'finished' ? state.results : [];
  }

  async function createBackup() {
    await backupExporter.shareBackup();
    return fileExchange.sharedDatabases.at(-1)!;
  }

  async function previewBackup(file: SelectedFile) {
    fileExchange.selectedFiles = [file];
    await backupRestorer.previewBackup();
    return backupRestorer.store.getState();
  }

  async function restoreBackup(file: SelectedFile) {
    await previewBackup(file);
    await backupRestorer.confirmRestore();
    return backupRestorer.store.getState();
  }

  return { ...context, ...services, importFiles, createBackup, previewBackup, restoreBackup };
}

export type TransferHarness = Awaited<ReturnType<typeof createTransferHarness>>;
