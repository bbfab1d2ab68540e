import type { BackgroundTaskOptions } from 'react-native-background-actions';

import type { BackgroundActionsLibrary } from '../../platform/createForegroundService';

/** Stands in for react-native-background-actions on Android. */
export class FakeBackgroundActions implements BackgroundActionsLibrary {
  /** The options and current notification text of the running service. */
  runningService?: BackgroundTaskOptions;
  /** `refused` is a start from the background. `deferred` waits for `launchService`. */
  startBehavior: 'immediate' | 'deferred' | 'refused' = 'immediate';
  private pendingStart?: { task: () => Promise<void>; options: BackgroundTaskOptions };

  async start(task: () => Promise<void>, options: BackgroundTaskOptions): Promise<void> {
    if (this.startBehavior === 'refused') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    this.pendingStart = { task, options };
    if (this.startBehavior === 'immediate') this.launchService();
  }

  launchService(): void {
    if (!this.pendingStart) return;
    const { task, options } = this.pendingStart;
    this.pendingStart = undefined;
    this.runningService = options;
    void task().then(() => this.stop());
  }

  async updateNotification(changes: Partial<BackgroundTaskOptions>): Promise<void> {
    if (!this.runningService) throw new Error('the service is not running');
    this.runningService = { ...this.runningService, ...changes };
  }

  async stop(): Promise<void> {
    this.pendingStart = undefined;
    this.runningService = undefined;
  }
}
