// Revisions of the standard disagree on three fields. A packet's length shows which one it follows.
import type { MachineKind } from '../../domain/machine';
import { type IntegerType, isBitSet, readInteger, UINT8, UINT16, UINT24 } from '../bytes';
import { type Bounds, PLAUSIBLE_BOUNDS, type ReadingField } from '../plausibleValues';
import { DATA_FIELDS, type DataField } from './dataFields';

interface LocatedField {
  name: ReadingField;
  offset: number;
  type: IntegerType;
  divisor: number;
  bounds: Bounds;
}

interface LayoutVariant {
  fields: readonly DataField[];
  isCandidate: (flags: number, bytes: Uint8Array) => boolean;
}

const MORE_DATA_MASK = 1;
/** A notification's capacity at the default MTU. Some machines truncate longer records to it. */
const DEFAULT_PAYLOAD_BYTE_COUNT = 20;
const MAX_TYPICAL_POWER_W = 600;
const MAX_CACHED_LAYOUT_COUNT = 16;

function getFlagsType(machineKind: MachineKind): IntegerType {
  return machineKind === 'elliptical' ? UINT24 : UINT16;
}

/** Inverts bit 0 (More Data), so that every set bit of the result announces its fields. */
export function readPresenceFlags(machineKind: MachineKind, bytes: Uint8Array): number {
  const flags = readInteger(bytes, 0, getFlagsType(machineKind));
  return flags === undefined ? 0 : flags ^ MORE_DATA_MASK;
}

function countBytes(machineKind: MachineKind, fields: readonly DataField[], flags: number): number {
  let byteCount = getFlagsType(machineKind).byteCount;
  for (const { flagMask, type } of fields) {
    if (flags & flagMask) byteCount += type.byteCount;
  }
  return byteCount;
}

function replaceFields(
  machineKind: MachineKind,
  flagMask: number,
  changes: Partial<DataField>,
): DataField[] {
  return DATA_FIELDS[machineKind].map((field) =>
    field.flagMask & flagMask ? { ...field, ...changes } : field,
  );
}

/** The GATT Specification Supplement defines Resistance Level as uint8 whole levels. */
function defineUint8Resistance(machineKind: MachineKind, flagBit: number): LayoutVariant {
  const flagMask = 1 << flagBit;
  return {
    fields: replaceFields(machineKind, flagMask, { type: UINT8, divisor: 1 }),
    isCandidate(flags, bytes) {
      if (!isBitSet(flags, flagBit)) return false;
      // A standard record that lacks its last byte has this length too, and a high byte of 0 here.
      const offset = countBytes(machineKind, DATA_FIELDS[machineKind], flags & (flagMask - 1));
      if (bytes[offset + 1] !== 0) return true;
      if (bytes.length === DEFAULT_PAYLOAD_BYTE_COUNT) return false;
      // The next bit announces power or energy, which is 256 times too large if read one byte early.
      const nextValue = readInteger(bytes, offset + 1, UINT16) ?? 0;
      return !isBitSet(flags, flagBit + 1) || nextValue <= MAX_TYPICAL_POWER_W;
    },
  };
}

/** The GATT Specification Supplement defines both treadmill paces as uint16. */
const UINT16_PACE: LayoutVariant = {
  fields: replaceFields('treadmill', (1 << 5) | (1 << 6), { type: UINT16 }),
  isCandidate: (flags) => isBitSet(flags, 5) || isBitSet(flags, 6),
};

/** Version 1.0 inverts bit 2, so Life Fitness bikes send both cadences with only bit 3 set. */
const INVERTED_CADENCE_FLAG: LayoutVariant = {
  fields: replaceFields('bike', 1 << 2, { flagMask: 1 << 3 }),
  isCandidate: (flags) => !isBitSet(flags, 2) && isBitSet(flags, 3),
};

const LAYOUT_VARIANTS: Record<MachineKind, readonly LayoutVariant[]> = {
  treadmill: [UINT16_PACE],
  bike: [INVERTED_CADENCE_FLAG, defineUint8Resistance('bike', 5)],
  rower: [defineUint8Resistance('rower', 7)],
  elliptical: [defineUint8Resistance('elliptical', 7)],
  stepClimber: [],
  stairClimber: [],
};

/** Returns the standard fields, unless a variant fits the packet's length exactly. */
function selectFields(
  machineKind: MachineKind,
  flags: number,
  bytes: Uint8Array,
): readonly DataField[] {
  const variant = LAYOUT_VARIANTS[machineKind].find(
    ({ fields, isCandidate }) =>
      isCandidate(flags, bytes) && countBytes(machineKind, fields, flags) === bytes.length,
  );
  return variant?.fields ?? DATA_FIELDS[machineKind];
}

function locateFields(machineKind: MachineKind, flags: number, bytes: Uint8Array): LocatedField[] {
  const locatedFields: LocatedField[] = [];
  let offset = getFlagsType(machineKind).byteCount;
  for (const { flagMask, name, type, divisor } of selectFields(machineKind, flags, bytes)) {
    if ((flags & flagMask) === 0) continue;
    if (name !== undefined) {
      const bounds = PLAUSIBLE_BOUNDS[machineKind][name];
      locatedFields.push({ name, offset, type, divisor, bounds });
    }
    offset += type.byteCount;
  }
  return locatedFields;
}

/** A machine repeats a few layouts, and locating their fields is most of the cost of decoding. */
const layoutCaches: Partial<Record<MachineKind, Map<number, readonly LocatedField[]>>> = {};

/** Lists the announced fields that a reading holds. The packet can end before some of them. */
export function getPacketLayout(
  machineKind: MachineKind,
  bytes: Uint8Array,
): readonly LocatedField[] {
  const flags = readPresenceFlags(machineKind, bytes);
  const cache = (layoutCaches[machineKind] ??= new Map<number, readonly LocatedField[]>());
  // The flags have at most 24 bits.
  const key = bytes.length * 0x1000000 + flags;
  const cachedLayout = cache.get(key);
  if (cachedLayout) return cachedLayout;

  const layout = locateFields(machineKind, flags, bytes);
  // Only in this case does the layout depend on more than the flags and the length.
  const dependsOnContent =
    countBytes(machineKind, DATA_FIELDS[machineKind], flags) === bytes.length + 1;
  if (cache.size >= MAX_CACHED_LAYOUT_COUNT) cache.clear();
  if (!dependsOnContent) cache.set(key, layout);
  return layout;
}

/** The bytes that the flags announce beyond the packet's end. Negative for trailing bytes. */
export function countMissingBytes(machineKind: MachineKind, bytes: Uint8Array): number {
  const flags = readPresenceFlags(machineKind, bytes);
  return countBytes(machineKind, selectFields(machineKind, flags, bytes), flags) - bytes.length;
}
