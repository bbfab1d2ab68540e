import { KMH_PER_M_PER_S } from '../../utils/units';
import type { MachineKind, MachineReading } from '../machine';

const COUNTER_NAMES = [
  'distanceM',
  'kcal',
  'strokeCount',
  'strideCount',
  'stepCount',
  'floorCount',
] as const;
type CounterName = (typeof COUNTER_NAMES)[number];

interface CounterValue {
  value: number;
  changedAtMs: number;
  /** True when the counter can have risen unobserved during a pause. */
  isOutdated?: boolean;
}

export interface Counters {
  /** The console's last values. */
  latest: Partial<Record<CounterName, CounterValue>>;
  /** The sum of each counter's increases. It is absent until the first increase. */
  totals: Partial<Record<CounterName, number>>;
  /** Estimates from before a counter's first value, which its first increase does not replace. */
  initialTotals: Partial<Record<CounterName, number>>;
}

/** A first value, a decrease and an impossible increase add nothing and become the new baseline. */
export function updateCounters(
  counters: Counters,
  reading: MachineReading,
  machineKind: MachineKind,
  timeMs: number,
): Counters {
  const latest = { ...counters.latest };
  const totals = { ...counters.totals };
  for (const name of COUNTER_NAMES) {
    const value = reading[name];
    const previous = latest[name];
    if (value === undefined) continue;
    latest[name] = {
      value,
      changedAtMs: value === previous?.value ? previous.changedAtMs : timeMs,
    };
    if (previous === undefined || previous.isOutdated) continue;

    const increase = value - previous.value;
    const elapsedS = (timeMs - previous.changedAtMs) / 1000;
    if (increase > 0 && increase <= getMaxIncrease(name, machineKind, elapsedS)) {
      totals[name] = (totals[name] ?? counters.initialTotals[name] ?? 0) + increase;
    }
  }
  return { ...counters, latest, totals };
}

/** The next value of each counter adds nothing and becomes its baseline. */
export function markCountersOutdated(counters: Counters): Counters {
  const latest: Counters['latest'] = {};
  for (const name of COUNTER_NAMES) {
    const previous = counters.latest[name];
    if (previous !== undefined) latest[name] = { ...previous, isOutdated: true };
  }
  return { ...counters, latest };
}

/** Forgets the distance counter. If it is reported again, it counts on from `distanceM`. */
export function dropDistanceCounter(counters: Counters, distanceM: number): Counters {
  return {
    latest: { ...counters.latest, distanceM: undefined },
    totals: { ...counters.totals, distanceM: undefined },
    initialTotals: { ...counters.initialTotals, distanceM },
  };
}

/** The constant term allows for consoles that count in coarse steps, such as 0.1 miles. */
function getMaxIncrease(name: CounterName, machineKind: MachineKind, elapsedS: number): number {
  switch (name) {
    case 'distanceM': {
      const maxSpeedKmh = machineKind === 'bike' ? 120 : 30;
      return 200 + (maxSpeedKmh * elapsedS) / KMH_PER_M_PER_S;
    }
    case 'kcal':
      return 5 + elapsedS;
    default:
      return 10 + 6 * elapsedS;
  }
}
