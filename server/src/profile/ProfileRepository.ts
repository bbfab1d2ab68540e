import { eq, sql } from 'drizzle-orm';

import type { DietaryProfile } from '../../../api/schemas/dietaryProfile';
import type { Profile } from '../../../domain/profile';
import type { Database } from '../database/openDatabase';
import { dietaryProfileTable, profileTable } from '../database/tables';

export class ProfileRepository {
  /** Prepared once, because the app reads the profile at every launch. */
  private readonly profileQuery;

  constructor(private readonly database: Database) {
    this.profileQuery = database
      .select()
      .from(profileTable)
      .where(eq(profileTable.accountId, sql.placeholder('accountId')))
      .prepare('find_profile');
  }

  async findProfile(accountId: string): Promise<Profile | undefined> {
    const [row] = await this.profileQuery.execute({ accountId });
    if (!row) return undefined;
    return {
      birthYear: row.birthYear,
      sex: row.sex,
      heightCm: row.heightCm,
      weightKg: row.weightKg,
      goalWeightKg: row.goalWeightKg ?? undefined,
      maxHr: row.maxHr,
      restingHr: row.restingHr ?? undefined,
      thresholdPowerW: row.thresholdPowerW ?? undefined,
      units: row.units,
    };
  }

  async saveProfile(accountId: string, profile: Profile): Promise<void> {
    // An update skips an undefined column, so an omitted field is cleared with null.
    const values = {
      ...profile,
      goalWeightKg: profile.goalWeightKg ?? null,
      restingHr: profile.restingHr ?? null,
      thresholdPowerW: profile.thresholdPowerW ?? null,
    };
    await this.database
      .insert(profileTable)
      .values({ ...values, accountId })
      .onConflictDoUpdate({ target: profileTable.accountId, set: values });
  }

  async findDietaryProfile(accountId: string): Promise<DietaryProfile | undefined> {
    const [row] = await this.database
      .select()
      .from(dietaryProfileTable)
      .where(eq(dietaryProfileTable.accountId, accountId));
    if (!row) return undefined;
    return {
      allergies: row.allergies,
      preferences: row.preferences,
      notes: row.notes ?? undefined,
    };
  }

  async saveDietaryProfile(accountId: string, dietaryProfile: DietaryProfile): Promise<void> {
    const values = { ...dietaryProfile, notes: dietaryProfile.notes ?? null };
    await this.database
      .insert(dietaryProfileTable)
      .values({ ...values, accountId })
      .onConflictDoUpdate({ target: dietaryProfileTable.accountId, set: values });
  }
}
