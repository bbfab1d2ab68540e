import * as z from 'zod';

import { videoIdSchema, videoProgressRequestSchema, type Video } from '../../../api/schemas/videos';
import { MINUTE_MS } from '../../../utils/durations';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import type { ServerDependencies } from '../ServerDependencies';
import { calculateMediaExpiryMs, createSignedMediaPath, type MediaKind } from './mediaUrls';
import { findReleasedVideo, listReleasedVideos, saveProgress } from './videoRepository';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Replaces a time far in the future, which would block every later save, with `nowMs`. */
function resolveUpdatedAt(updatedAt: string | undefined, nowMs: number): Date {
  const clientTimeMs = updatedAt === undefined ? nowMs : Date.parse(updatedAt);
  return new Date(clientTimeMs > nowMs + MAX_CLOCK_SKEW_MS ? nowMs : clientTimeMs);
}

export function registerVideoRoutes(
  server: ApiServer,
  { database, clock, tokenSecret, getPublicUrl }: ServerDependencies,
): void {
  server.get('/videos', async (request): Promise<Video[]> => {
    const nowMs = clock.getTimeMs();
    const publicUrl = getPublicUrl(request);
    const expiresAtMs = calculateMediaExpiryMs(nowMs);
    const createMediaUrl = (kind: MediaKind, key: string): string =>
      publicUrl + createSignedMediaPath(tokenSecret, { kind, key, expiresAtMs });

    const rows = await listReleasedVideos(database, request.accountId, nowMs);
    return rows.map(({ video, progress }) => ({
      id: video.id,
      title: video.title,
      coach: video.coach,
      category: video.category,
      durationS: video.durationS,
      mediaKey: video.mediaKey,
      thumbKey: video.thumbKey,
      mediaUrl: createMediaUrl('video', video.mediaKey),
      thumbUrl: createMediaUrl('thumbnail', video.thumbKey),
      featured: video.featured,
      releasedAt: video.releasedAt.toISOString(),
      positionS: Math.min(progress?.positionS ?? 0, video.durationS),
      positionUpdatedAt: progress?.updatedAt.toISOString(),
    }));
  });

  server.put(
    '/videos/:id/progress',
    { schema: { params: z.object({ id: videoIdSchema }), body: videoProgressRequestSchema } },
    async ({ accountId, params, body }, reply) => {
      const nowMs = clock.getTimeMs();
      const video = await findReleasedVideo(database, params.id, nowMs);
      if (!video) throw new ApiError('notFound', `video ${params.id} does not exist`);

      await saveProgress(database, {
        accountId,
        videoId: video.id,
        positionS: body.positionS,
        updatedAt: resolveUpdatedAt(body.updatedAt, nowMs),
      });
      return reply.code(204).send();
    },
  );
}
