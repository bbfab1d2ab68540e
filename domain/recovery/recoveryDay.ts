import { addDays } from '../../utils/dates';
import type { DailyHealth } from '../health/dailyHealth';
import { getTrailingRange, isDateInRange } from '../health/intervals';
import {
  BASELINE_DAY_COUNT,
  listDeviations,
  listInputValues,
  MIN_BASELINE_READING_COUNT,
} from './baselines';
import {
  calculateRecovery,
  calculateStress,
  RECOVERY_INPUTS,
  type RecoveryInput,
} from './recoveryScore';

export type RecoveryDriver = { input: RecoveryInput } & (
  | { state: 'noReading' }
  | { state: 'noBaseline'; value: number; missingDayCount: number }
  | { state: 'ready'; value: number; baseline: number; contribution?: number }
);

export interface RecoveryDay {
  localDate: string;
  score?: number;
  stress?: number;
  /** One per input. */
  drivers: RecoveryDriver[];
}

/** `days` must cover `localDate` and the 30 days before it. */
export function calculateRecoveryDay(
  localDate: string,
  days: readonly DailyHealth[],
  profileRestingHr?: number,
): RecoveryDay {
  const day = days.find((candidate) => candidate.localDate === localDate) ?? { localDate };
  const baselineRange = getTrailingRange(addDays(localDate, -1), BASELINE_DAY_COUNT);
  const baselineDays = days.filter((candidate) =>
    isDateInRange(candidate.localDate, baselineRange),
  );
  const deviations = listDeviations(day, baselineDays, profileRestingHr);
  const { score, contributions } = calculateRecovery(deviations);

  const drivers = RECOVERY_INPUTS.map((input): RecoveryDriver => {
    const [value] = listInputValues([day], input);
    if (value === undefined) return { input, state: 'noReading' };

    const baseline = deviations.find((deviation) => deviation.input === input)?.baseline;
    if (baseline === undefined) {
      const readingCount = listInputValues(baselineDays, input).length;
      return {
        input,
        state: 'noBaseline',
        value,
        missingDayCount: MIN_BASELINE_READING_COUNT - readingCount,
      };
    }
    return { input, state: 'ready', value, baseline, contribution: contributions[input] };
  });
  return { localDate, score, stress: calculateStress(deviations), drivers };
}
