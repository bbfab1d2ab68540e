import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Statistic } from '../../components/Statistic';
import { SPACING } from '../../context/theme';
import {
  calculateDeltaPct,
  type PeriodReport,
  type ProgressMetric,
} from '../../domain/progress/activity';
import { useFormatter } from '../../hooks/useFormatter';
import { formatSigned } from '../../utils/formatSigned';
import { formatTotal } from './formatTotal';

const NO_DELTA = '—';

export function PeriodComparison({
  report,
  metric,
}: {
  report: PeriodReport;
  metric: ProgressMetric;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = t(`progress.metrics.${metric}`);
  const previous = formatTotal(formatter, report.previousTotals, metric);
  const deltaPct = calculateDeltaPct(report.totals[metric], report.previousTotals[metric]);
  const formatPercent = (pct: number): string =>
    t('progress.percent', { value: formatter.formatNumber(pct) });

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="cardTitle" role="heading">
          {previous.unit === ''
            ? name
            : t('progress.metricWithUnit', { metric: name, unit: previous.unit })}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {t(`progress.previous.${report.period.unit}`, { value: previous.text })}
        </AppText>
      </View>
      <Statistic
        label={t('progress.versusPrevious')}
        value={
          deltaPct === undefined ? NO_DELTA : formatSigned(Math.round(deltaPct), formatPercent)
        }
        style={styles.delta}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  titles: { flexGrow: 1, flexBasis: 130, gap: SPACING.xs },
  delta: { marginLeft: 'auto', alignItems: 'flex-end' },
});
