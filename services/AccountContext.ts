import type { TFunction } from 'i18next';

import type { Database } from '../database/Database';
import type { Preferences } from '../domain/preferences';
import type { Profile } from '../domain/profile';
import type { Clock } from '../utils/clock';
import type { Emitter } from '../utils/Emitter';
import type { Formatter } from '../utils/Formatter';
import type { ReadableStore } from '../utils/store';
import type { SessionChange } from './session/types';

/** What every feature service of the signed-in account builds on. Each takes a `Pick` of it. */
export interface AccountContext {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  appState: ReadableStore<{ isForeground: boolean }>;
  database: Database;
  getProfile: () => Profile;
  /** Saves on the phone, and sends the change to the server when it is reachable. */
  updateProfile: (changes: Partial<Profile>) => Promise<void>;
  preferences: ReadableStore<Preferences>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** Both follow the current language and units. */
  translate: TFunction;
  getFormatter: () => Formatter;
  /** Each event also refreshes the screens' local queries. */
  sessionChanges: Emitter<SessionChange>;
  /** Makes the screens read SQLite again, after a write that did not come from a screen. */
  refreshLocalQueries: () => void;
}
