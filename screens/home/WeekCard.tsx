import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { SPACING } from '../../context/theme';
import type { ActivityTotals } from '../../domain/progress/activity';
import { getPeriod } from '../../domain/progress/periods';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { usePeriodReport } from '../../hooks/useProgressReports';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../train/joinDetails';
import { ActiveDays } from './ActiveDays';
import { HomeCard } from './HomeCard';

export function WeekCard({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { firstWeekday } = usePreferences();
  const query = usePeriodReport(getPeriod('week', today, firstWeekday));

  function describeWorkouts({ workoutCount, durationS, machineDistanceM }: ActivityTotals): string {
    if (workoutCount === 0) return t('home.emptyWeek');
    return joinDetails([
      t('home.workoutCount', { count: workoutCount }),
      formatter.formatHoursAndMinutes(durationS),
      machineDistanceM > 0 && formatter.formatDistance(machineDistanceM).text,
    ]);
  }

  return (
    <HomeCard index={2}>
      <QueryView query={query}>
        {(week) => (
          <>
            <View style={styles.titles}>
              <AppText variant="cardTitle" role="heading">
                {t('home.thisWeek')}
              </AppText>
              <AppText variant="label" tone="secondaryText">
                {describeWorkouts(week.totals)}
              </AppText>
            </View>
            <ActiveDays week={week} />
          </>
        )}
      </QueryView>
      <Button variant="outline" shape="pill" label={t('home.openProgress')} onPress={onOpen} />
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs },
});
