import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';
import type { Profile } from '../domain/profile';

/** For the screens after Onboarding, where a profile always exists. */
export function useProfile(): Profile {
  const profile = useStore(useAccountServices().profileSync.store, (state) => state.profile);
  if (!profile) throw new Error('useProfile requires a completed onboarding');
  return profile;
}
