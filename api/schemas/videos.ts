import * as z from 'zod';

export const MAX_VIDEO_DURATION_S = 86_400;

export const videoIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, underscores or hyphens');

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => text >= '1970' && text < '3000', 'must be in the years 1970 to 2999');

const videoSchema = z.object({
  id: z.string(),
  title: z.string(),
  coach: z.string(),
  /**
   * Lower case and chosen by the operator, such as cycling, rowing, running, strength, boxing,
   * yoga, stepper or elliptical.
   */
  category: z.string(),
  durationS: z.int(),
  mediaKey: z.string(),
  /** Unlike `thumbUrl` it does not change, so it serves as the image's cache key. */
  thumbKey: z.string(),
  /** Signed and valid for at least 12 hours. It needs no bearer token. */
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  featured: z.boolean(),
  releasedAt: z.iso.datetime(),
  /** The user's saved position, or 0. */
  positionS: z.int(),
  /** The `updatedAt` of that position. Absent if the user has never played the video. */
  positionUpdatedAt: z.iso.datetime().optional(),
});
export type Video = z.infer<typeof videoSchema>;

/** The reply of GET /videos: every released video, newest first. */
export const videosReplySchema = z.array(videoSchema);

/** The body of PUT /videos/:id/progress, which replies 204, or 404 for an unknown video. */
export const videoProgressRequestSchema = z.object({
  positionS: z.int().min(0).max(MAX_VIDEO_DURATION_S),
  /** When the user was at `positionS`; the default is now. A save older than the last is ignored. */
  updatedAt: timestampSchema.optional(),
});
export type VideoProgressRequest = z.infer<typeof videoProgressRequestSchema>;
