import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import type { CoachHistoryReply, CoachReply } from '../../api/schemas/coach';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const QUERY_KEY = ['coachThread'];
const STALE_TIME_MS = 60_000;

/** Pages and their messages are newest first. */
type ThreadPages = InfiniteData<CoachHistoryReply>;

export function useCoachThread(): UseInfiniteQueryResult<ThreadPages> {
  const { coachClient } = useAccountServices();
  const query = useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => coachClient.loadHistory(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
  });
  useRefetchOnFocus(QUERY_KEY);
  return query;
}

async function updateThread(
  queryClient: QueryClient,
  updatePages: (thread: ThreadPages) => ThreadPages,
): Promise<void> {
  // A reload that started earlier would overwrite the update.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData<ThreadPages>(QUERY_KEY, (thread) => thread && updatePages(thread));
}

export function addExchange(
  queryClient: QueryClient,
  { userMessage, reply, quota }: CoachReply,
): Promise<void> {
  function addToPage(page: CoachHistoryReply): CoachHistoryReply {
    // A reload during the request may have delivered the exchange already.
    const olderMessages = page.messages.filter(
      ({ id }) => id !== reply.id && id !== userMessage.id,
    );
    return { ...page, quota, messages: [reply, userMessage, ...olderMessages] };
  }
  return updateThread(queryClient, ({ pages, pageParams }) => ({
    pages: pages.map((page, index) => (index === 0 ? addToPage(page) : page)),
    pageParams,
  }));
}

export function reloadThread(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useClearThread(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { coachClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => coachClient.clearHistory(),
    onSuccess: () =>
      updateThread(queryClient, ({ pages, pageParams }) => ({
        pages: pages.slice(0, 1).map((page) => ({ ...page, messages: [], nextCursor: undefined })),
        pageParams: pageParams.slice(0, 1),
      })),
    onError: () => Toast.show({ type: 'error', text1: t('coach.clearFailed') }),
  });
}
