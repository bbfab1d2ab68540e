import type { TFunction } from 'i18next';

import type { MachineKind } from '../../domain/machine';
import type { InstantMetric, MetricValues, Session } from '../../domain/session/types';
import { formatDuration, type Formatter, type Quantity } from '../../utils/Formatter';

/** `pace` is another way to show `speedKmh`. */
export type DisplayMetric = InstantMetric | 'pace';

export interface LabeledQuantity extends Quantity {
  label: string;
}

/** The measures of effort, with the one that suits the machine best first. */
export const EFFORT_METRICS: Record<MachineKind, readonly DisplayMetric[]> = {
  treadmill: ['speedKmh', 'pace', 'cadence', 'powerW'],
  bike: ['powerW', 'speedKmh', 'cadence'],
  rower: ['pace', 'cadence', 'powerW', 'speedKmh'],
  elliptical: ['cadence', 'speedKmh', 'powerW'],
  stepClimber: ['cadence', 'powerW', 'speedKmh'],
  stairClimber: ['cadence', 'powerW', 'speedKmh'],
};

const COUNTERS = ['floorCount', 'stepCount', 'strideCount', 'strokeCount'] as const;

export function getSourceMetric(metric: DisplayMetric): InstantMetric {
  return metric === 'pace' ? 'speedKmh' : metric;
}

export function getSessionAverage(session: Session, metric: DisplayMetric): number | undefined {
  const averages: MetricValues = {
    speedKmh: session.avgSpeedKmh,
    powerW: session.avgPowerW,
    cadence: session.avgCadence,
    hr: session.avgHr,
  };
  return averages[getSourceMetric(metric)];
}

/** Returns the date and time that the clock showed where the session started. */
export function formatSessionStart(
  formatter: Formatter,
  { localDate, startedAtMs, utcOffsetMin }: Session,
): string {
  return `${formatter.formatDate(localDate)}, ${formatter.formatTime(startedAtMs, utcOffsetMin)}`;
}

export function describeMetric(
  formatter: Formatter,
  machineKind: MachineKind,
  metric: DisplayMetric,
  value: number | undefined,
): LabeledQuantity {
  const quantity =
    metric === 'pace'
      ? formatter.formatPace(value, machineKind)
      : formatter.formatMetric(metric, value, machineKind);
  return { ...quantity, label: getMetricLabel(formatter.options.t, machineKind, metric) };
}

export function describeDistance(
  formatter: Formatter,
  { distanceM, machineKind }: Session,
): LabeledQuantity {
  return {
    ...formatter.formatDistance(distanceM, machineKind),
    label: formatter.options.t('metrics.distance'),
  };
}

export function describeEnergy(formatter: Formatter, { kcal }: Session): LabeledQuantity {
  return { ...formatter.formatEnergy(kcal), label: formatter.options.t('metrics.kcal') };
}

/** Returns the distance, or the energy on a machine that covers none. */
export function describeMainTotal(formatter: Formatter, session: Session): LabeledQuantity {
  return session.distanceM > 0
    ? describeDistance(formatter, session)
    : describeEnergy(formatter, session);
}

export function describeDuration(formatter: Formatter, { durationS }: Session): LabeledQuantity {
  const value = formatDuration(durationS);
  return { label: formatter.options.t('metrics.time'), value, unit: '', text: value };
}

/** Returns the floors, steps, strides and strokes that the machine has counted. */
export function describeCounters(formatter: Formatter, session: Session): LabeledQuantity[] {
  return COUNTERS.filter((counter) => session[counter] !== undefined).map((counter) => {
    const value = formatter.formatNumber(session[counter]);
    return { label: formatter.options.t(`live.counters.${counter}`), value, unit: '', text: value };
  });
}

function getMetricLabel(t: TFunction, machineKind: MachineKind, metric: DisplayMetric): string {
  return metric === 'cadence' ? t(`live.cadenceNames.${machineKind}`) : t(`metrics.${metric}`);
}
