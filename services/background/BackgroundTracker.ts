import type { Session } from '../../domain/session/types';
import type { Unsubscribe } from '../../utils/Emitter';
import { formatDuration } from '../../utils/Formatter';
import { TaskQueue } from '../../utils/TaskQueue';
import type { AccountContext } from '../AccountContext';
import type { BluetoothAccess } from '../devices/BluetoothAccess';
import { SessionAlerts, type SessionAlertsOptions } from './SessionAlerts';
import type { ForegroundService, NotificationText, ScreenWakeLock } from './types';

type BackgroundTrackerOptions = SessionAlertsOptions &
  Pick<AccountContext, 'getFormatter'> & {
    bluetoothAccess: Pick<BluetoothAccess, 'hasPermission'>;
    /** Absent on iOS, where each Bluetooth packet wakes the app. */
    foregroundService?: ForegroundService;
    screenWakeLock: ScreenWakeLock;
  };

/** Holds the foreground service and the screen wake lock for exactly as long as a session is open. */
export class BackgroundTracker {
  private readonly alerts: SessionAlerts;
  private readonly subscriptions: Unsubscribe[];
  private readonly nativeCalls = new TaskQueue();
  private openSession?: Session;
  /** The text of the service's notification. Absent while the service is not running. */
  private serviceText?: NotificationText;

  constructor(private readonly options: BackgroundTrackerOptions) {
    this.alerts = new SessionAlerts(options);
    this.subscriptions = [
      options.recorder.store.subscribe(({ live }) => this.handleSession(live?.session)),
      // Android refuses to start the service in the background, and a new activity has no lock.
      options.appState.subscribe(({ isForeground }) => {
        if (isForeground && this.openSession) void this.syncNativeState();
      }),
    ];
  }

  async dispose(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.alerts.dispose();
    this.openSession = undefined;
    await this.syncNativeState();
  }

  private handleSession(session: Session | undefined): void {
    const isSameSession = session?.id === this.openSession?.id;
    this.openSession = session;
    if (isSameSession) this.updateNotification();
    else void this.syncNativeState();
  }

  /** A failure does not affect recording, and the next return to the foreground retries. */
  private async syncNativeState(): Promise<void> {
    await Promise.allSettled([
      this.nativeCalls.runTask(() => this.syncScreenWakeLock()),
      this.nativeCalls.runTask(() => this.syncForegroundService()),
    ]);
  }

  private syncScreenWakeLock(): Promise<void> {
    const { screenWakeLock } = this.options;
    return this.openSession ? screenWakeLock.acquireLock() : screenWakeLock.releaseLock();
  }

  private async syncForegroundService(): Promise<void> {
    const { foregroundService, bluetoothAccess, translate } = this.options;
    if (!foregroundService) return;

    if (this.openSession && !this.serviceText) {
      // From Android 14, starting a connectedDevice service without this permission is a crash.
      if (!(await bluetoothAccess.hasPermission())) return;
      const title = translate('background.recording');
      const initialText = { title, body: translate('background.description') };
      await foregroundService.startService(initialText);
      this.serviceText = initialText;
      this.updateNotification();
    } else if (!this.openSession && this.serviceText) {
      this.serviceText = undefined;
      await foregroundService.stopService();
    }
  }

  private updateNotification(): void {
    if (!this.openSession || !this.serviceText) return;
    const text = this.describeSession(this.openSession);
    if (text.title === this.serviceText.title && text.body === this.serviceText.body) return;
    this.serviceText = text;
    // The next second's update replaces one that failed.
    this.options.foregroundService?.updateNotification(text).catch(() => undefined);
  }

  private describeSession({ state, durationS, distanceM, machineKind }: Session): NotificationText {
    const { translate, getFormatter } = this.options;
    const status = state === 'paused' || state === 'reconnecting' ? state : 'recording';
    const title = translate(`background.${status}`);
    const duration = formatDuration(durationS);
    // Climbers and power-only sensors never have a distance.
    if (distanceM === 0) return { title, body: duration };
    const distance = getFormatter().formatDistance(distanceM, machineKind).text;
    return { title, body: translate('background.progress', { duration, distance }) };
  }
}
