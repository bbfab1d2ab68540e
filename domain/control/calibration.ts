import { KM_PER_MILE } from '../../utils/units';
import type { DeviceSettings, SpeedUnit } from '../device';
import type { ValueRange } from '../machine';
import { KMH_PER_SPEED_UNIT } from './settings';
import { floorToRange } from './valueRange';

const TEST_SPEED = 2;
/** At the test speed, a console that rounds to 0.1 mph is off by up to 4 %. */
const RELATIVE_TOLERANCE = 0.1;

/** Each speed is raw: the number in the packet, whose unit is not known yet. */
export interface SpeedMeasurement {
  rangeMin: number;
  speedAfterStart: number;
  commandedSpeed: number;
  speedAfterCommand: number;
}

export type SpeedUnits = Pick<
  DeviceSettings,
  'commandSpeedUnit' | 'dataSpeedUnit' | 'rangeSpeedUnit'
>;

export function getTestSpeed(rawRange: ValueRange): number {
  return floorToRange(TEST_SPEED, rawRange);
}

/** Reverses the conversion that the stored `dataSpeedUnit` applies to each packet. */
export function getRawSpeed(speedKmh: number, dataSpeedUnit: SpeedUnit): number {
  return speedKmh / KMH_PER_SPEED_UNIT[dataSpeedUnit];
}

export function areSpeedsEqual(speed: number, expectedSpeed: number): boolean {
  return Math.abs(speed - expectedSpeed) <= expectedSpeed * RELATIVE_TOLERANCE;
}

/**
 * Lists the units that explain `measurement`. A machine that reports the commanded number has two,
 * km/h throughout and mph throughout, which only its console can distinguish.
 */
export function listPossibleUnits(measurement: SpeedMeasurement): SpeedUnits[] {
  const { speedAfterStart, commandedSpeed, speedAfterCommand } = measurement;
  if (areSpeedsEqual(speedAfterCommand, commandedSpeed)) {
    return [createUnits('kmh', 'kmh', measurement), createUnits('mph', 'mph', measurement)];
  }
  const wasCommandIgnored = speedAfterCommand === speedAfterStart;
  if (areSpeedsEqual(speedAfterCommand, commandedSpeed * KM_PER_MILE)) {
    return [createUnits('mph', 'kmh', measurement)];
  }
  if (areSpeedsEqual(speedAfterCommand, commandedSpeed / KM_PER_MILE) && !wasCommandIgnored) {
    return [createUnits('kmh', 'mph', measurement)];
  }
  return [];
}

/**
 * `consoleUnit` is the unit in which the console shows the commanded number, or `undefined` without
 * a display. Returns `undefined` when the answer contradicts the measurement.
 */
export function selectUnits(
  possibleUnits: readonly SpeedUnits[],
  consoleUnit: SpeedUnit | undefined,
  storedDataUnit: SpeedUnit,
): SpeedUnits | undefined {
  if (consoleUnit !== undefined) {
    return possibleUnits.find((units) => units.commandSpeedUnit === consoleUnit);
  }
  return possibleUnits.find((units) => units.dataSpeedUnit === storedDataUnit) ?? possibleUnits[0];
}

/** A belt starts at the minimum of its range, which shows the unit of that range. */
function createUnits(
  commandSpeedUnit: SpeedUnit,
  dataSpeedUnit: SpeedUnit,
  { rangeMin, speedAfterStart }: SpeedMeasurement,
): SpeedUnits {
  const startSpeedKmh = speedAfterStart * KMH_PER_SPEED_UNIT[dataSpeedUnit];
  const usesMph = commandSpeedUnit === 'mph' || dataSpeedUnit === 'mph';
  const rangeSpeedUnit = usesMph && !areSpeedsEqual(startSpeedKmh, rangeMin) ? 'mph' : 'kmh';
  return { commandSpeedUnit, dataSpeedUnit, rangeSpeedUnit };
}
