import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BarChart, type Bar } from '../../components/charts/BarChart';
import type { UnitSystem } from '../../domain/profile';
import {
  ACTIVE_DAY_MIN_DURATION_S,
  ACTIVE_DAY_MIN_STEP_COUNT,
  type ActivityTotals,
  type PeriodReport,
  type ProgressMetric,
} from '../../domain/progress/activity';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { M_PER_MILE } from '../../utils/units';
import { DistanceLegend } from './DistanceLegend';
import { formatTotal } from './formatTotal';
import { formatAxisLabel, formatPeriodName } from './periodLabels';

function getBarValues(
  totals: ActivityTotals,
  metric: ProgressMetric,
  units: UnitSystem,
): Pick<Bar, 'value' | 'stackedValue'> {
  if (metric !== 'distanceM') return { value: totals[metric], stackedValue: 0 };
  const unitLengthM = units === 'metric' ? 1000 : M_PER_MILE;
  return {
    value: totals.machineDistanceM / unitLengthM,
    stackedValue: totals.walkRunDistanceM / unitLengthM,
  };
}

/** Give it a new `key` for each period, so that the selection is cleared. */
export function PeriodChart({
  report,
  metric,
}: {
  report: PeriodReport;
  metric: ProgressMetric;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [pressedIndex, setPressedIndex] = useState<number>();
  // The chart of a day ends with that day, after six days of context.
  const selectedIndex =
    pressedIndex ?? (report.period.unit === 'day' ? report.bars.length - 1 : undefined);

  const bars = report.bars.map(({ period, totals }, index) => ({
    ...getBarValues(totals, metric, formatter.options.units),
    totals,
    axisLabel: formatAxisLabel(formatter, report.period.unit, period.firstDate, index),
    description: t('progress.barValue', {
      period: formatPeriodName(formatter, period, today),
      value: formatTotal(formatter, totals, metric).text,
    }),
  }));
  const selectedBar = selectedIndex === undefined ? undefined : bars[selectedIndex];
  const hint = t(report.totals[metric] > 0 ? 'progress.tapHint' : 'progress.empty');

  return (
    <>
      <BarChart
        summary={t('progress.chartSummary', {
          metric: t(`progress.metrics.${metric}`),
          period: formatPeriodName(formatter, report.period, today),
          total: formatTotal(formatter, report.totals, metric).text,
        })}
        bars={bars}
        formatTick={(value) => formatter.formatNumber(value)}
        selectedIndex={selectedIndex}
        onPressBar={(index) => setPressedIndex(index === pressedIndex ? undefined : index)}
      />
      <AppText variant="label" tone={selectedBar ? 'text' : 'secondaryText'} isCentered>
        {selectedBar?.description ?? hint}
      </AppText>
      {metric === 'distanceM' && <DistanceLegend totals={(selectedBar ?? report).totals} />}
      {metric === 'activeDayCount' && (
        <AppText variant="label" tone="secondaryText" isCentered>
          {t('progress.activeDayRule', {
            minutes: ACTIVE_DAY_MIN_DURATION_S / 60,
            steps: formatter.formatNumber(ACTIVE_DAY_MIN_STEP_COUNT),
          })}
        </AppText>
      )}
    </>
  );
}
