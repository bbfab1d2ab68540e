import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountServicesContext';
import { LOCAL_QUERY_KEY } from '../services/createQueryClient';
import { useAction } from './useAction';

/** Reads SQLite. The result is cached until the next local write. */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  readData: () => Promise<Data>,
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: readData,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Like `useAction`, for a write to SQLite. Every local query is refreshed after it. */
export function useLocalMutation<Result, Input = void>(
  writeData: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { refreshLocalQueries } = useAccountServices();
  return useAction((input: Input) => writeData(input).finally(refreshLocalQueries));
}
