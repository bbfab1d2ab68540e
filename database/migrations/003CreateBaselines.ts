export const CREATE_BASELINES_SQL = `
-- A cache of values that are calculated from the samples of recorded sessions.
CREATE TABLE baseline (
  machine_kind TEXT NOT NULL,
  metric TEXT NOT NULL,
  value REAL NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  PRIMARY KEY (machine_kind, metric)
) STRICT, WITHOUT ROWID;

-- A trigger commits with the statement that fired it, so a process death leaves no stale row.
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
`;
