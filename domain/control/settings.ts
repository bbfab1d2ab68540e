import type { MachineSetting, ValueRange } from '../machine';

export const MACHINE_SETTINGS: readonly MachineSetting[] = [
  'speedKmh',
  'inclinePct',
  'resistance',
  'powerW',
];

export type SettingValues = Partial<Record<MachineSetting, number>>;

export type SettingRanges = Partial<Record<MachineSetting, ValueRange>>;

export type Direction = 1 | -1;
