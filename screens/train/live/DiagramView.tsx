import { memo, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { ChartAxis } from '../../../components/charts/axes';
import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../context/theme';
import type { MachineKind } from '../../../domain/machine';
import type { InstantMetric } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { LiveSession } from '../../../services/session/types';
import { formatDuration } from '../../../utils/Formatter';
import { getChartMetric, MetricChart } from '../MetricChart';
import { describeMetric, EFFORT_METRICS, getSourceMetric } from '../metricDisplay';

const WINDOW_S = 120;

export function DiagramView({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const live = useLiveSession((liveSession) => liveSession);
  if (!live) return null;

  const [mainMetric, ...otherMetrics] = listDiagramMetrics(live);
  return (
    <>
      {mainMetric ? (
        <DiagramCard metric={mainMetric} live={live} />
      ) : (
        <EmptyState
          icon="pulse"
          title={t('live.diagram.emptyTitle')}
          message={t('live.diagram.emptyMessage')}
        />
      )}
      {children}
      {otherMetrics.map((metric) => (
        <DiagramCard key={metric} metric={metric} live={live} />
      ))}
    </>
  );
}

/** The machine's main metric is first. Heart rate is second, which is next to the zone band. */
function listDiagramMetrics({ session, reportedMetrics }: LiveSession): InstantMetric[] {
  const effortMetrics = new Set(EFFORT_METRICS[session.machineKind].map(getSourceMetric));
  const metrics = [...effortMetrics].filter((metric) => reportedMetrics.includes(metric));
  if (reportedMetrics.includes('hr')) metrics.splice(1, 0, 'hr');
  return metrics;
}

function DiagramCard({ metric, live }: { metric: InstantMetric; live: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { recentSamples, metrics } = live;
  const { machineKind } = live.session;
  const { label } = useMemo(
    () => describeMetric(formatter, machineKind, getChartMetric(metric, machineKind), undefined),
    [formatter, machineKind, metric],
  );
  const xAxis = useMemo(() => createTimeAxis(t('live.diagram.now')), [t]);

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <AppText aria-hidden variant="strong">
          {label}
        </AppText>
        <MetricChart
          metric={metric}
          machineKind={machineKind}
          points={recentSamples.map((sample, index) => ({
            x: index + 1 - recentSamples.length,
            y: sample[metric],
          }))}
          durationS={recentSamples.length}
          xAxis={xAxis}
          height={96}
          tickCount={2}
          isLastPointMarked={metrics[metric] !== undefined}
        />
      </View>
      <CurrentValue metric={metric} machineKind={machineKind} metricValue={metrics[metric]} />
    </Card>
  );
}

interface CurrentValueProps {
  metric: InstantMetric;
  machineKind: MachineKind;
  metricValue?: number;
}

const CurrentValue = memo(function CurrentValue({
  metric,
  machineKind,
  metricValue,
}: CurrentValueProps): ReactElement {
  const formatter = useFormatter();
  const chartMetric = getChartMetric(metric, machineKind);
  const { label, value, unit, text } = describeMetric(
    formatter,
    machineKind,
    chartMetric,
    metricValue,
  );
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.value}>
      <AppText variant="liveValue">{value}</AppText>
      <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {unit}
      </AppText>
      {metric === 'speedKmh' && machineKind === 'treadmill' && (
        <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.pace}>
          {formatter.formatPace(metricValue, machineKind).text}
        </AppText>
      )}
    </View>
  );
});

function createTimeAxis(nowLabel: string): ChartAxis {
  return {
    domain: [-WINDOW_S, 0],
    ticks: [
      { value: -WINDOW_S, label: `−${formatDuration(WINDOW_S)}` },
      { value: -WINDOW_S / 2, label: `−${formatDuration(WINDOW_S / 2)}` },
      { value: 0, label: nowLabel },
    ],
  };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  chart: { flex: 1, gap: 2 },
  value: { minWidth: 84, alignItems: 'center' },
  pace: { marginTop: SPACING.xs, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
