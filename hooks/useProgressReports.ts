import type { UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountServicesContext';
import type { PeriodReport } from '../domain/progress/activity';
import type { Period } from '../domain/progress/periods';
import type { RecoveryDay } from '../domain/recovery/recoveryDay';
import type { DailyStrain } from '../domain/recovery/strain';
import { useLocalQuery } from './useLocalQuery';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/** Keeps the previous report on screen until the one for a new `period` has loaded. */
export function usePeriodReport(period: Period): UseQueryResult<PeriodReport> {
  const { progressReports } = useAccountServices();
  return useLocalQuery(['periodReport', period], () => progressReports.getPeriodReport(period), {
    keepsPreviousData: true,
  });
}

export function useRecoveryToday(): UseQueryResult<RecoveryDay> {
  const { progressReports } = useAccountServices();
  const { restingHr } = useProfile();
  const today = useToday();
  return useLocalQuery(['recovery', today, restingHr], () =>
    progressReports.getRecoveryDay(today, restingHr),
  );
}

export function useRecoveryTrend(): UseQueryResult<RecoveryDay[]> {
  const { progressReports } = useAccountServices();
  const { restingHr } = useProfile();
  const today = useToday();
  return useLocalQuery(['recoveryTrend', today, restingHr], () =>
    progressReports.getRecoveryTrend(today, restingHr),
  );
}

export function useStrainToday(): UseQueryResult<DailyStrain> {
  const { progressReports } = useAccountServices();
  const today = useToday();
  return useLocalQuery(['strain', today], () => progressReports.getDailyStrain(today));
}
