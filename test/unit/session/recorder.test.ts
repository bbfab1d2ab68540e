import { systemClock } from '../../../platform/systemClock';
import { advanceSeconds } from '../../support/advanceSeconds';
import { createTrainingHarness } from '../../support/createTrainingHarness';
import { SuspendableClock } from '../../support/SuspendableClock';
import { countRows, startRide } from './startRide';

describe('startSession', () => {
  test('throws without a connected machine', async () => {
    const { recorder } = await createTrainingHarness();
    expect(() => recorder.startSession({ mode: 'quest' })).toThrow('requires a connected machine');
  });

  test('leaves an open session unchanged', async () => {
    const ride = await startRide();
    ride.recorder.startSession({ mode: 'quest' });
    expect(ride.getLiveSession()).toMatchObject({
      mode: 'dashboard',
      session: { id: ride.sessionId },
    });
  });

  test('fixes the maximum heart rate and the weight', async () => {
    const ride = await startRide({ profile: { maxHr: 180, weightKg: 82 } });
    await ride.updateProfile({ maxHr: 200, weightKg: 60 });
    await advanceSeconds(2);
    expect(await ride.recorder.endSession()).toMatchObject({
      profileMaxHr: 180,
      profileWeightKg: 82,
    });
  });
});

describe('recording', () => {
  test('commits each sample when it is recorded', async () => {
    const ride = await startRide();
    for (const expectedCount of [1, 2, 3]) {
      await advanceSeconds(1);
      expect(await countRows(ride, 'sample')).toBe(expectedCount);
    }
  });

  test.each([0, 100, 500, 900])(
    'publishes one snapshot per second when packets precede the samples by %i ms',
    async (offsetMs) => {
      const { recorder } = await startRide();
      recorder.pauseSession('user');
      await jest.advanceTimersByTimeAsync(offsetMs);
      recorder.resumeSession();
      await advanceSeconds(3);
      const listener = jest.fn();
      recorder.store.subscribe(listener);
      await advanceSeconds(20);
      expect(listener).toHaveBeenCalledTimes(20);
    },
  );

  test('keeps the last 120 samples in the snapshot', async () => {
    const ride = await startRide();
    await advanceSeconds(130);
    const { recentSamples } = ride.getLiveSession();
    expect([recentSamples.length, recentSamples[0]?.t]).toEqual([120, 10]);
  });

  test('keeps the same reportedMetrics array after the metrics become absent', async () => {
    const ride = await startRide({ machine: { reportedFields: ['powerW'] } });
    const { reportedMetrics } = ride.getLiveSession();
    ride.bike.isSilent = true;
    await advanceSeconds(7);
    expect([reportedMetrics, ride.getLiveSession().metrics]).toEqual([['powerW'], {}]);
    expect(ride.getLiveSession().reportedMetrics).toBe(reportedMetrics);
  });

  test('publishes the heart rate of a strap that is added mid-session', async () => {
    const ride = await startRide();
    await ride.connectDevice(ride.transport.addStrap({ hr: 151 }));
    await advanceSeconds(1);
    expect(ride.getLiveSession().metrics.hr).toBe(151);
  });

  test('stores each used mode once', async () => {
    const { recorder } = await startRide();
    for (const mode of ['quest', 'dashboard', 'quest'] as const) recorder.setMode(mode);
    await advanceSeconds(1);
    expect((await recorder.endSession())?.modesUsed).toEqual(['dashboard', 'quest']);
  });

  test.each(['pressStop', 'pressPause', 'removeSafetyKey'] as const)(
    'pauses on %s',
    async (action) => {
      const ride = await startRide();
      ride.bike[action]();
      expect(ride.events.at(-1)).toEqual({ type: 'paused', reason: 'machine' });
    },
  );

  test('ends a pause by tap on a console start', async () => {
    const ride = await startRide();
    ride.recorder.pauseSession('user');
    ride.bike.pressStop();
    ride.bike.pressStart();
    expect(ride.events.at(-1)).toEqual({ type: 'resumed' });
  });

  test('alerts once per pause when the user keeps moving', async () => {
    const ride = await startRide();
    ride.recorder.pauseSession('user');
    await advanceSeconds(90);
    expect(ride.events.map(({ type }) => type)).toEqual(['opened', 'paused', 'movingWhilePaused']);
  });

  test('corrects the stored and the recent samples when dataSpeedUnit changes', async () => {
    const ride = await startRide({
      machine: { dataSpeedUnit: 'mph', reportedFields: ['speedKmh'] },
    });
    await advanceSeconds(20);
    await ride.connectionManager.updateDevice(ride.bike.id, { dataSpeedUnit: 'mph' });
    await advanceSeconds(10);
    const { recentSamples } = ride.getLiveSession();
    await ride.recorder.endSession();

    const samples = await ride.sessionLibrary.listSamples(ride.sessionId);
    expect(samples).toEqual(recentSamples);
    expect([samples[19], samples[29]]).toMatchObject([
      { speedKmh: expect.closeTo(36, 1), distanceM: expect.closeTo(200, 0) },
      { speedKmh: expect.closeTo(36, 1), distanceM: expect.closeTo(300, 0) },
    ]);
  });
});

