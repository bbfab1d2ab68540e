import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DietaryProfile } from '../../api/schemas/dietaryProfile';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const QUERY_KEY = ['dietaryProfile'];

/** The data is null until the user has saved a profile. */
export function useDietaryProfile(): UseQueryResult<DietaryProfile | null> {
  const { dietaryProfileCache } = useAccountServices();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => dietaryProfileCache.loadProfile() });
  useRefetchOnFocus(QUERY_KEY);
  return query;
}

export function useSaveDietaryProfile(): UseMutationResult<void, Error, DietaryProfile> {
  const { dietaryProfileCache } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile) => dietaryProfileCache.saveProfile(profile),
    onSuccess: (_result, profile) => queryClient.setQueryData(QUERY_KEY, profile),
  });
}
