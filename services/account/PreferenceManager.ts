import { createStore, type StoreApi } from 'zustand/vanilla';

import { preferencesSchema, type Preferences } from '../../domain/preferences';
import type { AccountStorage } from './AccountStorage';

const STORAGE_KEY = 'preferences';

/** Only the user's overrides are stored, so the other values keep following the phone's locale. */
export class PreferenceManager {
  readonly store: StoreApi<Preferences>;
  private accountStorage?: AccountStorage;
  private overrides: Partial<Preferences> = {};

  constructor(private readonly defaults: Preferences) {
    this.store = createStore(() => defaults);
  }

  /** Without `accountStorage`, the defaults apply. */
  async loadPreferences(accountStorage?: AccountStorage): Promise<void> {
    this.overrides =
      (await accountStorage?.readValue(STORAGE_KEY, preferencesSchema.partial())) ?? {};
    this.accountStorage = accountStorage;
    this.store.setState({ ...this.defaults, ...this.overrides });
  }

  getOverrides(): Partial<Preferences> {
    return this.overrides;
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.overrides = { ...this.overrides, ...changes };
    this.store.setState(changes);
    await this.accountStorage?.writeValue(STORAGE_KEY, this.overrides);
  }
}