describe('calls from a sampleRecorded listener', () => {
  test('publishes the quest result in the snapshot of its sample', async () => {
    const { recorder } = await startRide();
    recorder.events.subscribe((event) => {
      if (event.type !== 'sampleRecorded') return;
      recorder.setQuestResult({ xp: 2 * (event.sample.t + 1), rivalsBeaten: 0 });
    });
    const publishedXp: unknown[] = [];
    recorder.store.subscribe(({ live }) => publishedXp.push(live?.session.xp));
    await advanceSeconds(3);
    expect(publishedXp).toEqual([2, 4, 6]);
  });

  test('ends the session at that sample', async () => {
    const ride = await startRide();
    ride.recorder.events.subscribe((event) => {
      if (event.type === 'sampleRecorded' && event.sample.t === 2) void ride.recorder.endSession();
    });
    await advanceSeconds(6);
    expect(ride.changes).toMatchObject([{ type: 'saved', session: { durationS: 3 } }]);
  });

  test('ends a rest at that sample when timers were suspended', async () => {
    const clock = new SuspendableClock();
    const ride = await startRide({ clock, deviceClock: systemClock });
    ride.recorder.setAutoPauseSuspended(true);
    ride.recorder.events.subscribe((event) => {
      if (event.type === 'sampleRecorded') ride.recorder.setAutoPauseSuspended(event.sample.t < 59);
    });
    ride.bike.isSilent = true;
    clock.suspendTimers();
    await advanceSeconds(300);
    clock.resumeTimers();
    expect(ride.getLiveSession().session).toMatchObject({ state: 'paused', durationS: 60 + 30 });
  });
});

describe('closing', () => {
  test('saves the session and announces it once for two endSession calls', async () => {
    const ride = await startRide();
    await advanceSeconds(10);
    const [session] = await Promise.all([ride.recorder.endSession(), ride.recorder.endSession()]);

    expect(session).toMatchObject({ durationS: 10, distanceM: 100, hcSyncState: 'pending' });
    expect(await ride.sessionLibrary.getSession(ride.sessionId)).toEqual(session);
    expect(ride.changes).toEqual([{ type: 'saved', session }]);
    expect(ride.events.slice(1)).toEqual([{ type: 'closed', session, reason: 'user' }]);
  });

  test('gives the last sample the totals of the session', async () => {
    const ride = await startRide();
    await advanceSeconds(10);
    const { distanceM, kcal } = (await ride.recorder.endSession())!;
    const samples = await ride.sessionLibrary.listSamples(ride.sessionId);
    expect(samples.at(-1)).toMatchObject({ distanceM, kcal });
  });

  test.each(['endSession', 'discardSession'] as const)(
    '%s disconnects the machine',
    async (method) => {
      const ride = await startRide();
      await advanceSeconds(2);
      await ride.recorder[method]();
      expect([ride.bike.isConnected, jest.getTimerCount()]).toEqual([false, 0]);
    },
  );

  test('saves nothing without a sample', async () => {
    const ride = await startRide();
    expect(await ride.recorder.endSession()).toBeUndefined();
    expect([await countRows(ride, 'session'), ride.changes]).toEqual([0, []]);
  });

  test('deletes the rows of a discarded session', async () => {
    const ride = await startRide();
    await advanceSeconds(10);
    await ride.recorder.discardSession();
    expect([await countRows(ride, 'session'), await countRows(ride, 'sample')]).toEqual([0, 0]);
  });

  test('saves a session of under 60 s with a notice after a link loss', async () => {
    const ride = await startRide();
    await advanceSeconds(5);
    ride.bike.powerOff();
    await advanceSeconds(60);
    expect(ride.recorder.store.getState()).toEqual({
      notice: { reason: 'linkLoss', session: await ride.sessionLibrary.getLatestSession() },
    });
  });

  test('treats a disconnectMachine call as a link loss', async () => {
    const ride = await startRide();
    await ride.connectionManager.disconnectMachine();
    expect(ride.getLiveSession().session.state).toBe('reconnecting');
  });

  test('keeps reconnecting a paused session for more than 60 s', async () => {
    const ride = await startRide();
    ride.recorder.pauseSession('user');
    ride.bike.powerOff();
    await advanceSeconds(300);
    ride.bike.powerOn();
    await advanceSeconds(5);
    ride.recorder.resumeSession();
    expect(ride.getLiveSession().session.state).toBe('active');
  });
});
