import type * as KeepAwake from 'expo-keep-awake';

import type { ScreenWakeLock } from '../services/background/types';

export type KeepAwakeLibrary = Pick<
  typeof KeepAwake,
  'activateKeepAwakeAsync' | 'deactivateKeepAwake'
>;

const LOCK_TAG = 'workout';

export function createScreenWakeLock(library: KeepAwakeLibrary): ScreenWakeLock {
  return {
    async acquireLock() {
      // On Android a tag outlives its activity, and the library flags a window only for a first tag.
      await library.deactivateKeepAwake(LOCK_TAG);
      await library.activateKeepAwakeAsync(LOCK_TAG);
    },
    releaseLock: () => library.deactivateKeepAwake(LOCK_TAG),
  };
}
