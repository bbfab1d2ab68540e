import type {
  NotificationChannelInput,
  NotificationContentInput,
  NotificationRequestInput,
} from 'expo-notifications';

import type { NotificationsLibrary } from '../../platform/createNotifications';

type VisibleNotification = NotificationContentInput & { channel?: NotificationChannelInput };

/** Stands in for expo-notifications, for notifications that fire at once. */
export class FakeNotifications implements NotificationsLibrary {
  readonly AndroidImportance = { HIGH: 6 };
  isPermissionGranted = true;
  permissionRequestCount = 0;
  private readonly channels = new Map<string | undefined, NotificationChannelInput>();
  private readonly visibleNotifications = new Map<string, VisibleNotification>();

  listVisibleNotifications(): VisibleNotification[] {
    return [...this.visibleNotifications.values()];
  }

  async requestPermissionsAsync(): Promise<{ granted: boolean }> {
    this.permissionRequestCount++;
    return { granted: this.isPermissionGranted };
  }

  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput): Promise<null> {
    this.channels.set(id, channel);
    return null;
  }

  async scheduleNotificationAsync(request: NotificationRequestInput): Promise<string> {
    const { identifier = String(this.visibleNotifications.size), content, trigger } = request;
    const channel = this.channels.get(trigger?.channelId);
    if (this.isPermissionGranted)
      this.visibleNotifications.set(identifier, { ...content, channel });
    return identifier;
  }

  async dismissNotificationAsync(identifier: string): Promise<void> {
    this.visibleNotifications.delete(identifier);
  }
}
