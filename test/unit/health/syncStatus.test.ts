import { SESSION_DATA_TYPES, type HealthAccess } from '../../../domain/health/access';
import { getSyncStatus, type SyncStatus } from '../../../domain/health/syncStatus';
import type { HealthDataType } from '../../../domain/preferences';

const FULL_ACCESS: HealthAccess = {
  availability: 'available',
  readableTypes: [],
  writableTypes: SESSION_DATA_TYPES,
};

test.each<[SyncStatus, Partial<HealthAccess>, readonly HealthDataType[]]>([
  ['missing', { availability: 'missing' }, []],
  ['denied', { writableTypes: ['weight'] }, []],
  ['partlyDenied', { writableTypes: ['workouts'] }, []],
  ['disabled', { writableTypes: [] }, SESSION_DATA_TYPES],
  ['partlyDisabled', {}, ['heartRate']],
  ['pending', {}, []],
])(
  'explains the off state as %s with access %j and disabled types %j',
  (expectedStatus, access, disabledTypes) => {
    expect(getSyncStatus('off', { ...FULL_ACCESS, ...access }, disabledTypes)).toBe(expectedStatus);
  },
);

test('keeps the synced state after the permissions are revoked', () => {
  expect(getSyncStatus('synced', { ...FULL_ACCESS, writableTypes: [] }, [])).toBe('synced');
});
