import type { MachineKind } from '../machine';

/** In rotation order. */
export const QUEST_METRICS = ['powerW', 'cadence', 'speedKmh', 'hr'] as const;
export type QuestMetric = (typeof QUEST_METRICS)[number];

export type Baselines = Record<QuestMetric, number>;

export const BASELINE_PERCENTILE = 80;
export const BASELINE_SESSION_COUNT = 5;

const DEFAULT_HR_PCT = 70;

/** Each default applies to a metric that has no history on this kind of machine. */
export function getDefaultBaselines(machineKind: MachineKind, maxHr: number): Baselines {
  return {
    powerW: 100,
    cadence: machineKind === 'rower' ? 24 : 70,
    speedKmh: 8,
    hr: (maxHr * DEFAULT_HR_PCT) / 100,
  };
}
