import type { MetricValues } from '../../../domain/session/types';
import type { LiveSession } from '../../../services/session/types';
import type { Formatter } from '../../../utils/Formatter';
import {
  describeCounters,
  describeDistance,
  describeEnergy,
  describeMetric,
  EFFORT_METRICS,
  getSourceMetric,
  type DisplayMetric,
  type LabeledQuantity,
} from '../metricDisplay';

/**
 * Returns every value that the machine reports, with the main value first. A setting that the
 * machine accepts but does not report has its last confirmed target.
 */
export function listDashboardValues(
  formatter: Formatter,
  { session, metrics, reportedMetrics }: LiveSession,
  confirmedTargets: MetricValues,
  hiddenMetric?: DisplayMetric,
): LabeledQuantity[] {
  function describeAvailable(candidates: readonly DisplayMetric[]): LabeledQuantity[] {
    return candidates.flatMap((metric) => {
      const sourceMetric = getSourceMetric(metric);
      const isReported = reportedMetrics.includes(sourceMetric);
      const value = isReported ? metrics[sourceMetric] : confirmedTargets[sourceMetric];
      if (metric === hiddenMetric || (!isReported && value === undefined)) return [];
      return [describeMetric(formatter, session.machineKind, metric, value)];
    });
  }

  const hasDistance = session.distanceM > 0 || reportedMetrics.includes('speedKmh');
  return [
    ...describeAvailable(EFFORT_METRICS[session.machineKind]),
    ...(hasDistance ? [describeDistance(formatter, session)] : []),
    ...describeCounters(formatter, session),
    describeEnergy(formatter, session),
    ...describeAvailable(['hr', 'inclinePct', 'resistance']),
  ];
}
