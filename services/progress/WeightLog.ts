import {
  deleteWeightEntry,
  getLatestWeightEntry,
  listWeightEntries,
  upsertWeightEntry,
} from '../../database/weightRepository';
import { assertValidWeight, type WeightEntry } from '../../domain/progress/weight';
import { getLocalDate } from '../../utils/dates';
import type { AccountContext } from '../AccountContext';
import type { HealthSync } from '../health/HealthSync';

type WeightLogOptions = Pick<
  AccountContext,
  'clock' | 'createId' | 'database' | 'getProfile' | 'updateProfile'
> & { healthSync: HealthSync };

/** Keeps one weight per date, and the latest of them in the profile. A write requires a profile. */
export class WeightLog {
  constructor(private readonly options: WeightLogOptions) {}

  /** Newest first. */
  listEntries(): Promise<WeightEntry[]> {
    return listWeightEntries(this.options.database);
  }

  /** Replaces any entry on `localDate`. With `previousDate`, it moves the entry of that date. */
  async saveWeight(localDate: string, kg: number, previousDate?: string): Promise<void> {
    const { clock, createId, database } = this.options;
    const updatedAtMs = clock.getTimeMs();
    // After travel to the west, an existing entry can be dated tomorrow. It stays editable.
    const maxDate = localDate === previousDate ? localDate : getLocalDate(updatedAtMs);
    assertValidWeight(localDate, kg, maxDate);

    await database.runTransaction(async (executor) => {
      if (previousDate !== undefined && previousDate !== localDate) {
        await deleteWeightEntry(executor, previousDate);
      }
      await upsertWeightEntry(executor, {
        id: createId(),
        localDate,
        kg,
        updatedAtMs,
        hcSyncState: 'pending',
      });
    });
    await this.propagateChange();
  }

  async deleteWeight(localDate: string): Promise<void> {
    await deleteWeightEntry(this.options.database, localDate);
    await this.propagateChange();
  }

  private async propagateChange(): Promise<void> {
    const { database, getProfile, updateProfile, healthSync } = this.options;
    void healthSync.syncAll();
    const latestEntry = await getLatestWeightEntry(database);
    if (latestEntry && latestEntry.kg !== getProfile().weightKg) {
      await updateProfile({ weightKg: latestEntry.kg });
    }
  }
}
