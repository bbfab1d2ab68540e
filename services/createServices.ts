import { focusManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { getDefaultPreferences } from '../domain/localeDefaults';
import { AccountManager } from './account/AccountManager';
import { PreferenceManager } from './account/PreferenceManager';
import type { AppDependencies } from './AppDependencies';
import { createI18n } from './createI18n';

/** The services that exist with or without a signed-in account. */
export interface SharedServices extends AppDependencies {
  preferences: PreferenceManager;
  i18n: I18n;
}

export interface AppServices extends SharedServices {
  accountManager: AccountManager;
}

/**
 * An entry point calls this once, at module scope. The services live outside React because Android
 * destroys the activity, and with it the React tree, while a workout goes on.
 */
export function createServices(dependencies: AppDependencies): AppServices {
  const preferences = new PreferenceManager(getDefaultPreferences(dependencies.deviceLocale));
  const sharedServices = { ...dependencies, preferences, i18n: createI18n(preferences.store) };
  const accountManager = new AccountManager(sharedServices);

  preferences.store.subscribe(({ appearance }) => dependencies.setNativeAppearance(appearance));
  dependencies.appState.subscribe(({ isForeground }) => {
    focusManager.setFocused(isForeground);
    if (isForeground) void accountManager.getAccountServices()?.syncPendingData();
  });

  void accountManager.restoreAccount();
  return { ...sharedServices, accountManager };
}
