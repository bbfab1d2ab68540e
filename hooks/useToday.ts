import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';

/** Returns the current date as YYYY-MM-DD, and renders again at midnight. */
export function useToday(): string {
  return useStore(useAccountServices().calendar.store, (state) => state.today);
}
