import type { MetricValues } from '../session/types';
import { QUEST_METRICS, type QuestMetric } from './baselines';

const TURN_DURATION_S = 60;

/** The period in which one metric is the target. */
export interface Turn {
  metric: QuestMetric;
  remainingS: number;
}

/** Returns the turn that applies to `metrics`, or `undefined` when every quest metric is absent. */
export function resolveTurn(turn: Turn | undefined, metrics: MetricValues): Turn | undefined {
  if (turn === undefined) return startTurn(QUEST_METRICS, metrics);
  return metrics[turn.metric] === undefined ? getNextTurn(turn, metrics) : turn;
}

/** The same metric has the next turn too when no other is reported. */
export function getNextTurn(turn: Turn, metrics: MetricValues): Turn | undefined {
  const nextIndex = QUEST_METRICS.indexOf(turn.metric) + 1;
  return startTurn(
    [...QUEST_METRICS.slice(nextIndex), ...QUEST_METRICS.slice(0, nextIndex)],
    metrics,
  );
}

export function advanceTurn(turn: Turn, metrics: MetricValues): Turn | undefined {
  return turn.remainingS > 1
    ? { ...turn, remainingS: turn.remainingS - 1 }
    : getNextTurn(turn, metrics);
}

function startTurn(candidates: readonly QuestMetric[], metrics: MetricValues): Turn | undefined {
  const metric = candidates.find((candidate) => metrics[candidate] !== undefined);
  return metric && { metric, remainingS: TURN_DURATION_S };
}
