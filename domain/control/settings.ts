import { KM_PER_MILE } from '../../utils/units';
import type { SpeedUnit } from '../device';
import type { MachineSetting, ValueRange } from '../machine';

export const MACHINE_SETTINGS: readonly MachineSetting[] = [
  'speedKmh',
  'inclinePct',
  'resistance',
  'powerW',
];

export const SPEED_UNITS: readonly SpeedUnit[] = ['kmh', 'mph'];

export const KMH_PER_SPEED_UNIT: Record<SpeedUnit, number> = { kmh: 1, mph: KM_PER_MILE };

export type SettingValues = Partial<Record<MachineSetting, number>>;

export type SettingRanges = Partial<Record<MachineSetting, ValueRange>>;

export type Direction = 1 | -1;
