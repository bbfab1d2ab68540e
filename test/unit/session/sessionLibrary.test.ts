import type { SqlExecutor } from '../../../database/Database';
import {
  findOverlappingSession,
  listFinishedSessions,
  listUnfinishedSessions,
} from '../../../database/sessionRepository';
import type { MetricValues, Session } from '../../../domain/session/types';
import { SessionLibrary } from '../../../services/session/SessionLibrary';
import { buildSession, buildSessionWithSamples, storeSession } from '../../support/buildSession';
import { createTestContext } from '../../support/createTestContext';

async function createLibrary(sessions: Session[] = []) {
  const context = await createTestContext();
  for (const session of sessions) await storeSession(context.database, session);
  return { ...context, library: new SessionLibrary(context) };
}

async function storeSamples(durationS: number, getMetrics: (t: number) => MetricValues) {
  const context = await createLibrary();
  const { session, samples } = buildSessionWithSamples({ durationS }, getMetrics);
  await storeSession(context.database, session, samples);
  return { ...context, session, samples };
}

describe('sessions', () => {
  test('reads back every field', async () => {
    const { session } = buildSessionWithSamples({
      durationS: 3,
      modesUsed: ['quest', 'diagram'],
      programId: 'sprints',
      isDistanceEstimated: false,
      isKcalEstimated: true,
      strokeCount: 11,
      strideCount: 12.5,
      stepCount: 13,
      floorCount: 14,
      zoneDurationsS: [1, 2, 3, 4, 5],
      xp: 6,
      rivalsBeaten: 7,
      hcRecordId: 'record',
    });
    const { library } = await createLibrary([session]);
    expect(await library.getSession(session.id)).toEqual(session);
  });

  test('pages newest first through sessions with equal start times', async () => {
    const sessions = Array.from({ length: 60 }, (_, index) =>
      buildSession({ startedAtMs: Math.floor(index / 7) }),
    );
    const { library } = await createLibrary(sessions);
    const firstPage = await library.listSessions();
    const lastPage = await library.listSessions({ cursor: firstPage.nextCursor });
    expect([...firstPage.sessions, ...lastPage.sessions]).toEqual(sessions.reverse());
    expect(lastPage.nextCursor).toBeUndefined();
  });

  test('filters by machine kind', async () => {
    const rowerSession = buildSession({ machineKind: 'rower' });
    const { library } = await createLibrary([buildSession(), rowerSession]);
    expect(await library.listSessions({ machineKind: 'rower' })).toEqual({
      sessions: [rowerSession],
    });
  });

  test('neither lists nor deletes an unfinished session', async () => {
    const session = buildSession({ state: 'active' });
    const { library, database } = await createLibrary([session]);
    await library.deleteSession(session.id);
    expect(await library.listSessions()).toEqual({ sessions: [] });
    expect(await listUnfinishedSessions(database)).toEqual([session]);
  });

  test('deletes a session with its samples and announces it once', async () => {
    const { library, database, sessionChanges, session } = await storeSamples(3, () => ({}));
    const onChange = jest.fn();
    sessionChanges.subscribe(onChange);
    await Promise.all([library.deleteSession(session.id), library.deleteSession(session.id)]);
    expect(await database.getRows('SELECT * FROM sample')).toEqual([]);
    expect(onChange.mock.calls).toEqual([[{ type: 'deleted', session }]]);
  });

  test.each([
    [0, 10_000, false],
    [0, 10_001, true],
    [12_000, 13_000, true],
    [0, 30_000, true],
    [19_999, 30_000, true],
    [20_000, 30_000, false],
  ])(
    'reports an overlap of %i to %i ms with 10 to 20 s as %s',
    async (startMs, endMs, isOverlap) => {
      const session = buildSession({ startedAtMs: 10_000, durationS: 10 });
      const { database } = await createLibrary([session]);
      expect(await findOverlappingSession(database, startMs, endMs)).toEqual(
        isOverlap ? session : undefined,
      );
    },
  );
});

describe('query plans', () => {
  const cursor = { startedAtMs: 1, id: 'a' };

  test.each<[string, string, (executor: SqlExecutor) => Promise<unknown>]>([
    [
      'a History page',
      'session_by_start',
      (executor) => listFinishedSessions(executor, { cursor, limit: 30 }),
    ],
    [
      'the last sessions of a kind',
      'session_by_kind',
      (executor) =>
        listFinishedSessions(executor, { machineKind: 'bike', source: 'recorded', limit: 5 }),
    ],
    ['an overlap', 'session_by_start', (executor) => findOverlappingSession(executor, 1, 2)],
    ['unfinished sessions', 'session_unfinished', listUnfinishedSessions],
  ])('reads %s through %s without sorting', async (_description, indexName, runQuery) => {
    const { database } = await createLibrary();
    const getRows = jest.spyOn(database, 'getRows');
    await runQuery(database);
    const [sql, parameters] = getRows.mock.calls[0]!;
    expect(await database.getRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
      { detail: expect.stringContaining(`USING INDEX ${indexName}`) },
    ]);
  });
});

describe('samples', () => {
  test('reads back several insert batches, with absent metrics absent', async () => {
    const { library, session, samples } = await storeSamples(501, (t) => ({ inclinePct: t % 3 }));
    expect(await library.listSamples(session.id)).toStrictEqual(samples);
  });

  test('charts each second of a short session, and only the reported metrics', async () => {
    const { library, session } = await storeSamples(3, (t) => ({ powerW: [100, undefined, 0][t] }));
    expect(await library.getChartSeries(session.id)).toEqual({
      powerW: [{ t: 0, value: 100 }, { t: 1 }, { t: 2, value: 0 }],
    });
  });

  test.each([400, 401, 532, 3600])(
    'charts %i s in at most 400 points in time order',
    async (durationS) => {
      const { library, session } = await storeSamples(durationS, (t) =>
        t % 4 ? { powerW: t } : {},
      );
      const times = (await library.getChartSeries(session.id)).powerW!.map(({ t }) => t);
      expect(times.length).toBeLessThanOrEqual(400);
      expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
    },
  );

  test.each([
    ['peak', 900],
    ['trough', 0],
    ['gap', undefined],
  ])('keeps a %s of one second in an hour', async (_description, value) => {
    const { library, session } = await storeSamples(3600, (t) => ({
      powerW: t === 1234 ? value : 200,
    }));
    const points = (await library.getChartSeries(session.id)).powerW!;
    expect(points.filter((point) => point.value !== 200)).toEqual([
      { t: expect.closeTo(1234, -2), value },
    ]);
  });
});
