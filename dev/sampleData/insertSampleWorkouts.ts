import moment from 'moment';

import type { SqlExecutor } from '../../database/Database';
import { insertSamples } from '../../database/sampleRepository';
import { upsertSession } from '../../database/sessionRepository';
import type { Profile } from '../../domain/profile';
import { calculateSessionTotals } from '../../domain/session/totals';
import type { Sample, Session } from '../../domain/session/types';
import { getLocalDate, getUtcOffsetMin } from '../../utils/dates';
import { KMH_PER_M_PER_S } from '../../utils/units';
import { createRandom, type GetRandom } from './createRandom';
import { WORKOUT_PLANS, type WorkoutPlan } from './workoutPlans';

const ID_PREFIX = '5a3b1eda-0000-4000-8000-';
const WARM_UP_MIN = 4;
/** The chance of a workout on each weekday of the latest week, from Sunday. */
const WORKOUT_CHANCES = [0.3, 0.8, 0.15, 0.75, 0.2, 0.3, 0.75];

/**
 * The oldest workouts relative to the latest. Every workout has one sample a second, and SQLite in a
 * browser writes about 2 MB a second, so fewer and shorter workouts also keep the load fast.
 */
const INITIAL_FACTORS = { frequency: 0.4, duration: 0.38, fitness: 0.88 };

interface WorkoutCopy {
  startedAtMs: number;
  durationS: number;
  /** Scales speed and power. */
  fitnessFactor: number;
}

interface Workout {
  session: Session;
  samples: Sample[];
}

/** Replaces the sample workouts with up to three a week on `dates`, which are oldest first. */
export async function insertSampleWorkouts(
  executor: SqlExecutor,
  profile: Profile,
  dates: readonly string[],
): Promise<void> {
  const getRandom = createRandom(20_240_607);
  const startTimesMs = [...dates]
    .reverse()
    .filter((date, index) => {
      const chance =
        (WORKOUT_CHANCES[moment(date).day()] ?? 0) *
        getTrendFactor('frequency', index / dates.length);
      return index === 0 || getRandom(0, 1) < chance;
    })
    .map((date) => moment(date).hour(18).minute(getRandom(0, 60)).valueOf());
  await executor.runStatement('DELETE FROM session WHERE id LIKE ?', [`${ID_PREFIX}%`]);

  for (const [planIndex, plan] of WORKOUT_PLANS.entries()) {
    const [latestStartMs, ...earlierStartsMs] = startTimesMs.filter(
      (_, index) => index % WORKOUT_PLANS.length === planIndex,
    );
    if (latestStartMs === undefined) continue;
    const latest = buildWorkout(plan, profile, latestStartMs, getRandom);
    await upsertSession(executor, latest.session);
    await insertSamples(executor, latest.session.id, latest.samples);

    for (const [index, startedAtMs] of earlierStartsMs.entries()) {
      const ageFraction = (index + 1) / earlierStartsMs.length;
      const durationFactor = getTrendFactor('duration', ageFraction) * getRandom(0.9, 1);
      await copyWorkout(executor, latest, {
        startedAtMs,
        durationS: Math.round(latest.session.durationS * durationFactor),
        fitnessFactor: getTrendFactor('fitness', ageFraction) * getRandom(0.98, 1.03),
      });
    }
  }
}

/** Falls from 1 at `ageFraction` 0, the latest date, to the initial factor at 1, the oldest. */
function getTrendFactor(name: keyof typeof INITIAL_FACTORS, ageFraction: number): number {
  const initialFactor = INITIAL_FACTORS[name];
  return initialFactor + (1 - initialFactor) * (1 - ageFraction) ** 2;
}

function buildIdentity(
  startedAtMs: number,
): Pick<Session, 'id' | 'startedAtMs' | 'localDate' | 'utcOffsetMin'> {
  const localDate = getLocalDate(startedAtMs);
  return {
    id: `${ID_PREFIX}0000${localDate.replaceAll('-', '')}`,
    startedAtMs,
    localDate,
    utcOffsetMin: getUtcOffsetMin(startedAtMs),
  };
}

function buildWorkout(
  plan: WorkoutPlan,
  profile: Profile,
  startedAtMs: number,
  getRandom: GetRandom,
): Workout {
  const durationS = Math.round(plan.maxDurationMin * 60 - getRandom(0, 59));
  let hr = 0.48 * profile.maxHr;
  let noise = 0;
  let distanceM = 0;
  const samples = Array.from({ length: durationS }, (_, t): Sample => {
    const minute = Math.floor(t / 60);
    const effort =
      (plan.efforts[minute % plan.efforts.length] ?? 0) * Math.min(1, (minute + 1) / WARM_UP_MIN);
    noise = 0.85 * noise + getRandom(-0.15, 0.15);
    hr += (profile.maxHr * (0.53 + 0.4 * effort + 0.05 * noise) + t / 400 - hr) / 30;
    const metrics = plan.getMetrics(effort, noise);
    distanceM += (metrics.speedKmh ?? 0) / KMH_PER_M_PER_S;
    return {
      t,
      timestampMs: startedAtMs + (t + 1) * 1000,
      ...metrics,
      hr: Math.round(hr),
      distanceM,
    };
  });

  const settings = {
    machineKind: plan.machineKind,
    profileMaxHr: profile.maxHr,
    profileWeightKg: profile.weightKg,
  };
  const session: Session = {
    ...buildIdentity(startedAtMs),
    ...settings,
    ...calculateSessionTotals(samples, settings),
    source: 'recorded',
    deviceName: plan.deviceName,
    state: 'ended',
    modesUsed: ['dashboard'],
    xp: 0,
    rivalsBeaten: 0,
    hcSyncState: 'synced',
  };
  return { session, samples };
}

/** Copies the samples inside SQLite, which is much faster than binding each value. */
async function copyWorkout(
  executor: SqlExecutor,
  { session, samples }: Workout,
  { startedAtMs, durationS, fitnessFactor }: WorkoutCopy,
): Promise<void> {
  const offsetMs = startedAtMs - session.startedAtMs;
  const copiedSamples = samples.slice(0, durationS).map((sample) => ({
    ...sample,
    timestampMs: sample.timestampMs + offsetMs,
    speedKmh: sample.speedKmh && sample.speedKmh * fitnessFactor,
    powerW: sample.powerW && Math.round(sample.powerW * fitnessFactor),
    distanceM: sample.distanceM && sample.distanceM * fitnessFactor,
  }));
  const copy = {
    ...session,
    ...buildIdentity(startedAtMs),
    ...calculateSessionTotals(copiedSamples, session),
  };
  await upsertSession(executor, copy);
  await executor.runStatement(
    `INSERT INTO sample (session_id, t, timestamp_ms, speed_kmh, power_w, distance_m, cadence, hr,
       incline_pct, resistance)
     SELECT ?, t, timestamp_ms + ?, speed_kmh * ?, ROUND(power_w * ?), distance_m * ?, cadence, hr,
       incline_pct, resistance
     FROM sample WHERE session_id = ? AND t < ?`,
    [copy.id, offsetMs, fitnessFactor, fitnessFactor, fitnessFactor, session.id, durationS],
  );
}
