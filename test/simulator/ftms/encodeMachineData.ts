import type { Uuid } from '../../../bluetooth/BleTransport';
import type { MachineKind, MachineReading } from '../../../domain/machine';
import { encodeInteger } from '../encodeInteger';

export type DataField = keyof MachineReading;

type FieldEncoder = (value: number) => number[];
type FieldLayout = readonly [flagBit: number, field: DataField, encodeField: FieldEncoder];

export const DATA_CHARACTERISTIC_UUIDS: Record<MachineKind, Uuid> = {
  treadmill: '2acd',
  elliptical: '2ace',
  stepClimber: '2acf',
  stairClimber: '2ad0',
  rower: '2ad1',
  bike: '2ad2',
};

const encode8Bits: FieldEncoder = (value) => encodeInteger(value, 1);
const encode16Bits: FieldEncoder = (value) => encodeInteger(value, 2);
const encode24Bits: FieldEncoder = (value) => encodeInteger(value, 3);
const encodeTenths: FieldEncoder = (value) => encode16Bits(value * 10);
const encodeHundredths: FieldEncoder = (value) => encode16Bits(value * 100);
// These flags also announce ramp angle, energy rates and average step rate: all "not available".
const encodeIncline: FieldEncoder = (inclinePct) => [...encodeTenths(inclinePct), 0xff, 0x7f];
const encodeEnergy: FieldEncoder = (kcal) => [...encode16Bits(kcal), 0xff, 0xff, 0xff];
const encodeStepRate: FieldEncoder = (cadence) => [...encode16Bits(cadence), 0xff, 0xff];

/** In packet order. Fields with the same flag bit are sent together. */
const LAYOUTS: Record<MachineKind, readonly FieldLayout[]> = {
  treadmill: [
    [0, 'speedKmh', encodeHundredths],
    [2, 'distanceM', encode24Bits],
    [3, 'inclinePct', encodeIncline],
    [7, 'kcal', encodeEnergy],
    [8, 'hr', encode8Bits],
    [10, 'elapsedS', encode16Bits],
  ],
  elliptical: [
    [0, 'speedKmh', encodeHundredths],
    [2, 'distanceM', encode24Bits],
    [3, 'cadence', encodeStepRate],
    [4, 'strideCount', encodeTenths],
    [6, 'inclinePct', encodeIncline],
    [7, 'resistance', encodeTenths],
    [8, 'powerW', encode16Bits],
    [10, 'kcal', encodeEnergy],
    [11, 'hr', encode8Bits],
    [13, 'elapsedS', encode16Bits],
  ],
  stepClimber: [
    [0, 'floorCount', encode16Bits],
    [0, 'stepCount', encode16Bits],
    [1, 'cadence', encode16Bits],
    [4, 'kcal', encodeEnergy],
    [5, 'hr', encode8Bits],
    [7, 'elapsedS', encode16Bits],
  ],
  stairClimber: [
    [0, 'floorCount', encode16Bits],
    [1, 'cadence', encode16Bits],
    [4, 'strideCount', encode16Bits],
    [5, 'kcal', encodeEnergy],
    [6, 'hr', encode8Bits],
    [8, 'elapsedS', encode16Bits],
  ],
  rower: [
    [0, 'cadence', (cadence) => encode8Bits(cadence * 2)],
    [0, 'strokeCount', encode16Bits],
    [2, 'distanceM', encode24Bits],
    [3, 'paceSPer500m', encode16Bits],
    [5, 'powerW', encode16Bits],
    [7, 'resistance', encode16Bits],
    [8, 'kcal', encodeEnergy],
    [9, 'hr', encode8Bits],
    [11, 'elapsedS', encode16Bits],
  ],
  bike: [
    [0, 'speedKmh', encodeHundredths],
    [2, 'cadence', (cadence) => encode16Bits(cadence * 2)],
    [4, 'distanceM', encode24Bits],
    [5, 'resistance', encode16Bits],
    [6, 'powerW', encode16Bits],
    [8, 'kcal', encodeEnergy],
    [9, 'hr', encode8Bits],
    [11, 'elapsedS', encode16Bits],
  ],
};

export function listDataFields(kind: MachineKind): DataField[] {
  return LAYOUTS[kind].map(([, field]) => field);
}

export function encodeMachineData(
  kind: MachineKind,
  reportedFields: readonly DataField[],
  values: Required<MachineReading>,
): number[] {
  let presenceBits = 0;
  for (const [flagBit, field] of LAYOUTS[kind]) {
    if (reportedFields.includes(field)) presenceBits |= 1 << flagBit;
  }
  // Unlike the other flags, More Data (bit 0) is cleared to include its fields.
  const bytes = encodeInteger(presenceBits ^ 1, kind === 'elliptical' ? 3 : 2);
  for (const [flagBit, field, encodeField] of LAYOUTS[kind]) {
    if (presenceBits & (1 << flagBit)) bytes.push(...encodeField(values[field]));
  }
  return bytes;
}
