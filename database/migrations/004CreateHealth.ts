export const CREATE_HEALTH_SQL = `
CREATE TABLE weight_entry (
  id TEXT PRIMARY KEY,
  local_date TEXT NOT NULL UNIQUE,
  kg REAL NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  hc_sync_state TEXT NOT NULL
) STRICT;

CREATE INDEX weight_entry_by_sync_state ON weight_entry (hc_sync_state);

-- A copy of what was read, because Health Connect limits how far back an app can read.
CREATE TABLE daily_health (
  local_date TEXT NOT NULL,
  data_type TEXT NOT NULL,
  value REAL NOT NULL,
  -- 1 for a value from a backup, which this phone's Health Connect may never have had.
  is_restored INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (local_date, data_type)
) STRICT, WITHOUT ROWID;

-- Midnight in the time zone of the date's first import, so that travel cannot move a past day.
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

-- Every record that may exist in Health Connect. A row outlives its session or weight entry
-- until the record is deleted there.
CREATE TABLE health_record (
  entity_id TEXT NOT NULL,
  data_type TEXT NOT NULL,
  -- NULL from the start of a write until Health Connect confirms it.
  written_version INTEGER,
  is_delete_pending INTEGER NOT NULL DEFAULT 0,
  failed_delete_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (entity_id, data_type)
) STRICT, WITHOUT ROWID;

CREATE INDEX health_record_delete_pending ON health_record (failed_delete_count)
  WHERE is_delete_pending = 1;

-- The types that were granted and turned on at the previous export.
CREATE TABLE health_writable_type (data_type TEXT PRIMARY KEY) STRICT;

-- A trigger commits with the statement that fired it, so a process death cannot lose a delete.
CREATE TRIGGER queue_session_record_deletes AFTER DELETE ON session BEGIN
  UPDATE health_record SET is_delete_pending = 1 WHERE entity_id = OLD.id;
END;

CREATE TRIGGER queue_weight_record_delete AFTER DELETE ON weight_entry BEGIN
  UPDATE health_record SET is_delete_pending = 1 WHERE entity_id = OLD.id;
END;

-- Imported steps and distance leave out the time of each session, so its date is read again.
CREATE TRIGGER rewind_import_after_insert AFTER INSERT ON session BEGIN
  UPDATE health_import SET resume_date = NEW.local_date
  WHERE data_type IN ('steps', 'distance') AND NEW.local_date BETWEEN first_date AND resume_date;
END;

CREATE TRIGGER rewind_import_after_delete AFTER DELETE ON session BEGIN
  UPDATE health_import SET resume_date = OLD.local_date
  WHERE data_type IN ('steps', 'distance') AND OLD.local_date BETWEEN first_date AND resume_date;
END;
`;
