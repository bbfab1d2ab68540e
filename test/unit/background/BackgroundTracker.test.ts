import { FakeBackgroundActions } from '../../../dev/fakes/FakeBackgroundActions';
import { FakeBluetoothAccess } from '../../../dev/fakes/FakeBluetoothAccess';
import { FakeKeepAwake } from '../../../dev/fakes/FakeKeepAwake';
import { FakeNotifications } from '../../../dev/fakes/FakeNotifications';
import { createForegroundService } from '../../../platform/createForegroundService';
import { createNotifications } from '../../../platform/createNotifications';
import { createScreenWakeLock } from '../../../platform/createScreenWakeLock';
import { BackgroundTracker } from '../../../services/background/BackgroundTracker';
import { createTrainingHarness } from '../../support/createTrainingHarness';

const advanceSeconds = (durationS: number) => jest.advanceTimersByTimeAsync(durationS * 1000);

/** Connects a bike that covers 10 m per second. */
async function createFixture({ hasForegroundService = true } = {}) {
  const harness = await createTrainingHarness();
  const backgroundActions = new FakeBackgroundActions();
  const bluetoothAccess = new FakeBluetoothAccess();
  const keepAwake = new FakeKeepAwake();
  const notifications = new FakeNotifications();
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

describe('foreground service', () => {
  test('does not run before a session starts', async () => {
    const { backgroundActions } = await createFixture();

    await advanceSeconds(5);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('starts before the first packet', async () => {
    const { backgroundActions, recorder } = await createFixture();

    recorder.startSession({ mode: 'dashboard' });
    await advanceSeconds(0);

    expect(backgroundActions.runningService).toMatchObject({
      taskTitle: 'Workout in progress',
      taskDesc: '0:00',
    });
  });

  test.each([
    ['metric', '2:00 · 1.20 km'],
    ['imperial', '2:00 · 0.75 mi'],
  ] as const)('shows elapsed time and distance in %s units', async (units, expectedText) => {
    const { backgroundActions, recordSession, updateProfile } = await createFixture();
    await updateProfile({ units });

    await recordSession(120);

    expect(backgroundActions.runningService?.taskDesc).toBe(expectedText);
  });

  test('keeps running while the session is paused', async () => {
    const { backgroundActions, recordSession, recorder } = await createFixture();
    await recordSession();

    recorder.pauseSession('user');
    await advanceSeconds(5);

    expect(backgroundActions.runningService?.taskTitle).toBe('Workout paused');
  });

  test('keeps running while the link is down', async () => {
    const { backgroundActions, recordSession, bike } = await createFixture();
    await recordSession();

    bike.powerOff();
    await advanceSeconds(30);

    expect(backgroundActions.runningService?.taskTitle).toBe('Reconnecting…');
  });

  test('skips updates while the text is unchanged', async () => {
    const { backgroundActions, recordSession, recorder } = await createFixture();
    await recordSession();
    recorder.pauseSession('user');
    const updateNotification = jest.spyOn(backgroundActions, 'updateNotification');

    await advanceSeconds(10);

    expect(updateNotification).not.toHaveBeenCalled();
  });

  test.each(['endSession', 'discardSession'] as const)('stops after %s', async (method) => {
    const { backgroundActions, recordSession, recorder } = await createFixture();
    await recordSession();

    await recorder[method]();
    await advanceSeconds(0);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('stops when the session closed before the service had launched', async () => {
    const { backgroundActions, recordSession, recorder } = await createFixture();
    backgroundActions.startBehavior = 'deferred';
    await recordSession(1);
    await recorder.discardSession();

    backgroundActions.launchService();
    await advanceSeconds(0);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('stops on dispose', async () => {
    const { backgroundActions, recordSession, tracker } = await createFixture();
    await recordSession();

    await tracker.dispose();

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('does not start without the Bluetooth permission', async () => {
    const { backgroundActions, bluetoothAccess, recordSession } = await createFixture();
    bluetoothAccess.permissionState = 'denied';

    await recordSession();

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('retries a refused start on return to the foreground', async () => {
    const { backgroundActions, recordSession, setForeground } = await createFixture();
    backgroundActions.startBehavior = 'refused';
    await setForeground(false);
    await recordSession(10);

    backgroundActions.startBehavior = 'immediate';
    await setForeground(true);

    expect(backgroundActions.runningService?.taskDesc).toBe('0:10 · 0.10 km');
  });
});

describe('screen wake lock', () => {
  test.each([true, false])(
    'is held during a session when hasForegroundService is %s',
    async (hasForegroundService) => {
      const { keepAwake, recordSession } = await createFixture({ hasForegroundService });

      await recordSession();

      expect(keepAwake.isScreenKeptOn).toBe(true);
    },
  );

  test('is released when the session ends', async () => {
    const { keepAwake, recordSession, recorder } = await createFixture();
    await recordSession();

    await recorder.endSession();
    await advanceSeconds(0);

    expect(keepAwake.isScreenKeptOn).toBe(false);
  });

  test('is acquired again for a recreated activity', async () => {
    const { keepAwake, recordSession, setForeground } = await createFixture();
    await recordSession();
    await setForeground(false);

    keepAwake.recreateActivity();
    await setForeground(true);

    expect(keepAwake.isScreenKeptOn).toBe(true);
  });
});

describe('alerts', () => {
  async function recordInBackground() {
    const fixture = await createFixture();
    await fixture.recordSession();
    await fixture.setForeground(false);
    return fixture;
  }

  test('reports a link loss', async () => {
    const { bike, listAlertTitles } = await recordInBackground();

    bike.powerOff();
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual(['Connection lost']);
  });

  test('reports that Bluetooth was turned off', async () => {
    const { transport, listAlertTitles } = await recordInBackground();

    transport.setAdapterState('off');
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual(['Bluetooth is off']);
  });

  test('dismisses the link alert after a reconnect', async () => {
    const { bike, listAlertTitles } = await recordInBackground();

    bike.dropLink();
    await advanceSeconds(10);

    expect(listAlertTitles()).toEqual([]);
  });

  test('replaces the link alert when the reconnect timeout ends the session', async () => {
    const { bike, listAlertTitles } = await recordInBackground();

    bike.powerOff();
    await advanceSeconds(62);

    expect(listAlertTitles()).toEqual(['Workout ended and saved']);
  });

  test('reports the end after the pause timeout', async () => {
    const { bike, notifications } = await recordInBackground();

    bike.isSilent = true;
    await advanceSeconds(32 * 60);

    expect(notifications.listVisibleNotifications()).toMatchObject([
      { body: 'It was paused for 30 minutes.' },
    ]);
  });

  test('reports movement while the session is paused', async () => {
    const { recorder, listAlertTitles } = await recordInBackground();

    recorder.pauseSession('user');
    await advanceSeconds(32);

    expect(listAlertTitles()).toEqual(['Your workout is paused']);
  });

  test('does not report a session without samples as saved', async () => {
    const { bike, recorder, setForeground, listAlertTitles } = await createFixture();
    recorder.startSession({ mode: 'dashboard' });
    await setForeground(false);

    bike.powerOff();
    await advanceSeconds(62);

    expect(listAlertTitles()).toEqual([]);
  });

  test('dismisses the alert on return to the foreground', async () => {
    const { bike, setForeground, listAlertTitles } = await recordInBackground();
    bike.powerOff();

    await setForeground(true);

    expect(listAlertTitles()).toEqual([]);
  });

  test('posts nothing while the app is in the foreground', async () => {
    const { bike, recordSession, listAlertTitles } = await createFixture();
    await recordSession();

    bike.powerOff();
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual([]);
  });

  test('posts nothing without a session', async () => {
    const { bike, setForeground, listAlertTitles } = await createFixture();
    await setForeground(false);

    bike.powerOff();
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual([]);
  });
});
