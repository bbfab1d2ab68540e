import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '../../../context/AccountServicesContext';
import type { MachineKind } from '../../../domain/machine';
import type { Session } from '../../../domain/session/types';
import { LOCAL_QUERY_KEY } from '../../../services/createQueryClient';
import type { SessionCursor } from '../../../services/session/SessionLibrary';

/** The data is the sessions of every page that has been fetched, newest first. */
export function useSessionPages(
  machineKind: MachineKind | undefined,
): UseInfiniteQueryResult<Session[]> {
  const { sessionLibrary } = useAccountServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'sessionPages', machineKind],
    queryFn: ({ pageParam }) => sessionLibrary.listSessions({ machineKind, cursor: pageParam }),
    initialPageParam: undefined as SessionCursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.sessions),
    // A refresh reads every cached page again, so each visit starts with one page.
    gcTime: 0,
  });
}
