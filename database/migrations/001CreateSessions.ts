export const CREATE_SESSIONS_SQL = `
CREATE TABLE session (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL,
  -- Not a foreign key: forgetting a device keeps its sessions.
  device_id TEXT,
  device_name TEXT,
  machine_kind TEXT NOT NULL,
  -- A finished session is 'ended'. A discarded one has no row.
  state TEXT NOT NULL,
  started_at_ms INTEGER NOT NULL,
  ended_at_ms INTEGER,
  local_date TEXT NOT NULL,
  utc_offset_min INTEGER NOT NULL,
  profile_max_hr INTEGER NOT NULL,
  profile_weight_kg REAL NOT NULL,
  -- A JSON array, in order of last use.
  modes_used TEXT NOT NULL,
  program_id TEXT,
  duration_s INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  is_distance_estimated INTEGER,
  kcal REAL NOT NULL,
  is_kcal_estimated INTEGER,
  avg_speed_kmh REAL,
  avg_power_w REAL,
  avg_cadence REAL,
  avg_hr INTEGER,
  max_hr INTEGER,
  stroke_count REAL,
  stride_count REAL,
  step_count REAL,
  floor_count REAL,
  zone1_s INTEGER NOT NULL,
  zone2_s INTEGER NOT NULL,
  zone3_s INTEGER NOT NULL,
  zone4_s INTEGER NOT NULL,
  zone5_s INTEGER NOT NULL,
  xp INTEGER NOT NULL,
  rivals_beaten INTEGER NOT NULL,
  hc_sync_state TEXT NOT NULL,
  hc_record_id TEXT
) STRICT;

CREATE INDEX session_by_start ON session (started_at_ms, id);
CREATE INDEX session_by_kind ON session (machine_kind, started_at_ms, id);
CREATE INDEX session_by_local_date ON session (local_date);
CREATE INDEX session_unfinished ON session (started_at_ms) WHERE state <> 'ended';
CREATE INDEX session_unsynced ON session (started_at_ms)
  WHERE state = 'ended' AND source = 'recorded' AND hc_sync_state <> 'synced';

CREATE TABLE sample (
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  t INTEGER NOT NULL,
  timestamp_ms INTEGER NOT NULL,
  speed_kmh REAL,
  power_w REAL,
  cadence REAL,
  hr INTEGER,
  incline_pct REAL,
  resistance REAL,
  distance_m REAL,
  kcal REAL,
  PRIMARY KEY (session_id, t)
) STRICT, WITHOUT ROWID;
`;
