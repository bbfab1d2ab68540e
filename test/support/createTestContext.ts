import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { initializeDatabase } from '../../database/initializeDatabase';
import { DEFAULT_SPEED_LIMIT_KMH, type Preferences } from '../../domain/preferences';
import type { Profile } from '../../domain/profile';
import { systemClock } from '../../platform/systemClock';
import type { AccountContext } from '../../services/AccountContext';
import { createI18n } from '../../services/createI18n';
import type { SessionChange } from '../../services/session/types';
import type { Clock } from '../../utils/clock';
import { Emitter } from '../../utils/Emitter';
import { Formatter } from '../../utils/Formatter';
import { openSqliteConnection } from './openSqliteConnection';

export const TEST_PROFILE: Profile = {
  birthYear: 1997,
  sex: 'female',
  heightCm: 172,
  weightKg: 70,
  maxHr: 190,
  units: 'metric',
};

const TEST_PREFERENCES: Preferences = {
  appearance: 'system',
  language: 'en',
  dateFormat: 'dayFirst',
  timeFormat: '24h',
  firstWeekday: 'monday',
  speedLimitKmh: DEFAULT_SPEED_LIMIT_KMH,
  areVoiceCuesEnabled: false,
  disabledHealthDataTypes: [],
};

export interface TestContextOptions {
  clock?: Clock;
  databasePath?: string;
  profile?: Partial<Profile>;
  preferences?: Partial<Preferences>;
}

/** Builds an `AccountContext` on real SQLite, for tests and scripts that need no screen. */
export async function createTestContext(options: TestContextOptions = {}) {
  const connection = openSqliteConnection(options.databasePath);
  const preferences = createStore(() => ({ ...TEST_PREFERENCES, ...options.preferences }));
  let profile = { ...TEST_PROFILE, ...options.profile };
  const { t } = createI18n(preferences);
  const context = {
    clock: options.clock ?? systemClock,
    createId: (): string => randomUUID(),
    appState: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    database: await initializeDatabase(connection),
    getProfile: () => profile,
    updateProfile: async (changes) => {
      profile = { ...profile, ...changes };
    },
    preferences,
    updatePreferences: async (changes) => preferences.setState(changes),
    translate: t,
    getFormatter: () => new Formatter({ ...preferences.getState(), t, units: profile.units }),
    sessionChanges: new Emitter<SessionChange>(),
    refreshLocalQueries: () => undefined,
  } satisfies AccountContext;
  return { ...context, connection };
}
