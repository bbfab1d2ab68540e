export const CREATE_DEVICES_SQL = `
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
`;
