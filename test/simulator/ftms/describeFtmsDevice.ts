import type { Uuid } from '../../../bluetooth/BleTransport';
import type { MachineKind } from '../../../domain/machine';
import { encodeInteger } from '../encodeInteger';
import type { DeviceOptions } from '../SimulatedDevice';
import { DATA_CHARACTERISTIC_UUIDS, type DataField } from './encodeMachineData';
import type { MachineConfig } from './machineConfig';
import { SETTING_FORMATS, SETTINGS } from './settingFormats';

export const CONTROL_POINT_UUID = '2ad9';
export const MACHINE_STATUS_UUID = '2ada';
const SERVICE_UUID = '1826';
const FEATURE_UUID = '2acc';
const MACHINE_AVAILABLE_FLAG = 0x01;

const MACHINE_TYPE_BITS: Record<MachineKind, number> = {
  treadmill: 0,
  elliptical: 1,
  stepClimber: 2,
  stairClimber: 3,
  rower: 4,
  bike: 5,
};

const DATA_FEATURE_BITS: Partial<Record<DataField, number>> = {
  cadence: 1,
  distanceM: 2,
  inclinePct: 3,
  paceSPer500m: 5,
  stepCount: 6,
  resistance: 7,
  strideCount: 8,
  kcal: 9,
  hr: 10,
  elapsedS: 12,
  powerW: 14,
};

/** Builds the advertisement, the characteristics and the readable values of a machine. */
export function describeFtmsDevice(kind: MachineKind, config: MachineConfig): DeviceOptions {
  const readValues = { [FEATURE_UUID]: encodeFeatures(config), ...encodeRanges(config) };
  const characteristicUuids = [
    ...Object.keys(readValues),
    ...[kind, ...config.extraDataKinds].map((dataKind) => DATA_CHARACTERISTIC_UUIDS[dataKind]),
    ...(config.hasControlPoint ? [CONTROL_POINT_UUID] : []),
    MACHINE_STATUS_UUID,
  ];
  const typeMask = encodeInteger(1 << MACHINE_TYPE_BITS[kind], 2);
  return {
    serviceData: { [SERVICE_UUID]: Uint8Array.of(MACHINE_AVAILABLE_FLAG, ...typeMask) },
    ...config,
    services: { [SERVICE_UUID]: characteristicUuids.sort() },
    readValues,
  };
}

function encodeFeatures({ reportedFields, ranges, hasControlPoint }: MachineConfig): number[] {
  const dataBits = reportedFields.flatMap((field) => DATA_FEATURE_BITS[field] ?? []);
  const settings = hasControlPoint ? SETTINGS.filter((setting) => ranges[setting]) : [];
  const targetBits = settings.map((setting) => SETTING_FORMATS[setting].featureBit);
  return [...encodeBitMask(dataBits), ...encodeBitMask(targetBits)];
}

function encodeBitMask(bits: readonly number[]): number[] {
  const bitMask = bits.reduce((mask, bit) => mask | (1 << bit), 0);
  return encodeInteger(bitMask, 4);
}

function encodeRanges({ ranges }: MachineConfig): Record<Uuid, number[]> {
  const encodedRanges: Record<Uuid, number[]> = {};
  for (const setting of SETTINGS) {
    const range = ranges[setting];
    if (!range) continue;
    const { rangeUuid, scale } = SETTING_FORMATS[setting];
    const values = [range.min, range.max, range.step];
    encodedRanges[rangeUuid] = values.flatMap((value) => encodeInteger(value * scale, 2));
  }
  return encodedRanges;
}
