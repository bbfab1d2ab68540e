import { deleteSession } from '../../../database/sessionRepository';
import type { MetricValues, Session } from '../../../domain/session/types';
import { BaselineCache } from '../../../services/quest/BaselineCache';
import { DAY_MS } from '../../../utils/durations';
import { buildSession, buildSessionWithSamples, storeSession } from '../../support/buildSession';
import { createTestContext } from '../../support/createTestContext';

async function createHarness() {
  const context = await createTestContext();
  const cache = new BaselineCache(context);
  let startedAtMs = Date.parse('2027-01-01T10:00:00Z');
  return {
    ...context,
    /** Stores one sample per element of `seconds`. It emits no event, as after a process death. */
    storeRide: async (seconds: MetricValues[], overrides: Partial<Session> = {}) => {
      startedAtMs += DAY_MS;
      const { session, samples } = buildSessionWithSamples(
        { startedAtMs, durationS: seconds.length, ...overrides },
        (t) => seconds[t]!,
      );
      await storeSession(context.database, session, samples);
      return session;
    },
    emitSaved: async (session: Session) => {
      context.sessionChanges.emit({ type: 'saved', session });
      await jest.advanceTimersByTimeAsync(0);
    },
    failStatements: (pattern: RegExp) => {
      context.connection.onStatement = (sql) => {
        if (pattern.test(sql)) throw new Error('disk I/O error');
      };
    },
    loadBaselines: (overrides?: Partial<Session>) =>
      cache.loadBaselines(buildSession(overrides), false),
  };
}

test.each([
  ['bike', 70],
  ['rower', 24],
] as const)(
  'a %s without history has the defaults, with cadence %i',
  async (machineKind, cadence) => {
    const { loadBaselines } = await createHarness();
    expect(await loadBaselines({ machineKind, profileMaxHr: 180 })).toEqual({
      powerW: 100,
      cadence,
      speedKmh: 8,
      hr: 126,
    });
  },
);

test.each([
  [1, 1],
  [2, 2],
  [4, 4],
  [5, 4],
  [6, 5],
  [10, 8],
  [11, 9],
  [100, 80],
])('the nearest-rank 80th percentile of 1 to %i is %i', async (sampleCount, expectedW) => {
  const { storeRide, loadBaselines } = await createHarness();
  await storeRide(Array.from({ length: sampleCount }, (_, t) => ({ powerW: sampleCount - t })));
  expect((await loadBaselines()).powerW).toBe(expectedW);
});

test('leaves out zero and absent samples', async () => {
  const { storeRide, loadBaselines } = await createHarness();
  await storeRide([0, 0, 0, 0, undefined, 120, 180].map((powerW) => ({ powerW, cadence: 0 })));
  expect(await loadBaselines()).toMatchObject({ powerW: 180, cadence: 70 });
});

test('pools the samples of the last 5 sessions', async () => {
  const { storeRide, loadBaselines } = await createHarness();
  for (const powerW of [900, 150, 140, 130, 120, 110]) await storeRide([{ powerW }]);
  expect((await loadBaselines()).powerW).toBe(140);
});

test.each<Partial<Session>>([
  { source: 'imported' },
  { machineKind: 'rower' },
  { state: 'active' },
])('ignores a session with %o', async (overrides) => {
  const { storeRide, loadBaselines } = await createHarness();
  await storeRide([{ powerW: 300 }], overrides);
  expect((await loadBaselines()).powerW).toBe(100);
});

test.each(['saved', 'deleted', 'reloaded'] as const)(
  'reads no samples after a %s event',
  async (type) => {
    const { storeRide, loadBaselines, sessionChanges, failStatements } = await createHarness();
    await storeRide([{ powerW: 150 }]);
    sessionChanges.emit({ type, session: buildSession() });
    await jest.advanceTimersByTimeAsync(0);
    failStatements(/FROM sample/);
    expect((await loadBaselines()).powerW).toBe(150);
  },
);

test('runs no statement when an imported session is saved', async () => {
  const { connection, storeRide, emitSaved } = await createHarness();
  const session = await storeRide([{ powerW: 150 }], { source: 'imported' });
  connection.statementCount = 0;
  await emitSaved(session);
  expect(connection.statementCount).toBe(0);
});

test('includes a session whose saved event was lost', async () => {
  const { storeRide, emitSaved, loadBaselines } = await createHarness();
  await emitSaved(await storeRide([{ powerW: 150 }]));
  await storeRide([{ powerW: 200 }]);
  expect((await loadBaselines()).powerW).toBe(200);
});

test('excludes a session whose deleted event was lost', async () => {
  const { database, storeRide, emitSaved, loadBaselines } = await createHarness();
  const session = await storeRide([{ powerW: 150 }]);
  await emitSaved(session);
  await deleteSession(database, session.id);
  expect((await loadBaselines()).powerW).toBe(100);
});

test('calculates the baselines that could not be stored', async () => {
  const { storeRide, emitSaved, loadBaselines, failStatements } = await createHarness();
  failStatements(/INSERT INTO baseline/);
  await emitSaved(await storeRide([{ powerW: 150 }]));
  expect((await loadBaselines()).powerW).toBe(150);
});
