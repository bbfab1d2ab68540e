import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createDurationAxis } from '../../../components/charts/axes';
import { ReferenceLegend } from '../../../components/charts/ReferenceLegend';
import { QueryView } from '../../../components/QueryView';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import {
  INSTANT_METRICS,
  type InstantMetric,
  type SeriesPoint,
  type Session,
} from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { getChartMetric, MetricChart } from '../MetricChart';
import { describeMetric, getSessionAverage } from '../metricDisplay';

interface ChartCardProps {
  session: Session;
  metric: InstantMetric;
  points?: readonly SeriesPoint[];
}

export function SessionCharts({ session }: { session: Session }): ReactElement {
  const { sessionLibrary } = useAccountServices();
  const query = useLocalQuery(['chartSeries', session.id], () =>
    sessionLibrary.getChartSeries(session.id),
  );
  return (
    <QueryView query={query}>
      {(series) =>
        INSTANT_METRICS.map((metric) => (
          <ChartCard key={metric} session={session} metric={metric} points={series[metric]} />
        ))
      }
    </QueryView>
  );
}

/** A metric that was absent or zero throughout, such as the incline of a level run, has no chart. */
function ChartCard({ session, metric, points = [] }: ChartCardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (points.every(({ value = 0 }) => value === 0)) return null;

  const { machineKind, durationS } = session;
  const chartMetric = getChartMetric(metric, machineKind);
  const averageValue = getSessionAverage(session, metric);
  const { label, unit, value } = describeMetric(formatter, machineKind, chartMetric, averageValue);

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading">
          {label}{' '}
          <AppText variant="label" tone="secondaryText">
            {unit}
          </AppText>
        </AppText>
        {averageValue !== undefined && <ReferenceLegend label={t('summary.average', { value })} />}
      </View>
      <MetricChart
        metric={metric}
        machineKind={machineKind}
        points={points.map((point) => ({ x: point.t, y: point.value }))}
        durationS={durationS}
        xAxis={createDurationAxis(durationS)}
        referenceValue={averageValue}
        height={140}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
