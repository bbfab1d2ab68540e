import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useAccountServices } from '../context/AccountServicesContext';
import type { LiveSession } from '../services/session/types';
import type { Unsubscribe } from '../utils/Emitter';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/**
 * Returns a part of the open session, or `undefined` without one. `selectValue` must return a
 * primitive or an existing object. A hidden screen does not render until it is focused again.
 */
export function useLiveSession<Value>(
  selectValue: (live: LiveSession) => Value,
): Value | undefined {
  const { store } = useAccountServices().recorder;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () => {
    const { live } = store.getState();
    return live && selectValue(live);
  });
}

export function useHasLiveSession(): boolean {
  return useLiveSession(() => true) ?? false;
}
