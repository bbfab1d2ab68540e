import { FakeBackgroundActions } from '../../../dev/fakes/FakeBackgroundActions';
import { FakeBluetoothAccess } from '../../../dev/fakes/FakeBluetoothAccess';
import { FakeKeepAwake } from '../../../dev/fakes/FakeKeepAwake';
import { FakeNotifications } from '../../../dev/fakes/FakeNotifications';
import { createForegroundService } from '../../../platform/createForegroundService';
import { createNotifications } from '../../../platform/createNotifications';
import { createScreenWakeLock } from '../../../platform/createScreenWakeLock';
import { BackgroundTracker } from '../../../services/background/BackgroundTracker';
import { advanceSeconds } from '../../support/advanceSeconds';
import { createTrainingHarness } from '../../support/createTrainingHarness';

interface BackgroundHarnessOptions {
  hasForegroundService?: boolean;
  /** The library of an earlier harness, whose alerts are still visible. */
  notifications?: FakeNotifications;
}

/** Connects a bike that covers 10 m per second. */
export async function createBackgroundHarness({
  hasForegroundService = true,
  notifications = new FakeNotifications(),
}: BackgroundHarnessOptions = {}) {
  const harness = await createTrainingHarness();
  const backgroundActions = new FakeBackgroundActions();
  const bluetoothAccess = new FakeBluetoothAccess();
  const keepAwake = new FakeKeepAwake();
  const tracker = new BackgroundTracker({
    ...harness,
    bluetoothAccess,
    foregroundService: hasForegroundService
      ? createForegroundService(backgroundActions, harness.clock)
      : undefined,
    notifications: createNotifications(notifications),
    screenWakeLock: createScreenWakeLock(keepAwake),
  });
  const bike = await harness.connectMachine('bike');
  bike.setMetrics({ speedKmh: 36 });

  return {
    ...harness,
    backgroundActions,
    bluetoothAccess,
    keepAwake,
    notifications,
    tracker,
    bike,
    async recordSession(durationS = 5) {
      harness.recorder.startSession({ mode: 'dashboard' });
      // The session becomes active at the first packet, after 1 s.
      await advanceSeconds(durationS + 1);
    },
    async setForeground(isForeground: boolean) {
      harness.appState.setState({ isForeground });
      await advanceSeconds(0);
    },
    listAlertTitles: () => notifications.listVisibleNotifications().map(({ title }) => title),
  };
}
