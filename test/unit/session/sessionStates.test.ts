import { isMovingWhilePaused } from '../../../domain/session/phases';
import { restoreRecordingState } from '../../../domain/session/restoreRecordingState';
import { HOUR_MS, MINUTE_MS } from '../../../utils/durations';
import { MOVING, SessionDriver, STANDSTILL, START_TIME_MS } from './SessionDriver';

/** Returns an active session of 10 s whose distance counter has risen from 0 to 100 m. */
function startRide(): SessionDriver {
  const driver = new SessionDriver();
  driver.sendReadings(10, (index) => ({ ...MOVING, distanceM: index * 10 }));
  driver.sendReading({ ...MOVING, distanceM: 100 });
  return driver;
}

describe('start', () => {
  test('waits for the first packet without a timeout', () => {
    const driver = new SessionDriver();
    driver.advanceClock(5 * HOUR_MS);
    expect(driver.session).toMatchObject({ state: 'connecting', durationS: 0 });
  });

  test('takes the start time, local date and UTC offset from the first packet', () => {
    const driver = new SessionDriver();
    driver.advanceClock(15.5 * HOUR_MS);
    driver.sendReading(STANDSTILL);
    expect(driver.session).toMatchObject({
      state: 'active',
      startedAtMs: Date.parse('2027-03-10T23:30:00Z'),
      localDate: '2027-03-11',
      utcOffsetMin: 60,
    });
  });

  test('keeps the start date past midnight', () => {
    const driver = new SessionDriver();
    driver.advanceClock(15 * HOUR_MS - 2000);
    driver.sendReadings(10, MOVING);
    expect(driver.session.localDate).toBe('2027-03-10');
  });

  test('discards a session that ends without a sample', () => {
    const driver = new SessionDriver();
    driver.sendReading(MOVING);
    driver.sendEvent({ type: 'end' });
    expect(driver.session.state).toBe('discarded');
  });
});

describe('time', () => {
  test.each([250, 1000, 3000])(
    'records one sample per second with a packet every %i ms',
    (intervalMs) => {
      const driver = new SessionDriver();
      for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += intervalMs) {
        driver.sendReading(MOVING);
        driver.advanceClock(intervalMs);
      }
      expect(driver.samples.map(({ t, timestampMs }) => [t, timestampMs - START_TIME_MS])).toEqual([
        [0, 1000],
        [1, 2000],
        [2, 3000],
      ]);
    },
  );

  test('ends at the timestamp of the last sample', () => {
    const driver = startRide();
    driver.sendEvent({ type: 'pause', reason: 'user' });
    driver.advanceClock(MINUTE_MS);
    driver.sendEvent({ type: 'end' });
    expect(driver.session.endedAtMs).toBe(START_TIME_MS + 10_000);
  });

  test('joins the partial seconds before and after a pause', () => {
    const driver = startRide();
    driver.advanceClock(600);
    driver.sendEvent({ type: 'pause', reason: 'user' });
    driver.advanceClock(MINUTE_MS);
    driver.sendEvent({ type: 'resume' });
    driver.advanceClock(400);
    expect(driver.samples.at(-1)).toMatchObject({ t: 10, timestampMs: START_TIME_MS + 71_000 });
  });

  test('counts a backward clock step as no time', () => {
    const driver = startRide();
    driver.advanceClock(-HOUR_MS);
    driver.sendReadings(5, MOVING);
    expect(driver.session).toMatchObject({ durationS: 15, endedAtMs: START_TIME_MS + 15_000 });
  });

  test('counts a forward clock step as silence', () => {
    const driver = startRide();
    driver.advanceClock(1_000_000 * HOUR_MS);
    expect(driver.state.phase).toEqual({ name: 'ended', reason: 'pauseTimeout' });
    expect(driver.session.durationS).toBe(40);
  });
});

