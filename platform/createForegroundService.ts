import type BackgroundActions from 'react-native-background-actions';

import type { ForegroundService, NotificationText } from '../services/background/types';
import { awaitWithTimeout, type Clock } from '../utils/clock';

export type BackgroundActionsLibrary = Pick<
  typeof BackgroundActions,
  'start' | 'updateNotification' | 'stop'
>;

const START_TIMEOUT_MS = 10_000;

/** For Android only. plugins/withForegroundService.ts declares the service in the manifest. */
export function createForegroundService(
  library: BackgroundActionsLibrary,
  clock: Clock,
): ForegroundService {
  /** `start` resolves before the service runs, so only the call of the task confirms the start. */
  function startTask({ title, body }: NotificationText): Promise<void> {
    return new Promise((resolve, reject) => {
      function runTask(): Promise<void> {
        resolve();
        // The library stops whichever service is current when a task resolves, so this never does.
        return new Promise(() => undefined);
      }
      library
        .start(runTask, {
          taskName: 'workout',
          taskTitle: title,
          taskDesc: body,
          // The expo-notifications config plugin generates this drawable.
          taskIcon: { name: 'notification_icon', type: 'drawable' },
          linkingURI: 'stillmile://live',
          foregroundServiceType: ['connectedDevice'],
        })
        .catch(reject);
    });
  }

  return {
    async startService(text) {
      try {
        await awaitWithTimeout(clock, startTask(text), START_TIMEOUT_MS);
      } catch (error) {
        // A service that starts after the timeout would otherwise never be stopped.
        await library.stop();
        throw error;
      }
    },
    updateNotification: ({ title, body }) =>
      library.updateNotification({ taskTitle: title, taskDesc: body }),
    stopService: () => library.stop(),
  };
}
