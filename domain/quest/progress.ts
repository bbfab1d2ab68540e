import { hasMovementMetric, isMoving } from '../session/metrics';
import type { MetricValues } from '../session/types';
import { countRivalsBeaten, getCurrentRival, XP_PER_SECOND } from './rivals';
import { advanceTurn, resolveTurn, type Turn } from './rotation';
import { calculateTarget, getGuidance, type Guidance, type TargetSettings } from './targets';

export interface QuestProgress {
  xp: number;
  /** Absent until the current rival's first second. */
  turn?: Turn;
}

/** What the quest asks for, and how the user's value compares with it. */
export interface Challenge {
  turn: Turn;
  target: number;
  value: number;
  guidance: Guidance;
}

/** Returns `undefined` when every quest metric is absent. */
export function getChallenge(
  progress: QuestProgress,
  metrics: MetricValues,
  settings: TargetSettings,
): Challenge | undefined {
  const turn = resolveTurn(progress.turn, metrics);
  const value = turn && metrics[turn.metric];
  if (turn === undefined || value === undefined) return undefined;
  const target = calculateTarget(turn.metric, getCurrentRival(progress.xp).level, settings);
  return { turn, target, value, guidance: getGuidance(value, target) };
}

/** Scores one active second. */
export function advanceQuest(
  progress: QuestProgress,
  metrics: MetricValues,
  settings: TargetSettings,
): QuestProgress {
  const challenge = getChallenge(progress, metrics, settings);
  if (challenge === undefined) return progress;
  // Power is absent until it exceeds zero, so a rotation that began at a standstill would skip it.
  const isAtStandstill = hasMovementMetric(metrics) && !isMoving(metrics);
  if (progress.turn === undefined && isAtStandstill) return progress;

  const xp = progress.xp + (challenge.guidance === 'hold' ? XP_PER_SECOND : 0);
  const isRivalBeaten = countRivalsBeaten(xp) > countRivalsBeaten(progress.xp);
  return isRivalBeaten ? { xp } : { xp, turn: advanceTurn(challenge.turn, metrics) };
}
