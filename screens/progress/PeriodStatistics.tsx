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

export function PeriodStatistics({
  report,
  metric,
}: {
  report: PeriodReport;
  metric: ProgressMetric;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value, unit } = formatTotal(formatter, report.totals, metric);
  const previous = formatTotal(formatter, report.previousTotals, metric);
  const deltaPct = calculateDeltaPct(report.totals[metric], report.previousTotals[metric]);
  const formatPercent = (pct: number): string =>
    t('progress.percent', { value: formatter.formatNumber(pct) });

  return (
    <View>
      <View style={styles.row}>
        <Statistic label={t(`progress.metrics.${metric}`)} value={value} unit={unit} />
        <Statistic
          label={t('progress.versusPrevious')}
          value={
            deltaPct === undefined ? NO_DELTA : formatSigned(Math.round(deltaPct), formatPercent)
          }
          style={styles.delta}
        />
      </View>
      <AppText variant="label" tone="secondaryText">
        {t(`progress.previous.${report.period.unit}`, { value: previous.text })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  delta: { alignItems: 'flex-end' },
});
