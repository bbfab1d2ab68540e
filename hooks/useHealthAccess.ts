import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';
import { restrictAccess, type HealthAccess } from '../domain/health/access';
import type { HealthDataType } from '../domain/preferences';
import { usePreferences } from './usePreferences';

/** Returns `undefined` until the first check has finished. */
export function useHealthAccess(): HealthAccess | undefined {
  return useStore(useAccountServices().healthSync.store, (state) => state.access);
}

/** True when one of `dataTypes` is not being read, and the user can change that in Settings. */
export function useNeedsHealthSetup(dataTypes: readonly HealthDataType[]): boolean {
  const access = useHealthAccess();
  const { disabledHealthDataTypes } = usePreferences();
  if (!access || access.availability === 'unsupported') return false;
  const { readableTypes } = restrictAccess(access, disabledHealthDataTypes);
  return dataTypes.some((dataType) => !readableTypes.includes(dataType));
}
