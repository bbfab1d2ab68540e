import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../utils/Emitter';
import type { ReadableStore } from '../utils/store';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like zustand's `useStore`, but a hidden screen does not render until it is focused again. */
export function useFocusedStore<State, Value>(
  store: ReadableStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
