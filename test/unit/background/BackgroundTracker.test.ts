import { advanceSeconds } from '../../support/advanceSeconds';
import { createBackgroundHarness } from './createBackgroundHarness';

describe('foreground service', () => {
  test('does not run before a session starts', async () => {
    const { backgroundActions } = await createBackgroundHarness();

    await advanceSeconds(5);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('starts before the first packet', async () => {
    const { backgroundActions, recorder } = await createBackgroundHarness();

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
    const { backgroundActions, recordSession, updateProfile } = await createBackgroundHarness();
    await updateProfile({ units });

    await recordSession(120);

    expect(backgroundActions.runningService?.taskDesc).toBe(expectedText);
  });

  test('keeps running while the session is paused', async () => {
    const { backgroundActions, recordSession, recorder } = await createBackgroundHarness();
    await recordSession();

    recorder.pauseSession('user');
    await advanceSeconds(5);

    expect(backgroundActions.runningService?.taskTitle).toBe('Workout paused');
  });

  test('keeps running while the link is down', async () => {
    const { backgroundActions, recordSession, bike } = await createBackgroundHarness();
    await recordSession();

    bike.powerOff();
    await advanceSeconds(30);

    expect(backgroundActions.runningService?.taskTitle).toBe('Reconnecting…');
  });

  test('skips updates while the text is unchanged', async () => {
    const { backgroundActions, recordSession, recorder } = await createBackgroundHarness();
    await recordSession();
    recorder.pauseSession('user');
    const updateNotification = jest.spyOn(backgroundActions, 'updateNotification');

    await advanceSeconds(10);

    expect(updateNotification).not.toHaveBeenCalled();
  });

  test.each(['endSession', 'discardSession'] as const)('stops after %s', async (method) => {
    const { backgroundActions, recordSession, recorder } = await createBackgroundHarness();
    await recordSession();

    await recorder[method]();
    await advanceSeconds(0);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('stops when the session closed before the service had launched', async () => {
    const { backgroundActions, recordSession, recorder } = await createBackgroundHarness();
    backgroundActions.startBehavior = 'deferred';
    await recordSession(1);
    await recorder.discardSession();

    backgroundActions.launchService();
    await advanceSeconds(0);

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('stops on dispose', async () => {
    const { backgroundActions, recordSession, tracker } = await createBackgroundHarness();
    await recordSession();

    await tracker.dispose();

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('does not start without the Bluetooth permission', async () => {
    const { backgroundActions, bluetoothAccess, recordSession } = await createBackgroundHarness();
    bluetoothAccess.permissionState = 'denied';

    await recordSession();

    expect(backgroundActions.runningService).toBeUndefined();
  });

  test('retries a refused start on return to the foreground', async () => {
    const { backgroundActions, recordSession, setForeground } = await createBackgroundHarness();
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
      const { keepAwake, recordSession } = await createBackgroundHarness({ hasForegroundService });

      await recordSession();

      expect(keepAwake.isScreenKeptOn).toBe(true);
    },
  );

  test('is released when the session ends', async () => {
    const { keepAwake, recordSession, recorder } = await createBackgroundHarness();
    await recordSession();

    await recorder.endSession();
    await advanceSeconds(0);

    expect(keepAwake.isScreenKeptOn).toBe(false);
  });

  test('is acquired again for a recreated activity', async () => {
    const { keepAwake, recordSession, setForeground } = await createBackgroundHarness();
    await recordSession();
    await setForeground(false);

    keepAwake.recreateActivity();
    await setForeground(true);

    expect(keepAwake.isScreenKeptOn).toBe(true);
  });
});
