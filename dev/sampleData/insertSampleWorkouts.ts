import moment from 'moment';

import type { SqlExecutor } from '../../database/Database';
import { insertSamples } from '../../database/sampleRepository';
import { upsertSession } from '../../database/sessionRepository';
import type { Profile } from '../../domain/profile';
import { calculateSessionTotals } from '../../domain/session/totals';
import type { Sample, Session } from '../../domain/session/types';
import { getLocalDate, getUtcOffsetMin } from '../../utils/dates';
import { createRandom, type GetRandom } from './createRandom';
import { WORKOUT_PLANS, type WorkoutPlan } from './workoutPlans';

const ID_PREFIX = '5a3b1eda-0000-4000-8000-';
const WARM_UP_MIN = 4;
/** The chance of a workout on each weekday, from Sunday. */
const WORKOUT_CHANCES = [0.3, 0.8, 0.15, 0.75, 0.2, 0.3, 0.75];

/**
 * SQLite in a browser writes about 2 MB a second, and a year at 1 Hz takes 28 MB. So only the latest
 * two workouts of each plan have every sample. The others have just enough for their charts.
 */
const SPARSE_SAMPLE_INTERVAL_S = 12;

interface WorkoutCopy {
  startedAtMs: number;
  durationS: number;
  /** Scales speed and power. */
  fitnessFactor: number;
  isSparse: boolean;
}

interface Workout {
  session: Session;
  samples: Sample[];
}

/** Replaces the sample workouts with about three a week on `dates`, which are oldest first. */
export async function insertSampleWorkouts(
  executor: SqlExecutor,
  profile: Profile,
  dates: readonly string[],
): Promise<void> {
  const getRandom = createRandom(20_240_607);
  const startTimesMs = [...dates]
    .reverse()
    .filter(
      (date, index) => index === 0 || getRandom(0, 1) < (WORKOUT_CHANCES[moment(date).day()] ?? 0),
    )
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
      const durationS = Math.round(latest.session.durationS * getRandom(0.65, 1));
      const fitnessFactor = getRandom(0.97, 1.02) - (0.12 * index) / earlierStartsMs.length;
      await copyWorkout(executor, latest, {
        startedAtMs,
        durationS,
        fitnessFactor,
        isSparse: index > 0,
      });
    }
  }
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
    distanceM += (metrics.speedKmh ?? 0) / 3.6;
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
  { startedAtMs, durationS, fitnessFactor, isSparse }: WorkoutCopy,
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
  const intervalS = isSparse ? SPARSE_SAMPLE_INTERVAL_S : 1;
  // Sparse samples get no distance, because its jumps would read as record speeds.
  const distanceFactor = isSparse ? null : fitnessFactor;
  await upsertSession(executor, copy);
  await executor.runStatement(
    `INSERT INTO sample (session_id, t, timestamp_ms, speed_kmh, power_w, distance_m, cadence, hr,
       incline_pct, resistance)
     SELECT ?, t, timestamp_ms + ?, speed_kmh * ?, ROUND(power_w * ?), distance_m * ?, cadence, hr,
       incline_pct, resistance
     FROM sample WHERE session_id = ? AND t < ? AND t % ? = 0`,
    [
      copy.id,
      offsetMs,
      fitnessFactor,
      fitnessFactor,
      distanceFactor,
      session.id,
      durationS,
      intervalS,
    ],
  );
}
