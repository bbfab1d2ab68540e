import { clampNumber } from '../../utils/numbers';
import { calculateMean, calculateSum } from '../../utils/statistics';

export const RECOVERY_INPUTS = ['hrv', 'restingHr', 'sleep'] as const;
export type RecoveryInput = (typeof RECOVERY_INPUTS)[number];

export type RecoveryBand = 'low' | 'moderate' | 'high';

/** The score of a day on which every input equals its baseline. */
export const NEUTRAL_SCORE = 70;
export const MAX_SCORE = 100;
export const NEUTRAL_STRESS = 30;
export const MAX_STRESS = 100;

const INPUT_WEIGHTS: Record<RecoveryInput, number> = { hrv: 0.4, restingHr: 0.3, sleep: 0.3 };
const MIN_INPUT_COUNT = 2;
const SCORE_PER_Z = 20;
const STRESS_PER_Z = 25;
const MAX_STRESS_Z = 3;
const USUAL_STRESS_TOLERANCE = 10;

/** One input of one day, in ms, bpm or minutes. */
export interface InputDeviation {
  input: RecoveryInput;
  value: number;
  baseline: number;
  /** Positive means better recovered, for every input. */
  zScore: number;
}

export interface Recovery {
  /** Absent with fewer than two inputs. */
  score?: number;
  /** The signed points that each input adds to `NEUTRAL_SCORE`. Empty without a score. */
  contributions: Partial<Record<RecoveryInput, number>>;
}

export function calculateRecovery(deviations: readonly InputDeviation[]): Recovery {
  const contributions: Recovery['contributions'] = {};
  if (deviations.length < MIN_INPUT_COUNT) return { contributions };

  const totalWeight = calculateSum(deviations.map(({ input }) => INPUT_WEIGHTS[input]));
  for (const { input, zScore } of deviations) {
    const componentScore = clampNumber(NEUTRAL_SCORE + SCORE_PER_Z * zScore, 0, MAX_SCORE);
    contributions[input] = (INPUT_WEIGHTS[input] / totalWeight) * (componentScore - NEUTRAL_SCORE);
  }
  return {
    score: Math.round(NEUTRAL_SCORE + calculateSum(Object.values(contributions))),
    contributions,
  };
}

export function getRecoveryBand(score: number): RecoveryBand {
  if (score <= 33) return 'low';
  return score <= 66 ? 'moderate' : 'high';
}

/** Returns `undefined` when neither HRV nor resting heart rate exists. */
export function calculateStress(deviations: readonly InputDeviation[]): number | undefined {
  const zScores = deviations
    .filter(({ input }) => input !== 'sleep')
    .map(({ zScore }) => clampNumber(zScore, -MAX_STRESS_Z, MAX_STRESS_Z));
  if (zScores.length === 0) return undefined;
  return Math.round(
    clampNumber(NEUTRAL_STRESS - STRESS_PER_Z * calculateMean(zScores), 0, MAX_STRESS),
  );
}

export function getStressLevel(stress: number): 'lower' | 'usual' | 'higher' {
  if (Math.abs(stress - NEUTRAL_STRESS) <= USUAL_STRESS_TOLERANCE) return 'usual';
  return stress < NEUTRAL_STRESS ? 'lower' : 'higher';
}
