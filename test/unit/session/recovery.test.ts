import path from 'node:path';

import { advanceSeconds } from '../../support/advanceSeconds';
import { createTrainingHarness } from '../../support/createTrainingHarness';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { countRows, setStorageFull, startRide } from './startRide';

/** Leaves a ride of 20 s and 200 m unfinished, and builds new services `downtimeS` later. */
async function interruptRide(downtimeS: number) {
  const databasePath = path.join(createTemporaryDirectory(), 'account.db');
  const ride = await startRide({ databasePath, programId: 'rolling-hills' });
  await advanceSeconds(20);
  ride.recorder.setQuestResult({ xp: 24, rivalsBeaten: 1 });
  const { session } = ride.getLiveSession();
  await ride.dispose();
  await advanceSeconds(downtimeS);

  const harness = await createTrainingHarness({ databasePath, transport: ride.transport });
  const onChange = jest.fn();
  harness.sessionChanges.subscribe(onChange);
  return {
    ...harness,
    databasePath,
    bike: ride.bike,
    onChange,
    session: { ...session, state: 'ended' },
  };
}

async function recoverRide(downtimeS = 30) {
  const app = await interruptRide(downtimeS);
  await app.recorder.recoverUnfinishedSession();
  return app;
}

describe('recoverUnfinishedSession', () => {
  test('saves the session as it was at its last sample', async () => {
    const { sessionLibrary, onChange, session } = await recoverRide();
    expect(await sessionLibrary.getLatestSession()).toEqual(session);
    expect(onChange.mock.calls).toEqual([[{ type: 'saved', session }]]);
  });

  test.each([
    [600, expect.any(Number)],
    [601, undefined],
  ])(
    '%i s after the last sample sets continueDeadlineMs to %p',
    async (downtimeS, continueDeadlineMs) => {
      const { recorder, session } = await recoverRide(downtimeS);
      const { notice } = recorder.store.getState();
      expect(notice).toEqual({ session, reason: 'processDeath', continueDeadlineMs });
    },
  );

  test('leaves the live session open', async () => {
    const ride = await startRide();
    await advanceSeconds(3);
    await ride.recorder.recoverUnfinishedSession();
    expect(ride.changes).toEqual([]);
  });

  test('is retried after a failed write', async () => {
    const app = await interruptRide(30);
    setStorageFull(app, true);
    await app.recorder.recoverUnfinishedSession();
    setStorageFull(app, false);
    await advanceSeconds(5);
    expect(app.recorder.store.getState().notice?.session).toEqual(app.session);
  });

  test('withdraws the notice when the session is deleted', async () => {
    const app = await recoverRide();
    await app.sessionLibrary.deleteSession(app.session.id);
    expect(app.recorder.store.getState().notice).toBeUndefined();
  });
});

describe('after a start in the background', () => {
  async function startInBackground() {
    const app = await interruptRide(30);
    app.appState.setState({ isForeground: false });
    await app.recorder.recoverUnfinishedSession();
    return app;
  }

  test('publishes the notice when the app enters the foreground', async () => {
    const { appState, recorder, session } = await startInBackground();
    appState.setState({ isForeground: true });
    await advanceSeconds(0);
    expect(recorder.store.getState().notice?.session).toEqual(session);
  });

  test('publishes the notice at the next launch when that process has exited', async () => {
    const { databasePath, dispose, session } = await startInBackground();
    await dispose();
    const { recorder } = await createTrainingHarness({ databasePath });
    await recorder.recoverUnfinishedSession();
    expect(recorder.store.getState().notice?.session).toEqual(session);
  });
});

describe('continueSession', () => {
  test('adds to the same row, without the time and distance of the interruption', async () => {
    const app = await recoverRide();
    await app.recorder.continueSession();
    await advanceSeconds(11);
    await app.recorder.endSession();

    expect((await app.sessionLibrary.listSessions()).sessions).toMatchObject([
      {
        id: app.session.id,
        startedAtMs: app.session.startedAtMs,
        programId: 'rolling-hills',
        xp: 24,
        rivalsBeaten: 1,
        durationS: 30,
        distanceM: 300,
        avgSpeedKmh: 36,
      },
    ]);
    expect(await countRows(app, 'sample')).toBe(30);
  });

  test('queues a synced session for another Health Connect write', async () => {
    const app = await interruptRide(30);
    await app.database.runStatement(`UPDATE session SET hc_sync_state = 'synced'`);
    await app.recorder.recoverUnfinishedSession();

    await app.recorder.continueSession();
    await app.recorder.endSession();

    expect(await app.sessionLibrary.getLatestSession()).toMatchObject({ hcSyncState: 'pending' });
  });

  test('removes the session from the finished ones', async () => {
    const app = await recoverRide();
    await app.recorder.continueSession();
    expect(await app.sessionLibrary.getLatestSession()).toBeUndefined();
  });

  test('opens once for two concurrent calls', async () => {
    const { recorder } = await recoverRide();
    const onEvent = jest.fn();
    recorder.events.subscribe(onEvent);
    await Promise.all([recorder.continueSession(), recorder.continueSession()]);
    expect(onEvent.mock.calls).toMatchObject([[{ type: 'opened', isContinued: true }]]);
  });

  test('replaces another connected machine', async () => {
    const app = await recoverRide();
    const rower = await app.connectMachine('rower');
    await app.recorder.continueSession();
    await advanceSeconds(1);
    expect([rower.isConnected, app.bike.isConnected]).toEqual([false, true]);
  });

  test('saves the session unchanged when the machine stays off for 60 s', async () => {
    const app = await recoverRide();
    app.bike.powerOff();
    await app.recorder.continueSession();
    await advanceSeconds(60);
    expect(await app.sessionLibrary.getLatestSession()).toEqual(app.session);
  });

  test('rejects after the deadline', async () => {
    const { recorder } = await recoverRide(590);
    await advanceSeconds(11);
    await expect(recorder.continueSession()).rejects.toThrow('continueDeadlineMs');
    expect(recorder.store.getState().notice).not.toHaveProperty('continueDeadlineMs');
  });

  test('announces a deletion when the continued session is discarded', async () => {
    const { recorder, onChange, session } = await recoverRide();
    await recorder.continueSession();
    await recorder.discardSession();
    expect(onChange.mock.lastCall).toMatchObject([
      { type: 'deleted', session: { id: session.id } },
    ]);
  });
});
