import type { Preferences } from './preferences';

export const RESTORED_ITEMS = [
  'sessions',
  'weightEntries',
  'healthReadings',
  'programs',
  'devices',
] as const;
export type RestoredItem = (typeof RESTORED_ITEMS)[number];

/** What a restore adds to this phone. */
export interface RestorePreview {
  createdAtMs: number;
  addedCounts: Partial<Record<RestoredItem, number>>;
  /** Sessions whose id or time a local session has. */
  skippedSessionCount: number;
  preferenceChanges: Partial<Preferences>;
  /** True when the backup has a higher speed limit, which is not restored. */
  isSpeedLimitKept: boolean;
}

/** A setting that the user chose on this phone wins, and a file never raises the speed limit. */
export function planPreferenceRestore(
  backupOverrides: Partial<Preferences>,
  localOverrides: Partial<Preferences>,
  current: Preferences,
): Pick<RestorePreview, 'preferenceChanges' | 'isSpeedLimitKept'> {
  const isSpeedLimitKept = (backupOverrides.speedLimitKmh ?? 0) > current.speedLimitKmh;
  const changedEntries = Object.entries(backupOverrides).filter(
    ([key]) => !(key in localOverrides) && !(key === 'speedLimitKmh' && isSpeedLimitKept),
  );
  return { preferenceChanges: Object.fromEntries(changedEntries), isSpeedLimitKept };
}
