import { upsertSession } from '../../../database/sessionRepository';
import { advanceSeconds } from '../../support/advanceSeconds';
import { buildSession } from '../../support/buildSession';
import { createBackgroundHarness } from './createBackgroundHarness';

describe('during a session', () => {
  async function recordInBackground() {
    const harness = await createBackgroundHarness();
    await harness.recordSession();
    await harness.setForeground(false);
    return harness;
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
    const { bike, recorder, setForeground, listAlertTitles } = await createBackgroundHarness();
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
    const { bike, recordSession, listAlertTitles } = await createBackgroundHarness();
    await recordSession();

    bike.powerOff();
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual([]);
  });

  test('posts nothing without a session', async () => {
    const { bike, setForeground, listAlertTitles } = await createBackgroundHarness();
    await setForeground(false);

    bike.powerOff();
    await advanceSeconds(1);

    expect(listAlertTitles()).toEqual([]);
  });
});

describe('after a process death', () => {
  /** Starts in the background, `downtimeS` after the last sample of an unfinished session. */
  async function startInBackground(downtimeS: number) {
    const harness = await createBackgroundHarness();
    const endedAtMs = Date.now() - downtimeS * 1000;
    await upsertSession(harness.database, buildSession({ state: 'active', endedAtMs }));
    await harness.setForeground(false);
    await harness.recorder.recoverUnfinishedSession();
    await advanceSeconds(0);
    return harness;
  }

  test('reports a session that can be continued', async () => {
    const { listAlertTitles } = await startInBackground(600);

    expect(listAlertTitles()).toEqual(['Recording stopped']);
  });

  test('posts nothing after the continue deadline', async () => {
    const { listAlertTitles } = await startInBackground(601);

    expect(listAlertTitles()).toEqual([]);
  });

  test('dismisses the alert of an earlier process at a launch in the foreground', async () => {
    const { notifications } = await startInBackground(5);

    const { listAlertTitles } = await createBackgroundHarness({ notifications });

    expect(listAlertTitles()).toEqual([]);
  });
});
