import type { QueryClient } from '@tanstack/react-query';

import type { Account } from '../api/schemas/auth';
import { initializeDatabase } from '../database/initializeDatabase';
import { Emitter } from '../utils/Emitter';
import { Formatter } from '../utils/Formatter';
import { AccountStorage } from './account/AccountStorage';
import { AuthorizedClient } from './account/AuthorizedClient';
import type { Credentials } from './account/credentials';
import { PermissionStep } from './account/PermissionStep';
import { ProfileSync } from './account/ProfileSync';
import type { AccountContext } from './AccountContext';
import { createFeatureServices, type FeatureServices } from './createFeatureServices';
import { createQueryClient, LOCAL_QUERY_KEY } from './createQueryClient';
import type { SharedServices } from './createServices';

/** The services of the signed-in account. */
export interface AccountServices extends AccountContext, FeatureServices {
  account: Account;
  accountStorage: AccountStorage;
  backendClient: AuthorizedClient;
  /** Each account has its own cache, so that no query result outlives a sign-out. */
  queryClient: QueryClient;
  profileSync: ProfileSync;
  permissionStep: PermissionStep;
}

export function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export async function createAccountServices(
  services: SharedServices,
  { account, ...tokens }: Credentials,
): Promise<AccountServices> {
  const { clock, createId, appState, preferences, i18n } = services;
  const accountStorage = new AccountStorage(services.keyValueStorage, account.id);
  const backendClient = new AuthorizedClient({ ...services, tokens });
  const queryClient = createQueryClient();
  const profileSync = new ProfileSync({ clock, accountStorage, backendClient });
  const permissionStep = new PermissionStep(services.keyValueStorage);
  await Promise.all([
    profileSync.loadStoredProfile(),
    permissionStep.loadState(),
    preferences.loadPreferences(accountStorage),
  ]);

  const context: AccountContext = {
    clock,
    createId,
    appState,
    database: await initializeDatabase(await services.openDatabase(getDatabaseName(account.id))),
    getProfile: () => profileSync.getProfile(),
    updateProfile: (changes) => profileSync.updateProfile(changes),
    preferences: preferences.store,
    updatePreferences: (changes) => preferences.updatePreferences(changes),
    translate: i18n.t,
    getFormatter() {
      const { units } = profileSync.getProfile();
      return new Formatter({ ...preferences.store.getState(), t: i18n.t, units });
    },
    sessionChanges: new Emitter(),
    refreshLocalQueries: () => void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
  };
  const features = await createFeatureServices({
    ...services,
    ...context,
    accountStorage,
    backendClient,
    getPreferenceOverrides: () => preferences.getOverrides(),
  });
  context.sessionChanges.subscribe(context.refreshLocalQueries);

  return {
    ...context,
    ...features,
    account,
    accountStorage,
    backendClient,
    queryClient,
    profileSync,
    permissionStep,
    async syncPendingData() {
      await Promise.all([profileSync.syncProfile(), features.syncPendingData()]);
    },
    async dispose() {
      await features.dispose();
      profileSync.dispose();
      queryClient.clear();
      await context.database.closeConnection();
    },
  };
}
