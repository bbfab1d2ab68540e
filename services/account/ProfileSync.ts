import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { fetchProfile, putProfile } from '../../api/accountApi';
import type { BackendClient } from '../../api/httpClient';
import { profileSchema } from '../../api/schemas/profile';
import type { Profile } from '../../domain/profile';
import type { Clock } from '../../utils/clock';
import { TaskQueue } from '../../utils/TaskQueue';
import { Timer } from '../../utils/Timer';
import type { AccountStorage } from './AccountStorage';

const STORAGE_KEY = 'profile';
const RETRY_DELAY_MS = 60_000;

const storedProfileSchema = z.object({ profile: profileSchema, unsentFields: z.array(z.string()) });

export interface ProfileState {
  profile?: Profile;
  /** True once the server has confirmed that the account has no profile. */
  needsOnboarding: boolean;
  hasSyncFailed: boolean;
}

interface ProfileSyncOptions {
  clock: Clock;
  accountStorage: AccountStorage;
  backendClient: BackendClient;
}

/**
 * Keeps the profile on the phone and exchanges it with the server in the background. A field edited
 * here wins until the server has it, and every other field follows the server.
 */
export class ProfileSync {
  readonly store = createStore<ProfileState>(() => ({
    needsOnboarding: false,
    hasSyncFailed: false,
  }));
  private readonly queue = new TaskQueue();
  private readonly retryTimer: Timer;
  private unsentChanges: Partial<Profile> = {};
  private isDisposed = false;

  constructor(private readonly options: ProfileSyncOptions) {
    this.retryTimer = new Timer(options.clock);
  }

  async loadStoredProfile(): Promise<void> {
    const stored = await this.options.accountStorage.readValue(STORAGE_KEY, storedProfileSchema);
    if (!stored) return;
    const values: Record<string, unknown> = stored.profile;
    this.unsentChanges = Object.fromEntries(
      stored.unsentFields.map((field) => [field, values[field]]),
    );
    this.store.setState({ profile: stored.profile });
  }

  getProfile(): Profile {
    const { profile } = this.store.getState();
    if (!profile) throw new Error('getProfile requires a completed onboarding');
    return profile;
  }

  createProfile(profile: Profile): Promise<void> {
    return this.saveEdit(profile, profile);
  }

  updateProfile(changes: Partial<Profile>): Promise<void> {
    return this.saveEdit({ ...this.getProfile(), ...changes }, changes);
  }

  /** Never rejects: a failure sets `hasSyncFailed` and schedules a retry. */
  syncProfile(): Promise<void> {
    return this.queue.runTask(async () => {
      this.retryTimer.clearTimeout();
      if (this.isDisposed) return;
      this.store.setState({ hasSyncFailed: false });
      try {
        await this.exchangeProfile();
      } catch {
        this.store.setState({ hasSyncFailed: true });
        this.retryTimer.setTimeout(() => void this.syncProfile(), RETRY_DELAY_MS);
      }
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.retryTimer.dispose();
  }

  private async saveEdit(profile: Profile, changes: Partial<Profile>): Promise<void> {
    this.unsentChanges = { ...this.unsentChanges, ...changes };
    await this.saveProfile(profile);
    void this.syncProfile();
  }

  private async exchangeProfile(): Promise<void> {
    const { backendClient } = this.options;
    const serverProfile = await fetchProfile(backendClient);
    const baseProfile = serverProfile ?? this.store.getState().profile;
    if (!baseProfile) {
      this.store.setState({ needsOnboarding: true });
      return;
    }

    const sentChanges = this.unsentChanges;
    const mergedProfile = { ...baseProfile, ...sentChanges };
    if (!serverProfile || Object.keys(sentChanges).length > 0) {
      await putProfile(backendClient, mergedProfile);
    }
    // An edit during the request replaced the object and queued another exchange.
    if (this.unsentChanges === sentChanges) this.unsentChanges = {};
    await this.saveProfile({ ...mergedProfile, ...this.unsentChanges });
  }

  private saveProfile(profile: Profile): Promise<void> {
    this.store.setState({ profile, needsOnboarding: false });
    const unsentFields = Object.keys(this.unsentChanges);
    return this.options.accountStorage.writeValue(STORAGE_KEY, { profile, unsentFields });
  }
}
