import path from 'node:path';

import fastifyStatic from '@fastify/static';
import * as z from 'zod';

import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import type { ServerDependencies } from '../ServerDependencies';
import { isMediaFile, mediaKeySchema } from './mediaFiles';
import { isValidSignature, MEDIA_KINDS, type MediaKind } from './mediaUrls';

/** For a key without an extension. A player needs either an extension or a content type. */
const DEFAULT_CONTENT_TYPES: Record<MediaKind, string> = {
  video: 'video/mp4',
  thumbnail: 'image/jpeg',
};

const mediaRouteSchema = {
  params: z.object({ kind: z.enum(MEDIA_KINDS), '*': mediaKeySchema }),
  querystring: z.object({ expires: z.coerce.number().int(), signature: z.string() }),
};

/** The signature takes the place of the bearer token, which a video player cannot refresh. */
export function registerMediaRoutes(
  server: ApiServer,
  { clock, tokenSecret, mediaDirectory }: ServerDependencies,
): void {
  server.register(fastifyStatic, { root: mediaDirectory, serve: false, cacheControl: false });

  server.get('/media/:kind/*', { schema: mediaRouteSchema }, async (request, reply) => {
    const { kind, '*': key } = request.params;
    const { expires: expiresAtMs, signature } = request.query;
    const isExpired = expiresAtMs <= clock.getTimeMs();
    if (isExpired || !isValidSignature(tokenSecret, { kind, key, expiresAtMs }, signature)) {
      throw new ApiError('unauthorized', 'signature is wrong or expired', { statusCode: 403 });
    }
    if (!(await isMediaFile(mediaDirectory, key))) {
      throw new ApiError('notFound', `media file ${key} does not exist`);
    }

    const hasExtension = path.extname(key) !== '';
    if (!hasExtension) reply.type(DEFAULT_CONTENT_TYPES[kind]);
    return reply
      .header('cache-control', 'private, max-age=3600')
      .sendFile(key, { contentType: hasExtension });
  });
}
