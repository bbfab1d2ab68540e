import * as z from 'zod';

import type { BackendClient } from './httpClient';
import { videosReplySchema, type Video, type VideoProgressRequest } from './schemas/videos';

export function fetchVideos(backendClient: BackendClient): Promise<Video[]> {
  return backendClient.sendRequest({
    method: 'GET',
    path: '/videos',
    replySchema: videosReplySchema,
  });
}

export function putVideoProgress(
  backendClient: BackendClient,
  videoId: string,
  body: VideoProgressRequest,
): Promise<void> {
  return backendClient.sendRequest({
    method: 'PUT',
    path: `/videos/${encodeURIComponent(videoId)}/progress`,
    body,
    replySchema: z.undefined(),
  });
}
