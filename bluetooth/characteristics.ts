import type { MachineKind, MachineSetting } from '../domain/machine';
import type { CharacteristicId, Uuid } from './BleTransport';

export const FTMS_SERVICE_UUID = '1826';
const UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

function createId(serviceUuid: Uuid, characteristicUuid: Uuid): CharacteristicId {
  return { serviceUuid, characteristicUuid };
}

export const MACHINE_FEATURE = createId(FTMS_SERVICE_UUID, '2acc');
export const CONTROL_POINT = createId(FTMS_SERVICE_UUID, '2ad9');
export const MACHINE_STATUS = createId(FTMS_SERVICE_UUID, '2ada');

export const MACHINE_DATA: Record<MachineKind, CharacteristicId> = {
  treadmill: createId(FTMS_SERVICE_UUID, '2acd'),
  elliptical: createId(FTMS_SERVICE_UUID, '2ace'),
  stepClimber: createId(FTMS_SERVICE_UUID, '2acf'),
  stairClimber: createId(FTMS_SERVICE_UUID, '2ad0'),
  rower: createId(FTMS_SERVICE_UUID, '2ad1'),
  bike: createId(FTMS_SERVICE_UUID, '2ad2'),
};

export const SUPPORTED_RANGE: Record<MachineSetting, CharacteristicId> = {
  speedKmh: createId(FTMS_SERVICE_UUID, '2ad4'),
  inclinePct: createId(FTMS_SERVICE_UUID, '2ad5'),
  resistance: createId(FTMS_SERVICE_UUID, '2ad6'),
  powerW: createId(FTMS_SERVICE_UUID, '2ad8'),
};

export const HEART_RATE = createId('180d', '2a37');
export const BATTERY_LEVEL = createId('180f', '2a19');
export const RUNNING_SPEED_CADENCE = createId('1814', '2a53');
export const CYCLING_SPEED_CADENCE = createId('1816', '2a5b');
export const CYCLING_POWER = createId('1818', '2a63');

// MCF uses the generic Nordic UART service.
export const MCF_REQUEST = createId(UART_SERVICE_UUID, '6e400002-b5a3-f393-e0a9-e50e24dcca9e');
export const MCF_RESPONSE = createId(UART_SERVICE_UUID, '6e400003-b5a3-f393-e0a9-e50e24dcca9e');
