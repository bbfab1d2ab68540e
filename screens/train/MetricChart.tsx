import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createValueAxis } from '../../components/charts/axes';
import { LineChart, type LineChartProps } from '../../components/charts/LineChart';
import type { MachineKind } from '../../domain/machine';
import type { InstantMetric } from '../../domain/session/types';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration } from '../../utils/Formatter';
import { KM_PER_MILE } from '../../utils/units';
import { describeMetric, type DisplayMetric } from './metricDisplay';

/** `points` and `referenceValue` are in stored units, and `x` is in seconds. */
interface MetricChartProps extends Omit<LineChartProps, 'summary' | 'yAxis'> {
  metric: InstantMetric;
  machineKind: MachineKind;
  /** The time that `points` cover. */
  durationS: number;
  tickCount?: number;
}

/** Without these, the noise of a steady effort would look like intervals. */
const MIN_AXIS_SPANS: Record<DisplayMetric, number> = {
  speedKmh: 4,
  pace: 20,
  powerW: 50,
  cadence: 10,
  hr: 20,
  inclinePct: 4,
  resistance: 4,
};
/** Pace grows without bound as a flywheel stops, which would flatten the rest of the chart. */
const MAX_PLOTTED_PACE_S_PER_500M = 300;

/** A rower's speed is charted as pace. */
export function getChartMetric(metric: InstantMetric, machineKind: MachineKind): DisplayMetric {
  return metric === 'speedKmh' && machineKind === 'rower' ? 'pace' : metric;
}

/** A line chart of one workout metric, in the user's units. */
export function MetricChart({
  metric,
  machineKind,
  durationS,
  tickCount,
  points,
  referenceValue,
  ...chartProps
}: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chartMetric = getChartMetric(metric, machineKind);
  const isPace = chartMetric === 'pace';

  /** A standstill has no pace. */
  function isPlottable(value: number | undefined): value is number {
    return value !== undefined && !(isPace && value === 0);
  }

  function convertToAxisValue(value: number): number {
    // Pace is negated, so that faster is higher.
    if (isPace) return -Math.min(1800 / value, MAX_PLOTTED_PACE_S_PER_500M);
    const isMph = metric === 'speedKmh' && formatter.options.units === 'imperial';
    return isMph ? value / KM_PER_MILE : value;
  }

  function describeValues(values: readonly number[]): string {
    const { label } = describeMetric(formatter, machineKind, chartMetric, undefined);
    if (values.length === 0) return t('metricChart.emptySummary', { metric: label });
    return t('metricChart.summary', {
      metric: label,
      duration: formatDuration(durationS),
      min: describeMetric(formatter, machineKind, chartMetric, Math.min(...values)).text,
      max: describeMetric(formatter, machineKind, chartMetric, Math.max(...values)).text,
    });
  }

  const values = points.map(({ y }) => y).filter(isPlottable);
  const yAxis = createValueAxis(
    [...values, referenceValue].filter(isPlottable).map(convertToAxisValue),
    (value) => (isPace ? formatDuration(-value) : formatter.formatNumber(value)),
    { minSpan: MIN_AXIS_SPANS[chartMetric], tickCount },
  );

  return (
    <LineChart
      {...chartProps}
      summary={describeValues(values)}
      yAxis={yAxis}
      minYLabelLength={machineKind === 'rower' ? 4 : 3}
      points={points.map(({ x, y }) => ({
        x,
        y: isPlottable(y) ? convertToAxisValue(y) : undefined,
      }))}
      referenceValue={isPlottable(referenceValue) ? convertToAxisValue(referenceValue) : undefined}
    />
  );
}
