import { scaleLinear } from 'd3-scale';

import { formatDuration } from '../../utils/Formatter';

export interface ChartAxis {
  domain: readonly [min: number, max: number];
  ticks: readonly { value: number; label: string }[];
}

/** Convert axis values to SVG coordinates. */
export interface ChartScales {
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
}

interface ValueAxisOptions {
  includesZero?: boolean;
  /** The smallest extent of the domain, so that noise in a steady value does not fill the chart. */
  minSpan?: number;
  /** Approximate, because ticks fall on round numbers. */
  tickCount?: number;
}

const DURATION_STEPS_S = [5, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
const MAX_DURATION_TICK_COUNT = 4;

/** Returns an axis with round ticks that contains `values`. */
export function createValueAxis(
  values: readonly number[],
  formatTick: (value: number) => string,
  { includesZero = false, tickCount = 3, minSpan = tickCount }: ValueAxisOptions = {},
): ChartAxis {
  const domainValues = includesZero || values.length === 0 ? [0, ...values] : values;
  const minValue = Math.min(...domainValues);
  const maxValue = Math.max(...domainValues);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  // The axis extends below zero only for a negative value.
  const min = minValue < 0 ? minValue - padding : Math.max(0, minValue - padding);
  const max = Math.max(maxValue, min + minSpan);

  const scale = scaleLinear().domain([min, max]).nice(tickCount);
  const [roundMin = min, roundMax = max] = scale.domain();
  return {
    domain: [roundMin, roundMax],
    ticks: scale.ticks(tickCount).map((value) => ({ value, label: formatTick(value) })),
  };
}

/** Returns an axis from 0 to `durationS`, with ticks at round seconds, minutes or hours. */
export function createDurationAxis(durationS: number): ChartAxis {
  const minStepS = durationS / MAX_DURATION_TICK_COUNT;
  const stepS =
    DURATION_STEPS_S.find((step) => step > minStepS) ?? (Math.floor(minStepS / 3600) + 1) * 3600;
  return {
    domain: [0, durationS],
    ticks: Array.from({ length: Math.floor(durationS / stepS) + 1 }, (_, index) => ({
      value: index * stepS,
      label: formatDuration(index * stepS),
    })),
  };
}
