import type { MachineKind } from '../machine';

export const TRACKING_MODES = ['dashboard', 'diagram', 'quest'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export type SessionState =
  'connecting' | 'active' | 'paused' | 'reconnecting' | 'ended' | 'discarded';

/** `machine` is a console stop or pause, the safety key, or "Stop belt". */
export type PauseReason = 'user' | 'standstill' | 'machine';

export type EndReason = 'user' | 'linkLoss' | 'pauseTimeout' | 'processDeath';

export type HealthSyncState = 'pending' | 'synced' | 'failed' | 'off';

export const INSTANT_METRICS = [
  'speedKmh',
  'powerW',
  'cadence',
  'hr',
  'inclinePct',
  'resistance',
] as const;
export type InstantMetric = (typeof INSTANT_METRICS)[number];

/** An absent metric is `undefined`, never 0. */
export type MetricValues = Partial<Record<InstantMetric, number>>;

/** One active second. */
export interface Sample extends MetricValues {
  /** The zero-based index of the active second. */
  t: number;
  /** The wall-clock time at the end of that second. */
  timestampMs: number;
  /** The session's total at the end of that second, not the console's counter. */
  distanceM?: number;
  /** The session's total at the end of that second, not the console's counter. */
  kcal?: number;
}

/** Seconds in Z1 to Z5. */
export type ZoneDurationsS = readonly [number, number, number, number, number];

export interface Session {
  id: string;
  source: 'recorded' | 'imported';
  /** Absent for an imported session. */
  deviceId?: string;
  deviceName?: string;
  machineKind: MachineKind;
  state: SessionState;
  startedAtMs: number;
  /** The `timestampMs` of the last sample. */
  endedAtMs?: number;
  /** The calendar date at the start, as YYYY-MM-DD. The session counts toward this date. */
  localDate: string;
  /** Minutes east of UTC at the start. */
  utcOffsetMin: number;
  /** The profile's values at the start, so that later edits do not change the results. */
  profileMaxHr: number;
  profileWeightKg: number;
  /** In order of last use. A continued session reopens in the last one. */
  modesUsed: readonly TrackingMode[];
  programId?: string;
  /** Active seconds, which equals the sample count. */
  durationS: number;
  distanceM: number;
  /** True when `distanceM` is integrated from speed. Absent for an imported session. */
  isDistanceEstimated?: boolean;
  kcal: number;
  /** True when `kcal` is calculated from power or MET. Absent for an imported session. */
  isKcalEstimated?: boolean;
  avgSpeedKmh?: number;
  avgPowerW?: number;
  avgCadence?: number;
  avgHr?: number;
  maxHr?: number;
  strokeCount?: number;
  strideCount?: number;
  stepCount?: number;
  floorCount?: number;
  zoneDurationsS: ZoneDurationsS;
  xp: number;
  rivalsBeaten: number;
  hcSyncState: HealthSyncState;
  hcRecordId?: string;
}

/** Multiplies `field` by `factor`, up to `maxValue`, in the first `sampleCount` samples. */
export interface SampleCorrection {
  field: 'speedKmh' | 'distanceM' | 'kcal';
  factor: number;
  maxValue?: number;
  sampleCount: number;
}

/** A point without `value` is a gap, at which the line breaks. */
export interface SeriesPoint {
  t: number;
  value?: number;
}

/** A metric that no sample has is left out. */
export type ChartSeries = Partial<Record<InstantMetric, SeriesPoint[]>>;
