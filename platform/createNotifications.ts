import type * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '../services/background/types';
import { TaskQueue } from '../utils/TaskQueue';

export interface NotificationsLibrary extends Pick<
  typeof ExpoNotifications,
  'scheduleNotificationAsync' | 'dismissNotificationAsync'
> {
  AndroidImportance: { HIGH: number };
  requestPermissionsAsync(): Promise<{ granted: boolean }>;
  setNotificationChannelAsync(
    channelId: string,
    channel: { name: string; importance: number },
  ): Promise<unknown>;
}

const CHANNEL_ID = 'workout-alerts';
const ALERT_ID = 'workout-alert';

export function createNotifications(library: NotificationsLibrary): Notifications {
  // Showing takes two native calls, and a dismissal must not run between them.
  const queue = new TaskQueue();
  return {
    async requestPermission() {
      const { granted } = await library.requestPermissionsAsync();
      return granted;
    },
    showAlert: (text, channelName) =>
      queue.runTask(async () => {
        // Setting an existing channel updates its name and keeps the user's settings.
        await library.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: library.AndroidImportance.HIGH,
        });
        await library.scheduleNotificationAsync({
          identifier: ALERT_ID,
          content: { ...text, sound: true },
          // A trigger with only a channel fires at once, on iOS too.
          trigger: { channelId: CHANNEL_ID },
        });
      }),
    dismissAlert: () => queue.runTask(() => library.dismissNotificationAsync(ALERT_ID)),
  };
}
