import { HEALTH_DATA_TYPES, type HealthDataType } from '../preferences';

export const SESSION_DATA_TYPES: readonly HealthDataType[] = [
  'workouts',
  'calories',
  'distance',
  'heartRate',
  'steps',
];

// The manifest in app.config.ts declares one permission for each entry of these two lists.
export const WRITTEN_DATA_TYPES: readonly HealthDataType[] = [...SESSION_DATA_TYPES, 'weight'];
export const READ_DATA_TYPES: readonly HealthDataType[] = [
  'workouts',
  'distance',
  'steps',
  'sleep',
  'hrv',
  'restingHr',
];

export type HealthAvailability = 'available' | 'missing' | 'outdated' | 'unsupported';

export interface HealthAccess {
  availability: HealthAvailability;
  readableTypes: readonly HealthDataType[];
  writableTypes: readonly HealthDataType[];
}

export function listEnabledTypes(disabledTypes: readonly HealthDataType[]): HealthDataType[] {
  return HEALTH_DATA_TYPES.filter((dataType) => !disabledTypes.includes(dataType));
}

/** Removes the types that the user has turned off from the granted `access`. */
export function restrictAccess(
  access: HealthAccess,
  disabledTypes: readonly HealthDataType[],
): HealthAccess {
  const isEnabled = (dataType: HealthDataType): boolean => !disabledTypes.includes(dataType);
  return {
    availability: access.availability,
    readableTypes: access.readableTypes.filter(isEnabled),
    writableTypes: access.writableTypes.filter(isEnabled),
  };
}

export function isPermissionMissing(access: HealthAccess, dataType: HealthDataType): boolean {
  return (
    (READ_DATA_TYPES.includes(dataType) && !access.readableTypes.includes(dataType)) ||
    (WRITTEN_DATA_TYPES.includes(dataType) && !access.writableTypes.includes(dataType))
  );
}
