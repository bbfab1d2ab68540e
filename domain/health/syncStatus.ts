import type { HealthDataType } from '../preferences';
import type { HealthSyncState } from '../session/types';
import { SESSION_DATA_TYPES, type HealthAccess, type HealthAvailability } from './access';

/** A session's sync state, with `off` replaced by its cause. */
export type SyncStatus =
  | Exclude<HealthSyncState, 'off'>
  | Exclude<HealthAvailability, 'available'>
  | 'denied'
  | 'partlyDenied'
  | 'disabled'
  | 'partlyDisabled';

export function getSyncStatus(
  syncState: HealthSyncState,
  access: HealthAccess | undefined,
  disabledTypes: readonly HealthDataType[],
): SyncStatus {
  if (syncState !== 'off') return syncState;
  if (!access) return 'pending';
  if (access.availability !== 'available') return access.availability;

  const enabledTypes = SESSION_DATA_TYPES.filter((dataType) => !disabledTypes.includes(dataType));
  const writableTypes = enabledTypes.filter((dataType) => access.writableTypes.includes(dataType));
  if (enabledTypes.length === 0) return 'disabled';
  if (writableTypes.length === 0) return 'denied';
  if (writableTypes.length < enabledTypes.length) return 'partlyDenied';
  // With every type writable, the sync that follows the grant has not reached this session yet.
  return enabledTypes.length < SESSION_DATA_TYPES.length ? 'partlyDisabled' : 'pending';
}
