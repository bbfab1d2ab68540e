import type { Session, TrackingMode } from '../domain/session/types';

/** A row of the `session` table. */
export interface SessionRow {
  id: string;
  source: Session['source'];
  device_id: string | null;
  device_name: string | null;
  machine_kind: Session['machineKind'];
  state: Session['state'];
  started_at_ms: number;
  ended_at_ms: number | null;
  local_date: string;
  utc_offset_min: number;
  profile_max_hr: number;
  profile_weight_kg: number;
  modes_used: string;
  program_id: string | null;
  duration_s: number;
  distance_m: number;
  is_distance_estimated: number | null;
  kcal: number;
  is_kcal_estimated: number | null;
  avg_speed_kmh: number | null;
  avg_power_w: number | null;
  avg_cadence: number | null;
  avg_hr: number | null;
  max_hr: number | null;
  stroke_count: number | null;
  stride_count: number | null;
  step_count: number | null;
  floor_count: number | null;
  zone1_s: number;
  zone2_s: number;
  zone3_s: number;
  zone4_s: number;
  zone5_s: number;
  xp: number;
  rivals_beaten: number;
  hc_sync_state: Session['hcSyncState'];
  hc_record_id: string | null;
}

export function convertSessionToRow(session: Session): SessionRow {
  return {
    id: session.id,
    source: session.source,
    device_id: session.deviceId ?? null,
    device_name: session.deviceName ?? null,
    machine_kind: session.machineKind,
    state: session.state,
    started_at_ms: session.startedAtMs,
    ended_at_ms: session.endedAtMs ?? null,
    local_date: session.localDate,
    utc_offset_min: session.utcOffsetMin,
    profile_max_hr: session.profileMaxHr,
    profile_weight_kg: session.profileWeightKg,
    modes_used: JSON.stringify(session.modesUsed),
    program_id: session.programId ?? null,
    duration_s: session.durationS,
    distance_m: session.distanceM,
    is_distance_estimated: encodeBoolean(session.isDistanceEstimated),
    kcal: session.kcal,
    is_kcal_estimated: encodeBoolean(session.isKcalEstimated),
    avg_speed_kmh: session.avgSpeedKmh ?? null,
    avg_power_w: session.avgPowerW ?? null,
    avg_cadence: session.avgCadence ?? null,
    avg_hr: session.avgHr ?? null,
    max_hr: session.maxHr ?? null,
    stroke_count: session.strokeCount ?? null,
    stride_count: session.strideCount ?? null,
    step_count: session.stepCount ?? null,
    floor_count: session.floorCount ?? null,
    zone1_s: session.zoneDurationsS[0],
    zone2_s: session.zoneDurationsS[1],
    zone3_s: session.zoneDurationsS[2],
    zone4_s: session.zoneDurationsS[3],
    zone5_s: session.zoneDurationsS[4],
    xp: session.xp,
    rivals_beaten: session.rivalsBeaten,
    hc_sync_state: session.hcSyncState,
    hc_record_id: session.hcRecordId ?? null,
  };
}

export function convertRowToSession(row: SessionRow): Session {
  return {
    id: row.id,
    source: row.source,
    deviceId: row.device_id ?? undefined,
    deviceName: row.device_name ?? undefined,
    machineKind: row.machine_kind,
    state: row.state,
    startedAtMs: row.started_at_ms,
    endedAtMs: row.ended_at_ms ?? undefined,
    localDate: row.local_date,
    utcOffsetMin: row.utc_offset_min,
    profileMaxHr: row.profile_max_hr,
    profileWeightKg: row.profile_weight_kg,
    modesUsed: JSON.parse(row.modes_used) as TrackingMode[],
    programId: row.program_id ?? undefined,
    durationS: row.duration_s,
    distanceM: row.distance_m,
    isDistanceEstimated: decodeBoolean(row.is_distance_estimated),
    kcal: row.kcal,
    isKcalEstimated: decodeBoolean(row.is_kcal_estimated),
    avgSpeedKmh: row.avg_speed_kmh ?? undefined,
    avgPowerW: row.avg_power_w ?? undefined,
    avgCadence: row.avg_cadence ?? undefined,
    avgHr: row.avg_hr ?? undefined,
    maxHr: row.max_hr ?? undefined,
    strokeCount: row.stroke_count ?? undefined,
    strideCount: row.stride_count ?? undefined,
    stepCount: row.step_count ?? undefined,
    floorCount: row.floor_count ?? undefined,
    zoneDurationsS: [row.zone1_s, row.zone2_s, row.zone3_s, row.zone4_s, row.zone5_s],
    xp: row.xp,
    rivalsBeaten: row.rivals_beaten,
    hcSyncState: row.hc_sync_state,
    hcRecordId: row.hc_record_id ?? undefined,
  };
}

function encodeBoolean(value: boolean | undefined): number | null {
  return value === undefined ? null : Number(value);
}

function decodeBoolean(value: number | null): boolean | undefined {
  return value === null ? undefined : value === 1;
}
