import { and, desc, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { videoProgressTable, videoTable } from '../database/tables';

export type CatalogVideo = Omit<typeof videoTable.$inferSelect, 'isListed'>;
type VideoProgress = typeof videoProgressTable.$inferSelect;

interface VideoWithProgress {
  video: CatalogVideo;
  progress: Pick<VideoProgress, 'positionS' | 'updatedAt'> | null;
}

/** Makes `videos` the whole listed catalog, in one transaction. */
export async function replaceCatalog(database: Database, videos: CatalogVideo[]): Promise<void> {
  await database.transaction(async (transaction) => {
    // Two commands at once would otherwise merge their catalogs. Reads are not blocked.
    await transaction.execute(sql`LOCK TABLE ${videoTable} IN SHARE ROW EXCLUSIVE MODE`);
    await transaction.update(videoTable).set({ isListed: false });
    for (const { id, ...video } of videos) {
      const values = { ...video, isListed: true };
      await transaction
        .insert(videoTable)
        .values({ id, ...values })
        .onConflictDoUpdate({ target: videoTable.id, set: values });
    }
  });
}

export function listReleasedVideos(
  database: Database,
  accountId: string,
  nowMs: number,
): Promise<VideoWithProgress[]> {
  return database
    .select({
      video: videoTable,
      progress: {
        positionS: videoProgressTable.positionS,
        updatedAt: videoProgressTable.updatedAt,
      },
    })
    .from(videoTable)
    .leftJoin(
      videoProgressTable,
      and(
        eq(videoProgressTable.videoId, videoTable.id),
        eq(videoProgressTable.accountId, accountId),
      ),
    )
    .where(and(eq(videoTable.isListed, true), lte(videoTable.releasedAt, new Date(nowMs))))
    .orderBy(desc(videoTable.releasedAt), videoTable.id);
}

/** Finds unlisted videos too, because a queued position can arrive after its video is removed. */
export async function findReleasedVideo(
  database: Database,
  videoId: string,
  nowMs: number,
): Promise<CatalogVideo | undefined> {
  const [video] = await database
    .select()
    .from(videoTable)
    .where(and(eq(videoTable.id, videoId), lte(videoTable.releasedAt, new Date(nowMs))));
  return video;
}

/** Does nothing if the stored position has a later `updatedAt`. */
export async function saveProgress(database: Database, progress: VideoProgress): Promise<void> {
  await database
    .insert(videoProgressTable)
    .values(progress)
    .onConflictDoUpdate({
      target: [videoProgressTable.accountId, videoProgressTable.videoId],
      set: { positionS: progress.positionS, updatedAt: progress.updatedAt },
      setWhere: lte(videoProgressTable.updatedAt, progress.updatedAt),
    });
}
