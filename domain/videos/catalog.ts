import { DAY_MS } from '../../utils/durations';

const NEW_RELEASE_AGE_MS = 30 * DAY_MS;

interface CatalogEntry {
  category: string;
  featured: boolean;
  releasedAt: string;
}

export interface CatalogSections<Entry> {
  featuredVideos: Entry[];
  newReleases: Entry[];
  categories: string[];
}

/** `videos` holds released videos only: the server, whose clock is reliable, omits the others. */
export function buildCatalogSections<Entry extends CatalogEntry>(
  videos: readonly Entry[],
  nowMs: number,
): CatalogSections<Entry> {
  return {
    featuredVideos: videos.filter(({ featured }) => featured),
    newReleases: videos.filter(
      ({ releasedAt }) => nowMs - Date.parse(releasedAt) <= NEW_RELEASE_AGE_MS,
    ),
    categories: [...new Set(videos.map(({ category }) => category))],
  };
}
