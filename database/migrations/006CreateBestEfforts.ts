export const CREATE_BEST_EFFORTS_SQL = `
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

CREATE INDEX best_effort_by_rank
  ON best_effort (machine_kind, category_id, score DESC, started_at_ms);

CREATE TABLE split (
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  unit TEXT NOT NULL,
  end_distance_m REAL NOT NULL,
  distance_m REAL NOT NULL,
  duration_s REAL NOT NULL,
  PRIMARY KEY (session_id, unit, end_distance_m)
) STRICT, WITHOUT ROWID;

-- The finished sessions whose best efforts and splits have not been calculated yet.
CREATE TABLE pending_best_effort (
  session_id TEXT PRIMARY KEY REFERENCES session (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

INSERT INTO pending_best_effort SELECT id FROM session WHERE state = 'ended';

-- A trigger commits with the statement that fired it, so a process death cannot skip a session.
CREATE TRIGGER queue_best_efforts_after_insert AFTER INSERT ON session
WHEN NEW.state = 'ended' BEGIN
  INSERT INTO pending_best_effort VALUES (NEW.id);
END;

-- A continued session leaves the state 'ended', and returns to it with more samples.
CREATE TRIGGER queue_best_efforts_after_update AFTER UPDATE OF state ON session
WHEN 'ended' IN (OLD.state, NEW.state) BEGIN
  DELETE FROM best_effort WHERE session_id = NEW.id;
  DELETE FROM split WHERE session_id = NEW.id;
  DELETE FROM pending_best_effort WHERE session_id = NEW.id;
  INSERT INTO pending_best_effort SELECT NEW.id WHERE NEW.state = 'ended';
END;
`;
