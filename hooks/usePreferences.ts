import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { Preferences } from '../domain/preferences';
import { useAction } from './useAction';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  return useAction((changes: Partial<Preferences>) => preferences.updatePreferences(changes))
    .mutate;
}
