import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted, so its stale query would otherwise not reload. `queryKey` must be constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
