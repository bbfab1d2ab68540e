import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Video } from '../../api/schemas/videos';
import { useAccountServices } from '../../context/AccountServicesContext';
import { selectLatestPositionS } from '../../domain/videos/positions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const CATALOG_QUERY_KEY = ['videos'];
/** Far below the 12 hours for which a signed URL is valid. */
const STALE_TIME_MS = 60_000;

interface CatalogState {
  /** The cached copy until the server has answered, and undefined without either. */
  videos: Video[] | undefined;
  isOffline: boolean;
  isFetching: boolean;
  reloadVideos: () => Promise<unknown>;
}

export function useVideoCatalog(): CatalogState {
  const { videoCatalog } = useAccountServices();
  const serverQuery = useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => videoCatalog.loadVideos(),
    staleTime: STALE_TIME_MS,
  });
  const cacheQuery = useQuery({
    queryKey: ['cachedVideos'],
    queryFn: async () => (await videoCatalog.readCachedVideos()) ?? null,
    staleTime: Infinity,
  });
  useRefetchOnFocus(CATALOG_QUERY_KEY);
  return {
    videos: serverQuery.data ?? cacheQuery.data ?? undefined,
    // A query without data returns to `pending` during a retry.
    isOffline: serverQuery.isError || (serverQuery.isPending && serverQuery.errorUpdateCount > 0),
    isFetching: serverQuery.isFetching,
    reloadVideos: serverQuery.refetch,
  };
}

/**
 * Loads a video with a recently signed URL, or null if it has left the catalog. The result then
 * stays fixed for this `retryCount`, because a new URL would restart the player.
 */
export function usePlayableVideo(
  videoId: string,
  retryCount: number,
): UseQueryResult<Video | null> {
  const { videoCatalog } = useAccountServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['playableVideo', videoId, retryCount],
    async queryFn() {
      const videos = await queryClient.query({
        queryKey: CATALOG_QUERY_KEY,
        queryFn: () => videoCatalog.loadVideos(),
        staleTime: retryCount === 0 ? STALE_TIME_MS : 0,
      });
      return videos.find(({ id }) => id === videoId) ?? null;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useVideoPositionS(video: Video): number {
  const { videoProgress } = useAccountServices();
  return useStore(videoProgress.store, ({ positions }) =>
    selectLatestPositionS(video, positions.get(video.id)),
  );
}
