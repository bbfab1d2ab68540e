import type { MachineKind } from '../../domain/machine';
import { HALF_MARATHON_M, MARATHON_M, type EffortCategory } from '../../domain/records/categories';
import { formatDuration, type Formatter } from '../../utils/Formatter';
import { M_PER_MILE } from '../../utils/units';

export function getEffortTitle(
  formatter: Formatter,
  machineKind: MachineKind,
  category: EffortCategory,
): string {
  const { t } = formatter.options;
  switch (category.type) {
    case 'distance':
      return t('records.categories.distance', {
        distance: getDistanceName(formatter, machineKind, category.distanceM),
      });
    case 'power':
      return t('records.categories.power', {
        duration: formatter.formatHoursAndMinutes(category.durationS),
      });
    case 'duration':
      return t('records.categories.duration');
  }
}

export function formatEffortValue(
  formatter: Formatter,
  machineKind: MachineKind,
  category: EffortCategory,
  value: number,
): string {
  return category.type === 'power'
    ? formatter.formatMetric('powerW', value, machineKind).text
    : formatDuration(value);
}

/** A race distance has the same name in both unit systems. */
function getDistanceName(
  formatter: Formatter,
  machineKind: MachineKind,
  distanceM: number,
): string {
  const { t } = formatter.options;
  if (distanceM === M_PER_MILE) return t('records.distances.mile');
  if (distanceM === HALF_MARATHON_M) return t('records.distances.halfMarathon');
  if (distanceM === MARATHON_M) return t('records.distances.marathon');
  if (machineKind === 'rower') return formatter.formatDistance(distanceM, machineKind).text;
  return `${formatter.formatNumber(distanceM / 1000)} ${t('units.km')}`;
}
