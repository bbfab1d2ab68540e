import type * as ExpoBackgroundTask from 'expo-background-task';
import type * as ExpoTaskManager from 'expo-task-manager';

const TASK_NAME = 'sync-pending-data';
/** The shortest interval that Android's WorkManager allows. */
const MIN_INTERVAL_MIN = 15;

export interface BackgroundTaskLibraries {
  TaskManager: Pick<typeof ExpoTaskManager, 'defineTask'>;
  BackgroundTask: Pick<typeof ExpoBackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
}

/** Call it at module scope: a headless start loads the bundle and mounts no component. */
export function registerBackgroundSync(
  { TaskManager, BackgroundTask }: BackgroundTaskLibraries,
  syncData: () => Promise<void>,
): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, () =>
    syncData().then(
      () => Success,
      () => Failed,
    ),
  );
  // Without the task, the queues are still retried at launch and on return to the foreground.
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN }).catch(
    () => undefined,
  );
}
