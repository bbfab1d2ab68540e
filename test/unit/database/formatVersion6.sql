-- A backup in format version 6. Without backup_info it is the phone database. Never edit this file.
PRAGMA application_id = 1400138092;
PRAGMA user_version = 6;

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
INSERT INTO session VALUES ('ride', 'recorded', 'belt', 'Studio Bike', 'bike', 'ended', 1803884400000, 1803884403000, '2027-03-01', 0, 190, 70, '["dashboard"]', NULL, 3, 22.5, NULL, 0.44999999999999996, NULL, 27, 150, 80, 140, 140, NULL, NULL, NULL, NULL, 0, 0, 3, 0, 0, 0, 0, 'pending', NULL);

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
INSERT INTO sample VALUES ('ride', 0, 1803884401000, 27, 150, 80, 140, NULL, NULL, 7.5, 0.15);
INSERT INTO sample VALUES ('ride', 1, 1803884402000, 27, 150, 80, 140, NULL, NULL, 15, 0.3);
INSERT INTO sample VALUES ('ride', 2, 1803884403000, 27, 150, 80, 140, NULL, NULL, 22.5, 0.44999999999999996);

CREATE TABLE device (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  advertised_name TEXT,
  kind TEXT NOT NULL,
  is_kind_confirmed INTEGER NOT NULL,
  protocol TEXT NOT NULL,
  supports_control INTEGER NOT NULL,
  resistance_format TEXT NOT NULL,
  command_speed_unit TEXT NOT NULL,
  data_speed_unit TEXT NOT NULL,
  range_speed_unit TEXT NOT NULL,
  is_data_speed_unit_confirmed INTEGER NOT NULL,
  calibration_state TEXT NOT NULL,
  does_incline_change_speed INTEGER NOT NULL,
  last_connected_at_ms INTEGER NOT NULL
) STRICT;
INSERT INTO device VALUES ('belt', 'Belt', NULL, 'treadmill', 0, 'ftms', 1, 'int16Tenths', 'kmh', 'kmh', 'kmh', 0, 'calibrated', 0, 1);

CREATE TABLE baseline (
  machine_kind TEXT NOT NULL,
  metric TEXT NOT NULL,
  value REAL NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  PRIMARY KEY (machine_kind, metric)
) STRICT, WITHOUT ROWID;

CREATE TABLE weight_entry (
  id TEXT PRIMARY KEY,
  local_date TEXT NOT NULL UNIQUE,
  kg REAL NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  hc_sync_state TEXT NOT NULL
) STRICT;
INSERT INTO weight_entry VALUES ('weight', '2027-03-01', 70, 1, 'pending');

CREATE TABLE daily_health (
  local_date TEXT NOT NULL,
  data_type TEXT NOT NULL,
  value REAL NOT NULL,
  -- 1 for a value from a backup, which this phone's Health Connect may never have had.
  is_restored INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (local_date, data_type)
) STRICT, WITHOUT ROWID;
INSERT INTO daily_health VALUES ('2027-03-01', 'steps', 8000, 1);

