import { notInArray } from 'drizzle-orm';

import type { Database } from '../../server/src/database/openDatabase';
import { videoTable } from '../../server/src/database/tables';
import { replaceCatalog } from '../../server/src/videos/videoRepository';
import { buildSampleCatalog } from '../catalog/sampleCatalog';

/** Does nothing if the database has other videos, so that a real catalog is never replaced. */
export async function publishSampleCatalog(database: Database): Promise<void> {
  const videos = buildSampleCatalog(Date.now());
  const sampleIds = videos.map(({ id }) => id);
  const otherVideoCount = await database.$count(videoTable, notInArray(videoTable.id, sampleIds));
  if (otherVideoCount === 0) await replaceCatalog(database, videos);
}
