import { type ReactElement, useMemo } from 'react';

import { type ChartAxis, createValueAxis } from '../../components/charts/axes';
import { LineChart, type LineChartProps } from '../../components/charts/LineChart';
import type { MachineKind } from '../../domain/machine';
import type { InstantMetric } from '../../domain/session/types';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration, type Formatter } from '../../utils/Formatter';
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
  const formatter = useFormatter();
  const chartMetric = getChartMetric(metric, machineKind);
  const convertToAxisValue = createAxisConverter(formatter, chartMetric);
  const axisPoints = points.map(({ x, y }) => ({ x, y: convertToAxisValue(y) }));
  const axisReferenceValue = convertToAxisValue(referenceValue);
  const values = points.map(({ y }) => y).filter((y) => isPlottable(chartMetric, y));
  const minValue = values.length > 0 ? Math.min(...values) : undefined;
  const maxValue = values.length > 0 ? Math.max(...values) : undefined;

  // A live chart renders each second, while its extremes rarely change.
  const yAxis = useMemo(
    () => createMetricAxis(formatter, chartMetric, [minValue, maxValue, referenceValue], tickCount),
    [formatter, chartMetric, minValue, maxValue, referenceValue, tickCount],
  );
  const summary = useMemo(() => {
    const min = describeMetric(formatter, machineKind, chartMetric, minValue);
    const max = describeMetric(formatter, machineKind, chartMetric, maxValue);
    const { t } = formatter.options;
    if (minValue === undefined) return t('metricChart.emptySummary', { metric: min.label });
    const duration = formatDuration(durationS);
    return t('metricChart.summary', { metric: min.label, duration, min: min.text, max: max.text });
  }, [formatter, machineKind, chartMetric, durationS, minValue, maxValue]);

  return (
    <LineChart
      {...chartProps}
      summary={summary}
      yAxis={yAxis}
      minYLabelLength={machineKind === 'rower' ? 4 : 3}
      points={axisPoints}
      referenceValue={axisReferenceValue}
    />
  );
}

/** A standstill has no pace. */
function isPlottable(metric: DisplayMetric, value: number | undefined): value is number {
  return value !== undefined && !(metric === 'pace' && value === 0);
}

function createAxisConverter(
  formatter: Formatter,
  metric: DisplayMetric,
): (value: number | undefined) => number | undefined {
  const isMph = metric === 'speedKmh' && formatter.options.units === 'imperial';
  return (value) => {
    if (!isPlottable(metric, value)) return undefined;
    // Pace is negated, so that faster is higher.
    if (metric === 'pace') return -Math.min(1800 / value, MAX_PLOTTED_PACE_S_PER_500M);
    return isMph ? value / KM_PER_MILE : value;
  };
}

function createMetricAxis(
  formatter: Formatter,
  metric: DisplayMetric,
  values: readonly (number | undefined)[],
  tickCount?: number,
): ChartAxis {
  const convertToAxisValue = createAxisConverter(formatter, metric);
  return createValueAxis(
    values.flatMap((value) => convertToAxisValue(value) ?? []),
    (value) => (metric === 'pace' ? formatDuration(-value) : formatter.formatNumber(value)),
    { minSpan: MIN_AXIS_SPANS[metric], tickCount },
  );
}
