// The six data characteristics of Fitness Machine Service 1.0, sections 4.4 to 4.9.
import type { MachineKind } from '../../domain/machine';
import { INT16, type IntegerType, UINT8, UINT16, UINT24 } from '../bytes';
import type { ReadingField } from '../plausibleValues';

interface FieldFormat {
  type: IntegerType;
  /** A field without a name is skipped. */
  name?: ReadingField;
  divisor?: number;
}

export interface DataField extends FieldFormat {
  flagMask: number;
  divisor: number;
}

const SPEED: FieldFormat = { type: UINT16, name: 'speedKmh', divisor: 100 };
const DISTANCE: FieldFormat = { type: UINT24, name: 'distanceM' };
const INCLINE: FieldFormat = { type: INT16, name: 'inclinePct', divisor: 10 };
const RESISTANCE: FieldFormat = { type: INT16, name: 'resistance' };
const POWER: FieldFormat = { type: INT16, name: 'powerW' };
const TOTAL_ENERGY: FieldFormat = { type: UINT16, name: 'kcal' };
const HEART_RATE: FieldFormat = { type: UINT8, name: 'hr' };
const ELAPSED_TIME: FieldFormat = { type: UINT16, name: 'elapsedS' };
const PEDAL_CADENCE: FieldFormat = { type: UINT16, name: 'cadence', divisor: 2 };
const STEP_RATE: FieldFormat = { type: UINT16, name: 'cadence' };
const STROKE_RATE: FieldFormat = { type: UINT8, name: 'cadence', divisor: 2 };
const STEP_COUNT: FieldFormat = { type: UINT16, name: 'stepCount' };
const STRIDE_COUNT: FieldFormat = { type: UINT16, name: 'strideCount' };
const STROKE_COUNT: FieldFormat = { type: UINT16, name: 'strokeCount' };
const FLOOR_COUNT: FieldFormat = { type: UINT16, name: 'floorCount' };
const ROWER_PACE: FieldFormat = { type: UINT16, name: 'paceSPer500m' };

const RAMP_ANGLE: FieldFormat = { type: INT16 };
const ASCENT: FieldFormat = { type: UINT16 };
const DESCENT: FieldFormat = { type: UINT16 };
const TREADMILL_PACE: FieldFormat = { type: UINT8 };
const ENERGY_PER_HOUR: FieldFormat = { type: UINT16 };
const ENERGY_PER_MINUTE: FieldFormat = { type: UINT8 };
const METABOLIC_EQUIVALENT: FieldFormat = { type: UINT8 };
const REMAINING_TIME: FieldFormat = { type: UINT16 };
const BELT_FORCE: FieldFormat = { type: INT16 };

/** The console's averages are skipped: a session computes its own. */
function skipAverage({ type }: FieldFormat): FieldFormat {
  return { type };
}

/** Each row is a flag bit and the fields that it announces, in packet order. */
function defineFields(rows: [flagBit: number, ...formats: FieldFormat[]][]): DataField[] {
  return rows.flatMap(([flagBit, ...formats]) =>
    formats.map(({ type, name, divisor = 1 }) => ({ flagMask: 1 << flagBit, type, name, divisor })),
  );
}

export const DATA_FIELDS: Record<MachineKind, readonly DataField[]> = {
  treadmill: defineFields([
    [0, SPEED],
    [1, skipAverage(SPEED)],
    [2, DISTANCE],
    [3, INCLINE, RAMP_ANGLE],
    [4, ASCENT, DESCENT],
    [5, TREADMILL_PACE],
    [6, skipAverage(TREADMILL_PACE)],
    [7, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [8, HEART_RATE],
    [9, METABOLIC_EQUIVALENT],
    [10, ELAPSED_TIME],
    [11, REMAINING_TIME],
    [12, BELT_FORCE, POWER],
    // Reserved in the standard. Walking pads use it.
    [13, { ...STEP_COUNT, type: UINT24 }],
  ]),
  elliptical: defineFields([
    [0, SPEED],
    [1, skipAverage(SPEED)],
    [2, DISTANCE],
    [3, STEP_RATE, skipAverage(STEP_RATE)],
    [4, { ...STRIDE_COUNT, divisor: 10 }],
    [5, ASCENT, DESCENT],
    [6, INCLINE, RAMP_ANGLE],
    [7, { ...RESISTANCE, divisor: 10 }],
    [8, POWER],
    [9, skipAverage(POWER)],
    [10, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [11, HEART_RATE],
    [12, METABOLIC_EQUIVALENT],
    [13, ELAPSED_TIME],
    [14, REMAINING_TIME],
  ]),
  stepClimber: defineFields([
    [0, FLOOR_COUNT, STEP_COUNT],
    [1, STEP_RATE],
    [2, skipAverage(STEP_RATE)],
    [3, ASCENT],
    [4, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [5, HEART_RATE],
    [6, METABOLIC_EQUIVALENT],
    [7, ELAPSED_TIME],
    [8, REMAINING_TIME],
  ]),
  stairClimber: defineFields([
    [0, FLOOR_COUNT],
    [1, STEP_RATE],
    [2, skipAverage(STEP_RATE)],
    [3, ASCENT],
    [4, STRIDE_COUNT],
    [5, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [6, HEART_RATE],
    [7, METABOLIC_EQUIVALENT],
    [8, ELAPSED_TIME],
    [9, REMAINING_TIME],
  ]),
  rower: defineFields([
    [0, STROKE_RATE, STROKE_COUNT],
    [1, skipAverage(STROKE_RATE)],
    [2, DISTANCE],
    [3, ROWER_PACE],
    [4, skipAverage(ROWER_PACE)],
    [5, POWER],
    [6, skipAverage(POWER)],
    [7, RESISTANCE],
    [8, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [9, HEART_RATE],
    [10, METABOLIC_EQUIVALENT],
    [11, ELAPSED_TIME],
    [12, REMAINING_TIME],
  ]),
  bike: defineFields([
    [0, SPEED],
    [1, skipAverage(SPEED)],
    [2, PEDAL_CADENCE],
    [3, skipAverage(PEDAL_CADENCE)],
    [4, DISTANCE],
    [5, RESISTANCE],
    [6, POWER],
    [7, skipAverage(POWER)],
    [8, TOTAL_ENERGY, ENERGY_PER_HOUR, ENERGY_PER_MINUTE],
    [9, HEART_RATE],
    [10, METABOLIC_EQUIVALENT],
    [11, ELAPSED_TIME],
    [12, REMAINING_TIME],
  ]),
};
