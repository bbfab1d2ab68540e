import * as z from 'zod';

import { createTextSchema } from '../../../api/schemas/text';
import { MAX_VIDEO_DURATION_S, timestampSchema, videoIdSchema } from '../../../api/schemas/videos';
import { isMediaFile, mediaKeySchema } from './mediaFiles';
import type { CatalogVideo } from './videoRepository';

// GET /videos is not paged, and the app caches its whole reply.
const MAX_VIDEO_COUNT = 2000;

const identifiedRecordSchema = z.object({ id: videoIdSchema });

function createRecordSchema(mediaDirectory: string): z.ZodType<CatalogVideo> {
  const fileKeySchema = mediaKeySchema.pipe(
    z.string().refine((key) => isMediaFile(mediaDirectory, key), {
      error: ({ input }) => `${String(input)} is not a file inside MEDIA_DIRECTORY`,
    }),
  );
  return z.strictObject({
    id: videoIdSchema,
    title: createTextSchema(120).min(1),
    coach: createTextSchema(80).min(1),
    category: createTextSchema(40).min(1).toLowerCase(),
    durationS: z.int().min(1).max(MAX_VIDEO_DURATION_S),
    mediaKey: fileKeySchema,
    thumbKey: fileKeySchema,
    featured: z.boolean().default(false),
    releasedAt: timestampSchema.transform((text) => new Date(text)),
  });
}

/** Checks every record and its files. The error has one line for each problem. */
export async function validateCatalog(
  catalog: unknown,
  mediaDirectory: string,
): Promise<CatalogVideo[]> {
  if (!Array.isArray(catalog) || catalog.length > MAX_VIDEO_COUNT) {
    throw new Error(`The catalog must be a JSON array of at most ${MAX_VIDEO_COUNT} records.`);
  }
  const recordSchema = createRecordSchema(mediaDirectory);
  const videos: CatalogVideo[] = [];
  const problems: string[] = [];
  const seenIds = new Set<string | undefined>();

  for (const [index, record] of catalog.entries()) {
    const id = identifiedRecordSchema.safeParse(record).data?.id;
    const label = `record ${index + 1} (${id ?? 'no valid id'})`;
    if (id !== undefined && seenIds.has(id)) problems.push(`${label}: id: is not unique`);
    seenIds.add(id);

    const result = await recordSchema.safeParseAsync(record);
    if (result.success) videos.push(result.data);
    for (const issue of result.error?.issues ?? []) {
      problems.push([label, ...issue.path.map(String), issue.message].join(': '));
    }
  }

  if (problems.length > 0) {
    throw new Error(['The catalog is invalid, so nothing was published.', ...problems].join('\n'));
  }
  return videos;
}
