import type { DeviceSettings } from '../domain/device';
import type { MachineCommand } from '../domain/machine';
import type { ReadingField } from './plausibleValues';

export type FieldFactors = Partial<Record<ReadingField, number>>;

export interface NameRule {
  /** Uppercase. It is compared with the start of the advertised name, ignoring case. */
  namePrefix: string;
  isMcf?: boolean;
  /** Multipliers for the fields that the machine sends in a unit other than the standard's. */
  fieldFactors?: FieldFactors;
  /** Replaces the Start command that makes a silent machine send data. */
  wakeCommands?: readonly MachineCommand[];
  defaultSettings?: Partial<DeviceSettings>;
}

/** Every deviation that only the device name reveals. All others are detected from the packets. */
const NAME_RULES: readonly NameRule[] = [
  { namePrefix: 'MCF-', isMcf: true },
  // WHIPR and KingSmith rowers send whole strokes per minute.
  { namePrefix: 'WHIPR', fieldFactors: { cadence: 2 } },
  { namePrefix: 'KS-WLT', fieldFactors: { cadence: 2 } },
  { namePrefix: 'YPOO-U3-', fieldFactors: { powerW: 0.01 } },
  { namePrefix: 'WLT-BK', wakeCommands: [{ type: 'stop' }, { type: 'start' }] },
  { namePrefix: 'USDC-D700', wakeCommands: [{ type: 'stop' }] },
  { namePrefix: 'B94', defaultSettings: { resistanceFormat: 'uint8Tenths' } },
  { namePrefix: 'MRK-S36C-', defaultSettings: { resistanceFormat: 'uint8Tenths' } },
  { namePrefix: '3G CARDIO RB', defaultSettings: { resistanceFormat: 'uint8Tenths' } },
  { namePrefix: 'DOMYOS', defaultSettings: { resistanceFormat: 'uint8Levels' } },
  // Horizon T202.
  { namePrefix: 'JFTM T202', defaultSettings: { commandSpeedUnit: 'mph' } },
];

export function findNameRule(advertisedName: string | undefined): NameRule | undefined {
  const name = advertisedName?.trim().toUpperCase() ?? '';
  return NAME_RULES.find(({ namePrefix }) => name.startsWith(namePrefix));
}
