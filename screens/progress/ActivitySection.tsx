import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { QueryView } from '../../components/QueryView';
import type { HealthDataType } from '../../domain/preferences';
import type { ProgressMetric } from '../../domain/progress/activity';
import { getPeriod, PERIOD_UNITS, type PeriodUnit } from '../../domain/progress/periods';
import { useNeedsHealthSetup } from '../../hooks/useHealthAccess';
import { usePreferences } from '../../hooks/usePreferences';
import { usePeriodReport } from '../../hooks/useProgressReports';
import { useToday } from '../../hooks/useToday';
import { MetricSelector } from './MetricSelector';
import { PeriodChart } from './PeriodChart';
import { PeriodComparison } from './PeriodComparison';
import { PeriodPager } from './PeriodPager';

const IMPORTED_TYPES: Record<ProgressMetric, HealthDataType[]> = {
  workoutCount: [],
  stepCount: ['steps'],
  distanceM: ['distance'],
  activeDayCount: ['steps'],
};

export function ActivitySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { firstWeekday } = usePreferences();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [metric, setMetric] = useState<ProgressMetric>('workoutCount');
  // Absent on the current period, which then follows `today` across midnight.
  const [pastDate, setPastDate] = useState<string>();
  const period = getPeriod(unit, pastDate ?? today, firstWeekday);
  const query = usePeriodReport(period);
  const needsHealthSetup = useNeedsHealthSetup(IMPORTED_TYPES[metric]);

  return (
    <>
      <ChoiceGroup
        label={t('progress.period')}
        choices={PERIOD_UNITS.map((value) => ({ value, label: t(`progress.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodPager
        period={period}
        onChange={({ lastDate }) => setPastDate(lastDate < today ? lastDate : undefined)}
      />
      <QueryView query={query}>
        {(report) => (
          <>
            <MetricSelector totals={report.totals} value={metric} onChange={setMetric} />
            <Card>
              <PeriodComparison report={report} metric={metric} />
              <PeriodChart
                key={`${report.period.unit}/${report.period.firstDate}`}
                report={report}
                metric={metric}
              />
            </Card>
          </>
        )}
      </QueryView>
      {period.lastDate < today && (
        <Button
          variant="outline"
          label={t('progress.backToToday')}
          onPress={() => setPastDate(undefined)}
        />
      )}
      {needsHealthSetup && (
        <Banner
          icon="footsteps-outline"
          title={t('progress.connectTitle')}
          message={t('progress.connectMessage')}
          action={{
            label: t('common.openSettings'),
            onPress: () => navigation.navigate('HealthConnect'),
          }}
        />
      )}
    </>
  );
}
