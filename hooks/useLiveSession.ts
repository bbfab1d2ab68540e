import { useAccountServices } from '../context/AccountServicesContext';
import type { LiveSession } from '../services/session/types';
import { useFocusedStore } from './useFocusedStore';

/**
 * Returns a part of the open session, or `undefined` without one. `selectValue` must return a
 * primitive or an existing object.
 */
export function useLiveSession<Value>(
  selectValue: (live: LiveSession) => Value,
): Value | undefined {
  const { recorder } = useAccountServices();
  return useFocusedStore(recorder.store, ({ live }) => live && selectValue(live));
}

export function useHasLiveSession(): boolean {
  return useLiveSession(() => true) ?? false;
}
