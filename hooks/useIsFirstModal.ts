import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The ids of the mounted modals, in mount order. */
const modalStore = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * False while an earlier modal is mounted. iOS does not present a modal beside another one, and
 * React Native does not retry.
 */
export function useIsFirstModal(): boolean {
  const modalId = useId();
  useLayoutEffect(() => {
    modalStore.setState(({ ids }) => ({ ids: [...ids, modalId] }));
    return () => modalStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== modalId) }));
  }, [modalId]);
  return useStore(modalStore, ({ ids }) => ids.length === 0 || ids[0] === modalId);
}