describe('auto-pause', () => {
  test('begins after 30 s at a standstill', () => {
    const driver = startRide();
    driver.sendReadings(29, STANDSTILL);
    expect(driver.session.state).toBe('active');
    driver.sendReadings(1, STANDSTILL);
    expect(driver.state.phase).toMatchObject({ name: 'paused', reason: 'standstill' });
  });

  test('begins after 30 s of silence on a live link', () => {
    const driver = startRide();
    driver.advanceClock(2 * MINUTE_MS);
    expect(driver.session).toMatchObject({ state: 'paused', durationS: 40 });
  });

  test.each(['speedKmh', 'cadence', 'powerW'])(
    'does not begin while only %s is above 0',
    (metric) => {
      const driver = new SessionDriver();
      driver.sendReadings(40, (index) => ({ ...STANDSTILL, [metric]: 20 + index }));
      expect(driver.session).toMatchObject({ state: 'active', durationS: 40 });
    },
  );

  test('ends at the first movement', () => {
    const driver = startRide();
    driver.advanceClock(MINUTE_MS);
    driver.sendReading(MOVING);
    expect(driver.session.state).toBe('active');
  });

  test('begins 30 s after the end of a suspension', () => {
    const driver = startRide();
    driver.sendEvent({ type: 'setAutoPauseSuspended', isSuspended: true });
    driver.advanceClock(2 * MINUTE_MS);
    driver.sendEvent({ type: 'setAutoPauseSuspended', isSuspended: false });
    driver.advanceClock(MINUTE_MS);
    expect(driver.session).toMatchObject({ state: 'paused', durationS: 10 + 120 + 30 });
  });

  test('is suspended for at most 30 min without movement', () => {
    const driver = startRide();
    driver.sendEvent({ type: 'setAutoPauseSuspended', isSuspended: true });
    driver.advanceClock(1000 * HOUR_MS);
    expect(driver.session).toMatchObject({ state: 'ended', durationS: 10 + 1800 });
  });
});

describe('pause by the machine', () => {
  function pauseByMachine(): SessionDriver {
    const driver = startRide();
    driver.sendEvent({ type: 'pause', reason: 'machine' });
    return driver;
  }

  test('lasts while the belt slows down', () => {
    const driver = pauseByMachine();
    driver.sendReadings(8, (index) => ({ speedKmh: 8 - index }));
    expect(driver.session.state).toBe('paused');
  });

  test('ends when movement starts after a standstill', () => {
    const driver = pauseByMachine();
    driver.sendReadings(1, STANDSTILL);
    driver.sendReading(MOVING);
    expect(driver.session.state).toBe('active');
  });

  test('ends when movement starts after silence', () => {
    const driver = pauseByMachine();
    driver.advanceClock(10_000);
    driver.sendReading(MOVING);
    expect(driver.session.state).toBe('active');
  });
});

describe('pause by tap', () => {
  function pauseByTap(): SessionDriver {
    const driver = startRide();
    driver.sendEvent({ type: 'pause', reason: 'user' });
    return driver;
  }

  test('lasts when movement starts after a standstill', () => {
    const driver = pauseByTap();
    driver.sendReadings(3, STANDSTILL);
    driver.sendReadings(3, MOVING);
    expect(driver.session).toMatchObject({ state: 'paused', durationS: 10 });
  });

  test('keeps its reason when the console then reports a stop', () => {
    const driver = pauseByTap();
    driver.sendEvent({ type: 'pause', reason: 'machine' });
    expect(driver.state.phase).toMatchObject({ reason: 'user' });
  });

  test('flags a user who is moving 30 s later', () => {
    const driver = pauseByTap();
    driver.sendReadings(29, MOVING);
    expect(isMovingWhilePaused(driver.state)).toBe(false);
    driver.sendReadings(1, MOVING);
    expect(isMovingWhilePaused(driver.state)).toBe(true);
  });

  test('ends the session 30 min after the last movement', () => {
    const driver = pauseByTap();
    driver.advanceClock(20 * MINUTE_MS);
    driver.sendReading(MOVING);
    driver.advanceClock(30 * MINUTE_MS - 1);
    expect(driver.session.state).toBe('paused');
    driver.advanceClock(1);
    expect(driver.state.phase).toEqual({ name: 'ended', reason: 'pauseTimeout' });
  });

  test('lasts through a link loss of more than 60 s', () => {
    const driver = pauseByTap();
    driver.sendEvent({ type: 'disconnected' });
    driver.advanceClock(10 * MINUTE_MS);
    expect(driver.session.state).toBe('paused');
  });

  test('resumes into reconnecting while the link is down', () => {
    const driver = pauseByTap();
    driver.sendEvent({ type: 'disconnected' });
    driver.sendEvent({ type: 'resume' });
    expect(driver.session.state).toBe('reconnecting');
  });
});

