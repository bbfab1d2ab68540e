export interface NotificationText {
  title: string;
  body: string;
}

/** Keeps the process, its timers and the CPU running on Android while the screen is locked. */
export interface ForegroundService {
  /**
   * Resolves once the service runs. It needs the Bluetooth permission and a visible app. `text`
   * also becomes the name and description of the notification channel.
   */
  startService(text: NotificationText): Promise<void>;
  updateNotification(text: NotificationText): Promise<void>;
  stopService(): Promise<void>;
}

export interface Notifications {
  /** Shows the system prompt if it is still allowed, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the previous alert. Android lists `channelName` in the app's notification settings. */
  showAlert(text: NotificationText, channelName: string): Promise<void>;
  dismissAlert(): Promise<void>;
}

/** Prevents the display from turning off while the app is visible. */
export interface ScreenWakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
