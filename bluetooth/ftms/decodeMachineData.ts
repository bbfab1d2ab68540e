import type { MachineKind, MachineReading } from '../../domain/machine';
import { readInteger } from '../bytes';
import type { FieldFactors } from '../nameRules';
import { isWithinBounds, PLAUSIBLE_BOUNDS } from '../plausibleValues';
import { getFlagsType, readPresenceFlags, selectFields } from './packetLayout';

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
  const flags = readPresenceFlags(machineKind, bytes);
  const bounds = PLAUSIBLE_BOUNDS[machineKind];
  let offset = getFlagsType(machineKind).byteCount;

  for (const field of selectFields(machineKind, flags, bytes)) {
    if (field.flagMask > flags) break;
    if ((flags & field.flagMask) === 0) continue;
    const { name, type } = field;
    const rawValue = readInteger(bytes, offset, type);
    offset += type.byteCount;
    if (name === undefined || rawValue === undefined) continue;

    const value = (rawValue * (fieldFactors?.[name] ?? 1)) / field.divisor;
    const isAvailable = rawValue !== type.maxValue;
    if (isAvailable && isWithinBounds(value, bounds[name])) reading[name] = value;
    // A rower at rest reports a pace of 0 or "not available".
    if (name === 'paceSPer500m' && (value === 0 || !isAvailable)) reading.speedKmh = 0;
  }

  if (reading.paceSPer500m !== undefined) {
    reading.speedKmh = SPEED_KMH_AT_1_S_PER_500M / reading.paceSPer500m;
  }
  return reading;
}
