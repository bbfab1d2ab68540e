import type { Device } from '../domain/device';
import type { SqlExecutor } from './Database';

interface DeviceRow {
  id: string;
  name: string;
  advertised_name: string | null;
  kind: Device['kind'];
  is_kind_confirmed: number;
  protocol: Device['protocol'];
  supports_control: number;
  resistance_format: Device['resistanceFormat'];
  command_speed_unit: Device['commandSpeedUnit'];
  data_speed_unit: Device['dataSpeedUnit'];
  range_speed_unit: Device['rangeSpeedUnit'];
  is_data_speed_unit_confirmed: number;
  calibration_state: Device['calibrationState'];
  does_incline_change_speed: number;
  last_connected_at_ms: number;
}

function convertRow(row: DeviceRow): Device {
  return {
    id: row.id,
    name: row.name,
    advertisedName: row.advertised_name ?? undefined,
    kind: row.kind,
    isKindConfirmed: row.is_kind_confirmed === 1,
    protocol: row.protocol,
    supportsControl: row.supports_control === 1,
    resistanceFormat: row.resistance_format,
    commandSpeedUnit: row.command_speed_unit,
    dataSpeedUnit: row.data_speed_unit,
    rangeSpeedUnit: row.range_speed_unit,
    isDataSpeedUnitConfirmed: row.is_data_speed_unit_confirmed === 1,
    calibrationState: row.calibration_state,
    doesInclineChangeSpeed: row.does_incline_change_speed === 1,
    lastConnectedAtMs: row.last_connected_at_ms,
  };
}

/** The most recently connected device is first. */
export async function listDevices(executor: SqlExecutor): Promise<Device[]> {
  const rows = await executor.getRows<DeviceRow>(
    'SELECT * FROM device ORDER BY last_connected_at_ms DESC, id',
  );
  return rows.map(convertRow);
}

export async function findDevice(executor: SqlExecutor, id: string): Promise<Device | undefined> {
  const [row] = await executor.getRows<DeviceRow>('SELECT * FROM device WHERE id = ?', [id]);
  return row && convertRow(row);
}

export async function saveDevice(executor: SqlExecutor, device: Device): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO device (
       id, name, advertised_name, kind, is_kind_confirmed, protocol, supports_control,
       resistance_format, command_speed_unit, data_speed_unit, range_speed_unit,
       is_data_speed_unit_confirmed, calibration_state, does_incline_change_speed,
       last_connected_at_ms
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      device.id,
      device.name,
      device.advertisedName ?? null,
      device.kind,
      Number(device.isKindConfirmed),
      device.protocol,
      Number(device.supportsControl),
      device.resistanceFormat,
      device.commandSpeedUnit,
      device.dataSpeedUnit,
      device.rangeSpeedUnit,
      Number(device.isDataSpeedUnitConfirmed),
      device.calibrationState,
      Number(device.doesInclineChangeSpeed),
      device.lastConnectedAtMs,
    ],
  );
}

export async function deleteDevice(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM device WHERE id = ?', [id]);
}
