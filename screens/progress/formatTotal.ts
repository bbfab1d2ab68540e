import type { ActivityTotals, ProgressMetric } from '../../domain/progress/activity';
import type { Formatter, Quantity } from '../../utils/Formatter';

export function formatTotal(
  formatter: Formatter,
  totals: ActivityTotals,
  metric: ProgressMetric,
): Quantity {
  if (metric === 'distanceM') return formatter.formatDistance(totals.distanceM);
  const value = formatter.formatNumber(totals[metric]);
  return { value, unit: '', text: value };
}
