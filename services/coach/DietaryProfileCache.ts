import { fetchDietaryProfile, putDietaryProfile } from '../../api/coachApi';
import type { BackendClient } from '../../api/httpClient';
import { dietaryProfileSchema, type DietaryProfile } from '../../api/schemas/dietaryProfile';
import { TaskQueue } from '../../utils/TaskQueue';
import type { AccountStorage } from '../account/AccountStorage';

const STORAGE_KEY = 'cache/dietaryProfile';

interface DietaryProfileCacheOptions {
  accountStorage: AccountStorage;
  backendClient: BackendClient;
}

/** A write-through cache of the dietary profile on the server. */
export class DietaryProfileCache {
  /** Keeps a slow load from overwriting the result of a later save. */
  private readonly queue = new TaskQueue();

  constructor(private readonly options: DietaryProfileCacheOptions) {}

  /** Resolves to null until the first save. Rejects when the request fails and nothing is cached. */
  loadProfile(): Promise<DietaryProfile | null> {
    const { accountStorage, backendClient } = this.options;
    return this.queue.runTask(async () => {
      try {
        const profile = await fetchDietaryProfile(backendClient);
        // Full storage must not replace the current profile with an older cached one.
        await accountStorage.writeValue(STORAGE_KEY, profile).catch(() => undefined);
        return profile;
      } catch (error) {
        const cachedProfile = await accountStorage.readValue(STORAGE_KEY, dietaryProfileSchema);
        if (!cachedProfile) throw error;
        return cachedProfile;
      }
    });
  }

  saveProfile(profile: DietaryProfile): Promise<void> {
    return this.queue.runTask(async () => {
      await putDietaryProfile(this.options.backendClient, profile);
      await this.options.accountStorage.writeValue(STORAGE_KEY, profile);
    });
  }
}
