import type { MachineKind, MachineReading } from '../../domain/machine';
import { readInteger } from '../bytes';
import type { FieldFactors } from '../nameRules';
import { isWithinBounds } from '../plausibleValues';
import { getPacketLayout } from './packetLayout';

/** 500 m in 1 s is 1800 km/h. */
const SPEED_KMH_AT_1_S_PER_500M = 1800;

/**
 * Decodes one notification of a data characteristic, and never throws. A field that is truncated,
 * "not available" (its type's maximum) or implausible is left out. Trailing bytes are ignored.
 */
export function decodeMachineData(
  machineKind: MachineKind,
  bytes: Uint8Array,
  fieldFactors?: FieldFactors,
): MachineReading {
  const reading: MachineReading = {};
  getPacketLayout(machineKind, bytes).forEach(({ name, offset, type, divisor, bounds }) => {
    const rawValue = readInteger(bytes, offset, type);
    if (rawValue === undefined) return;
    const value = (rawValue * (fieldFactors?.[name] ?? 1)) / divisor;
    if (rawValue !== type.maxValue && isWithinBounds(value, bounds)) {
      reading[name] = value;
    } else if (name === 'paceSPer500m' && (rawValue === 0 || rawValue === type.maxValue)) {
      // A rower at rest reports a pace of 0 or "not available".
      reading.speedKmh = 0;
    }
  });

  if (reading.paceSPer500m !== undefined) {
    reading.speedKmh = SPEED_KMH_AT_1_S_PER_500M / reading.paceSPer500m;
  }
  return reading;
}
