import { OVERLAP_TOLERANCE_MS } from '../../domain/activity/overlap';
import type { RestoredItem } from '../../domain/backup';
import { RESISTANCE_FORMATS } from '../../domain/device';
import { MACHINE_KINDS } from '../../domain/machine';
import { MAX_SESSION_SPAN_MS } from '../sessionRepository';

/** In a condition, `incoming` is a row of the backup's table and `main` is this phone's schema. */
export interface TableRule {
  table: string;
  /** The name under which the preview counts the added rows. */
  item?: RestoredItem;
  /** Selects the rows to add. It excludes each row that conflicts with a local one. */
  newRowCondition: string;
  /** What the app relies on and the schema does not enforce. A row that fails it rejects the file. */
  validRowCondition?: string;
  /** SQL expressions for the columns that are not copied as they are. */
  replacedColumns?: Partial<Record<string, string>>;
}

function listSqlValues(values: readonly string[]): string {
  return values.map((value) => `'${value}'`).join(', ');
}

const HAS_VALID_DATE = 'local_date = date(local_date)';

export const SESSION_RULE: TableRule = {
  table: 'session',
  item: 'sessions',
  // An overlap with another id is the same workout, imported from a file on one of the phones.
  newRowCondition: `state = 'ended' AND id NOT IN (SELECT id FROM main.session) AND NOT EXISTS (
    SELECT 1 FROM main.session AS stored
    WHERE stored.started_at_ms > incoming.started_at_ms - ${MAX_SESSION_SPAN_MS}
      AND stored.started_at_ms < incoming.ended_at_ms - ${OVERLAP_TOLERANCE_MS}
      AND stored.ended_at_ms > incoming.started_at_ms + ${OVERLAP_TOLERANCE_MS})`,
  validRowCondition: `machine_kind IN (${listSqlValues(MACHINE_KINDS)}) AND ${HAS_VALID_DATE}
    AND source IN ('recorded', 'imported') AND json_valid(modes_used) AND modes_used LIKE '[%'
    AND datetime(started_at_ms / 1000, 'unixepoch') IS NOT NULL
    AND utc_offset_min BETWEEN -1440 AND 1440`,
  // This phone's Health Connect may lack the records. Their ids are fixed, so none is duplicated.
  replacedColumns: { hc_sync_state: `IIF(source = 'recorded', 'pending', 'off')` },
};

/** Tables whose rows are copied with their session, by `session_id`. */
export const SESSION_CHILD_TABLES: readonly string[] = ['sample'];

const WEIGHT_RULE: TableRule = {
  table: 'weight_entry',
  item: 'weightEntries',
  newRowCondition: `id NOT IN (SELECT id FROM main.weight_entry)
    AND local_date NOT IN (SELECT local_date FROM main.weight_entry)`,
  validRowCondition: `${HAS_VALID_DATE} AND kg > 0`,
  replacedColumns: { hc_sync_state: `'pending'` },
};

export function buildNewRowQuery(
  { table, newRowCondition }: TableRule,
  selectList: string,
): string {
  return `SELECT ${selectList} FROM backup.${table} AS incoming WHERE ${newRowCondition}`;
}

/**
 * Applied in this order and before the sessions, so that each condition sees only local rows.
 * A table without a rule is derived from the sessions, or describes one phone's Health Connect.
 */
export const TABLE_RULES: readonly TableRule[] = [
  {
    // With these rows, deleting a restored item deletes its Health Connect records too. The other
    // phone's pending deletes stay out: here they could name a record that is still in use.
    table: 'health_record',
    newRowCondition: `is_delete_pending = 0
      AND entity_id NOT IN (SELECT entity_id FROM main.health_record)
      AND entity_id IN (${buildNewRowQuery(SESSION_RULE, 'id')} UNION ALL ${buildNewRowQuery(WEIGHT_RULE, 'id')})`,
    replacedColumns: { written_version: 'NULL' },
  },
  WEIGHT_RULE,
  // The program repository validates each row when it reads it.
  {
    table: 'program',
    item: 'programs',
    newRowCondition: 'id NOT IN (SELECT id FROM main.program)',
  },
  {
    table: 'daily_health',
    item: 'healthReadings',
    newRowCondition: `NOT EXISTS (SELECT 1 FROM main.daily_health AS stored
      WHERE stored.local_date = incoming.local_date AND stored.data_type = incoming.data_type)`,
    validRowCondition: HAS_VALID_DATE,
    replacedColumns: { is_restored: '1' },
  },
  {
    // A device with local sessions and no local row was forgotten here. Restoring it would bring
    // back a calibration that may have been revoked since the backup.
    table: 'device',
    item: 'devices',
    newRowCondition: `id NOT IN (SELECT id FROM main.device)
      AND id NOT IN (SELECT device_id FROM main.session WHERE device_id IS NOT NULL)`,
    validRowCondition: `kind IN (${listSqlValues([...MACHINE_KINDS, 'hrStrap'])})
      AND resistance_format IN (${listSqlValues(RESISTANCE_FORMATS)})
      AND command_speed_unit IN ('kmh', 'mph') AND data_speed_unit IN ('kmh', 'mph')
      AND range_speed_unit IN ('kmh', 'mph') AND protocol IN ('ftms', 'mcf', 'hrs', 'sensor')
      AND calibration_state IN ('uncalibrated', 'calibrated', 'revoked')`,
  },
];