CREATE TABLE health_day (
  local_date TEXT PRIMARY KEY,
  start_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE health_import (
  data_type TEXT PRIMARY KEY,
  -- The start of the first import. Earlier dates cannot be read.
  first_date TEXT NOT NULL,
  -- The earliest date that the next import must read.
  resume_date TEXT NOT NULL
) STRICT;

CREATE TABLE health_record (
  entity_id TEXT NOT NULL,
  data_type TEXT NOT NULL,
  -- NULL from the start of a write until Health Connect confirms it.
  written_version INTEGER,
  is_delete_pending INTEGER NOT NULL DEFAULT 0,
  failed_delete_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (entity_id, data_type)
) STRICT, WITHOUT ROWID;
INSERT INTO health_record VALUES ('ride', 'workouts', NULL, 1, 0);
INSERT INTO health_record VALUES ('weight', 'weight', NULL, 0, 0);

CREATE TABLE health_writable_type (data_type TEXT PRIMARY KEY) STRICT;

CREATE TABLE program (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  machine_kinds TEXT NOT NULL,
  blocks TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL
) STRICT;
INSERT INTO program VALUES ('tempo', 'Tempo', '["bike"]', '[{"repeatCount":1,"segments":[{"durationS":600,"role":"work","powerW":{"from":100,"to":150}}]}]', -1, 1799363156057);

CREATE TABLE best_effort (
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  category_id TEXT NOT NULL,
  value INTEGER NOT NULL,
  -- Higher is better in every category.
  score INTEGER NOT NULL,
  -- Copies of the session's columns, so that a record is the first entry of an index range.
  machine_kind TEXT NOT NULL,
  started_at_ms INTEGER NOT NULL,
  PRIMARY KEY (session_id, category_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE split (
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  unit TEXT NOT NULL,
  end_distance_m REAL NOT NULL,
  distance_m REAL NOT NULL,
  duration_s REAL NOT NULL,
  PRIMARY KEY (session_id, unit, end_distance_m)
) STRICT, WITHOUT ROWID;

CREATE TABLE pending_best_effort (
  session_id TEXT PRIMARY KEY REFERENCES session (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
INSERT INTO pending_best_effort VALUES ('ride');

CREATE TABLE backup_info (created_at_ms INTEGER NOT NULL, preferences TEXT NOT NULL) STRICT;
INSERT INTO backup_info VALUES (1799363156058, '{"appearance":"dark"}');

CREATE INDEX session_by_start ON session (started_at_ms, id);

CREATE INDEX session_by_kind ON session (machine_kind, started_at_ms, id);

CREATE INDEX session_by_local_date ON session (local_date);

CREATE INDEX session_unfinished ON session (started_at_ms) WHERE state <> 'ended';

CREATE INDEX session_unsynced ON session (started_at_ms)
  WHERE state = 'ended' AND source = 'recorded' AND hc_sync_state <> 'synced';

CREATE INDEX weight_entry_by_sync_state ON weight_entry (hc_sync_state);

CREATE INDEX health_record_delete_pending ON health_record (failed_delete_count)
  WHERE is_delete_pending = 1;

CREATE INDEX best_effort_by_rank
  ON best_effort (machine_kind, category_id, score DESC, started_at_ms);

CREATE TRIGGER invalidate_baselines_after_insert AFTER INSERT ON session
WHEN NEW.source = 'recorded' AND NEW.state = 'ended' BEGIN
  DELETE FROM baseline WHERE machine_kind = NEW.machine_kind;
END;

CREATE TRIGGER invalidate_baselines_after_update AFTER UPDATE OF state ON session
WHEN NEW.source = 'recorded' AND 'ended' IN (OLD.state, NEW.state) BEGIN
  DELETE FROM baseline WHERE machine_kind = NEW.machine_kind;
END;

CREATE TRIGGER invalidate_baselines_after_delete AFTER DELETE ON session
WHEN OLD.source = 'recorded' AND OLD.state = 'ended' BEGIN
  DELETE FROM baseline WHERE machine_kind = OLD.machine_kind;
END;

CREATE TRIGGER queue_session_record_deletes AFTER DELETE ON session BEGIN
  UPDATE health_record SET is_delete_pending = 1 WHERE entity_id = OLD.id;
END;

CREATE TRIGGER queue_weight_record_delete AFTER DELETE ON weight_entry BEGIN
  UPDATE health_record SET is_delete_pending = 1 WHERE entity_id = OLD.id;
END;

CREATE TRIGGER rewind_import_after_insert AFTER INSERT ON session BEGIN
  UPDATE health_import SET resume_date = NEW.local_date
  WHERE data_type IN ('steps', 'distance') AND NEW.local_date BETWEEN first_date AND resume_date;
END;

CREATE TRIGGER rewind_import_after_delete AFTER DELETE ON session BEGIN
  UPDATE health_import SET resume_date = OLD.local_date
  WHERE data_type IN ('steps', 'distance') AND OLD.local_date BETWEEN first_date AND resume_date;
END;

CREATE TRIGGER queue_best_efforts_after_insert AFTER INSERT ON session
WHEN NEW.state = 'ended' BEGIN
  INSERT INTO pending_best_effort VALUES (NEW.id);
END;

CREATE TRIGGER queue_best_efforts_after_update AFTER UPDATE OF state ON session
WHEN 'ended' IN (OLD.state, NEW.state) BEGIN
  DELETE FROM best_effort WHERE session_id = NEW.id;
  DELETE FROM split WHERE session_id = NEW.id;
  DELETE FROM pending_best_effort WHERE session_id = NEW.id;
  INSERT INTO pending_best_effort SELECT NEW.id WHERE NEW.state = 'ended';
END;
