import type { Database } from '../../database/Database';
import { insertSamples } from '../../database/sampleRepository';
import { upsertSession } from '../../database/sessionRepository';
import { calculateSessionTotals } from '../../domain/session/totals';
import type { MetricValues, Sample, Session } from '../../domain/session/types';
import { getLocalDate, getUtcOffsetMin } from '../../utils/dates';

/** One hour before the time at which each Jest test starts. */
const DEFAULT_START_TIME_MS = Date.parse('2027-03-10T07:00:00Z');
const DEFAULT_METRICS: MetricValues = { speedKmh: 27, powerW: 150, cadence: 80, hr: 140 };

type MetricsSource = MetricValues | ((t: number) => MetricValues);

let sessionCount = 0;

/** Builds a finished 30-minute ride with a unique id. Its dates follow `startedAtMs`. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const { startedAtMs = DEFAULT_START_TIME_MS, durationS = 1800 } = overrides;
  sessionCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(sessionCount).padStart(12, '0')}`,
    source: 'recorded',
    deviceId: 'test-machine',
    deviceName: 'Studio Bike',
    machineKind: 'bike',
    state: 'ended',
    startedAtMs,
    endedAtMs: startedAtMs + durationS * 1000,
    localDate: getLocalDate(startedAtMs),
    utcOffsetMin: getUtcOffsetMin(startedAtMs),
    profileMaxHr: 190,
    profileWeightKg: 70,
    modesUsed: ['dashboard'],
    durationS,
    distanceM: durationS * 7.5,
    kcal: durationS * 0.15,
    zoneDurationsS: [0, 0, 0, 0, 0],
    xp: 0,
    rivalsBeaten: 0,
    hcSyncState: 'pending',
    ...overrides,
  };
}

/** Builds one sample per second. Distance follows the speed, and energy rises evenly. */
export function buildSamples(session: Session, source: MetricsSource = DEFAULT_METRICS): Sample[] {
  let distanceM = 0;
  return Array.from({ length: session.durationS }, (_, t) => {
    const metrics = typeof source === 'function' ? source(t) : source;
    distanceM += (metrics.speedKmh ?? 0) / 3.6;
    const timestampMs = session.startedAtMs + (t + 1) * 1000;
    const kcal = (session.kcal * (t + 1)) / session.durationS;
    return { t, timestampMs, ...metrics, distanceM, kcal };
  });
}

/** Builds a session whose distance, averages and zones are calculated from its samples. */
export function buildSessionWithSamples(overrides: Partial<Session> = {}, source?: MetricsSource) {
  const baseSession = buildSession(overrides);
  const samples = buildSamples(baseSession, source);
  const totals = calculateSessionTotals(samples, baseSession);
  const session: Session = { ...baseSession, ...totals, ...overrides };
  return { session, samples };
}

/** Writes to the database only, and emits no `sessionChanges` event. */
export function storeSession(
  database: Database,
  session: Session,
  samples: readonly Sample[] = [],
): Promise<void> {
  return database.runTransaction(async (executor) => {
    await upsertSession(executor, session);
    await insertSamples(executor, session.id, samples);
  });
}