describe('link loss', () => {
  function reconnectAfter(durationMs: number): SessionDriver {
    const driver = startRide();
    driver.sendEvent({ type: 'disconnected' });
    driver.advanceClock(durationMs);
    driver.sendEvent({ type: 'reconnected' });
    return driver;
  }

  test('ends the session after 60 s and keeps its data', () => {
    const driver = reconnectAfter(60_000);
    expect(driver.state.phase).toEqual({ name: 'ended', reason: 'linkLoss' });
    expect(driver.session).toMatchObject({ durationS: 10, distanceM: 100 });
  });

  test.each([
    ['is unchanged', 100],
    ['was reset', 20],
    ['made an impossible increase', 90_000],
  ])('records no gap when the distance counter %s', (_description, distanceM) => {
    const driver = reconnectAfter(59_999);
    driver.sendReading({ ...MOVING, distanceM });
    expect(driver.session).toMatchObject({ state: 'active', durationS: 10, distanceM: 100 });
  });

  test('records the gap without metrics when the distance counter rose', () => {
    const driver = reconnectAfter(20_000);
    driver.sendReading({ ...MOVING, distanceM: 300 });
    expect(driver.session).toMatchObject({ durationS: 30, distanceM: 300, avgSpeedKmh: 36 });
    expect(driver.samples.at(-1)).toEqual({
      t: 29,
      timestampMs: START_TIME_MS + 30_000,
      distanceM: 300,
      kcal: expect.any(Number),
    });
  });

  test('waits for a distance that arrives in a later packet', () => {
    const driver = reconnectAfter(20_000);
    driver.sendReadings(2, MOVING);
    driver.sendReading({ distanceM: 320 });
    expect(driver.session).toMatchObject({ durationS: 32, distanceM: 320 });
  });

  test('auto-pauses when the machine is silent after the reconnect', () => {
    const driver = reconnectAfter(58_000);
    driver.advanceClock(MINUTE_MS);
    expect(driver.state.phase).toMatchObject({ name: 'paused', reason: 'standstill' });
  });

  test('becomes active at the reconnect of a machine without a distance counter', () => {
    const driver = new SessionDriver();
    driver.sendReadings(10, MOVING);
    driver.sendEvent({ type: 'disconnected' });
    driver.advanceClock(20_000);
    driver.sendEvent({ type: 'reconnected' });
    expect(driver.session).toMatchObject({ state: 'active', durationS: 10, distanceM: 100 });
  });

  test('returns to connecting when no packet has arrived yet', () => {
    const driver = new SessionDriver();
    driver.sendEvent({ type: 'disconnected' });
    driver.sendEvent({ type: 'reconnected' });
    expect(driver.session.state).toBe('connecting');
  });
});

test('restores the mode that was selected last', () => {
  const driver = startRide();
  driver.sendEvent({ type: 'setMode', mode: 'quest' });
  driver.sendEvent({ type: 'setMode', mode: 'dashboard' });
  const { session, samples, clockTimeMs } = driver;
  expect(restoreRecordingState(session, samples, 'kmh', clockTimeMs).mode).toBe('dashboard');
});
