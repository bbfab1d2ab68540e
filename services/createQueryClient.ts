import { notifyManager, QueryClient } from '@tanstack/react-query';

/** The first part of the key of every query that reads SQLite. */
export const LOCAL_QUERY_KEY = 'local';

// With the default, a timer, a second tap can reach a button before `isPending` disables it.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  // Local reads must not wait for a network, and a failed request shows its Retry button at once.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([LOCAL_QUERY_KEY], { staleTime: Infinity });
  return queryClient;
}
