import type { BackendClient } from '../../api/httpClient';
import { videosReplySchema, type Video } from '../../api/schemas/videos';
import { fetchVideos } from '../../api/videosApi';
import type { AccountStorage } from '../account/AccountStorage';

const STORAGE_KEY = 'cache/videos';

interface VideoCatalogOptions {
  accountStorage: AccountStorage;
  backendClient: BackendClient;
}

/** Loads the catalog and keeps the last copy for offline use. */
export class VideoCatalog {
  constructor(private readonly options: VideoCatalogOptions) {}

  async loadVideos(): Promise<Video[]> {
    const videos = await fetchVideos(this.options.backendClient);
    // Full storage must not hide a catalog that has loaded.
    await this.options.accountStorage.writeValue(STORAGE_KEY, videos).catch(() => undefined);
    return videos;
  }

  /** The signed URLs in the result may have expired. */
  readCachedVideos(): Promise<Video[] | undefined> {
    return this.options.accountStorage.readValue(STORAGE_KEY, videosReplySchema);
  }
}
