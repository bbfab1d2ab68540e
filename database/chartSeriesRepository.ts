import {
  INSTANT_METRICS,
  type ChartSeries,
  type InstantMetric,
  type SeriesPoint,
  type Session,
} from '../domain/session/types';
import type { SqlExecutor } from './Database';
import { SAMPLE_VALUE_COLUMNS } from './sampleRepository';

const MAX_POINT_COUNT = 400;
/** A bucket gives up to three points: its minimum, its maximum and a gap. */
const MAX_BUCKET_COUNT = Math.floor(MAX_POINT_COUNT / 3);

type Aggregate = 'min' | 'max' | 'first_t' | 'last_t' | 'gap_t';
type BucketRow = Record<`${InstantMetric}_${Aggregate}`, number | null>;

const AGGREGATE_LIST = INSTANT_METRICS.map((metric) => {
  const column = SAMPLE_VALUE_COLUMNS[metric];
  return `
    MIN(${column}) AS ${metric}_min,
    MAX(${column}) AS ${metric}_max,
    MIN(t) FILTER (WHERE ${column} IS NOT NULL) AS ${metric}_first_t,
    MAX(t) FILTER (WHERE ${column} IS NOT NULL) AS ${metric}_last_t,
    MIN(t) FILTER (WHERE ${column} IS NULL) AS ${metric}_gap_t`;
}).join(',');

/** Reduces each metric to at most 400 points in one scan, and keeps its extremes and gaps. */
export async function getChartSeries(
  executor: SqlExecutor,
  { id, durationS }: Session,
): Promise<ChartSeries> {
  const bucketSizeS = durationS <= MAX_POINT_COUNT ? 1 : Math.ceil(durationS / MAX_BUCKET_COUNT);
  // A bound number can arrive as REAL, and the bucket index needs an integer division.
  const buckets = await executor.getRows<BucketRow>(
    `SELECT t / CAST(? AS INTEGER) AS bucket_index, ${AGGREGATE_LIST}
     FROM sample WHERE session_id = ? GROUP BY bucket_index ORDER BY bucket_index`,
    [bucketSizeS, id],
  );

  const series: ChartSeries = {};
  for (const metric of INSTANT_METRICS) {
    const points: SeriesPoint[] = [];
    for (const bucket of buckets) {
      points.push(...listBucketPoints(bucket, metric, points.at(-1)?.value));
    }
    if (points.some(({ value }) => value !== undefined)) series[metric] = points;
  }
  return series;
}

/** The extremes go to the bucket's ends, and the one nearer to `previousValue` comes first. */
function listBucketPoints(
  bucket: BucketRow,
  metric: InstantMetric,
  previousValue: number | undefined,
): SeriesPoint[] {
  const min = bucket[`${metric}_min`];
  const max = bucket[`${metric}_max`];
  const firstT = bucket[`${metric}_first_t`];
  const lastT = bucket[`${metric}_last_t`];
  const gapT = bucket[`${metric}_gap_t`];

  const points: SeriesPoint[] = gapT === null ? [] : [{ t: gapT }];
  if (min === null || max === null || firstT === null || lastT === null) return points;

  const isFalling = previousValue !== undefined && previousValue > (min + max) / 2;
  points.push({ t: firstT, value: isFalling ? max : min });
  if (lastT > firstT) points.push({ t: lastT, value: isFalling ? min : max });
  return points.sort((first, second) => first.t - second.t);
}
