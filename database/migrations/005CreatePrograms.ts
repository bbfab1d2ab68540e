export const CREATE_PROGRAMS_SQL = `
-- The user's own programs. A program is always read and written whole, so its arrays are JSON.
CREATE TABLE program (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  machine_kinds TEXT NOT NULL,
  blocks TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL
) STRICT;
`;
