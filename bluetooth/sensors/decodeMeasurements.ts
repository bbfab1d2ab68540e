import { KMH_PER_M_PER_S } from '../../utils/units';
import { type IntegerType, isBitSet, readInteger, INT16, UINT8, UINT16, UINT32 } from '../bytes';
import { HEART_RATE_BOUNDS, isWithinBounds } from '../plausibleValues';

/** A cumulative revolution count, and the sensor's time at the last revolution. */
export interface RevolutionEvent {
  revolutionCount: number;
  eventTimeTicks: number;
  ticksPerS: number;
}

export interface CyclingMeasurement {
  powerW?: number;
  wheel?: RevolutionEvent;
  crank?: RevolutionEvent;
}

export interface RunningMeasurement {
  speedKmh?: number;
  /** Steps or strides per minute, depending on the sensor. */
  cadence?: number;
  distanceM?: number;
}

/** The contact bits are ignored, because a trainer that relays a valid value reports no contact. */
export function decodeHeartRate(bytes: Uint8Array): number | undefined {
  const hr = readInteger(bytes, 1, isBitSet(bytes[0] ?? 0, 0) ? UINT16 : UINT8);
  return hr !== undefined && isWithinBounds(hr, HEART_RATE_BOUNDS) ? hr : undefined;
}

export function decodeBatteryPct(bytes: Uint8Array): number | undefined {
  const batteryPct = bytes[0];
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : undefined;
}

function readRevolutionEvent(
  bytes: Uint8Array,
  offset: number,
  countType: IntegerType,
  ticksPerS: number,
): RevolutionEvent | undefined {
  const revolutionCount = readInteger(bytes, offset, countType);
  const eventTimeTicks = readInteger(bytes, offset + countType.byteCount, UINT16);
  if (revolutionCount === undefined || eventTimeTicks === undefined) return undefined;
  return { revolutionCount, eventTimeTicks, ticksPerS };
}

export function decodeCyclingPower(bytes: Uint8Array): CyclingMeasurement {
  const flags = readInteger(bytes, 0, UINT16) ?? 0;
  const measurement: CyclingMeasurement = { powerW: readInteger(bytes, 2, INT16) };
  let offset = 4;
  if (isBitSet(flags, 0)) offset += 1; // Pedal Power Balance
  if (isBitSet(flags, 2)) offset += 2; // Accumulated Torque
  if (isBitSet(flags, 4)) {
    measurement.wheel = readRevolutionEvent(bytes, offset, UINT32, 2048);
    offset += 6;
  }
  if (isBitSet(flags, 5)) measurement.crank = readRevolutionEvent(bytes, offset, UINT16, 1024);
  return measurement;
}

export function decodeCyclingSpeedCadence(bytes: Uint8Array): CyclingMeasurement {
  const flags = bytes[0] ?? 0;
  const measurement: CyclingMeasurement = {};
  let offset = 1;
  if (isBitSet(flags, 0)) {
    measurement.wheel = readRevolutionEvent(bytes, offset, UINT32, 1024);
    offset += 6;
  }
  if (isBitSet(flags, 1)) measurement.crank = readRevolutionEvent(bytes, offset, UINT16, 1024);
  return measurement;
}

export function decodeRunningSpeedCadence(bytes: Uint8Array): RunningMeasurement {
  const flags = bytes[0] ?? 0;
  const measurement: RunningMeasurement = { cadence: bytes[3] };
  const rawSpeed = readInteger(bytes, 1, UINT16); // 1/256 m/s
  if (rawSpeed !== undefined) measurement.speedKmh = (rawSpeed / 256) * KMH_PER_M_PER_S;
  const distanceOffset = isBitSet(flags, 0) ? 6 : 4; // Stride Length precedes the distance.
  const distanceDm = isBitSet(flags, 1) ? readInteger(bytes, distanceOffset, UINT32) : undefined;
  if (distanceDm !== undefined) measurement.distanceM = distanceDm / 10;
  return measurement;
}
