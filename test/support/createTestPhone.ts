import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { createStore } from 'zustand/vanilla';

import { createAuthClient } from '../../api/authClient';
import { createHttpClient } from '../../api/httpClient';
import { createStandIns } from '../../dev/createStandIns';
import { createFakeSecureStore } from '../../dev/fakes/createFakeSecureStore';
import { FakeAuth } from '../../dev/fakes/FakeAuth';
import { FAKE_BACKEND_URL, FakeBackend } from '../../dev/fakes/FakeBackend';
import { FakeCoach } from '../../dev/fakes/FakeCoach';
import { FakeVideos } from '../../dev/fakes/FakeVideos';
import type { DeviceLocale } from '../../domain/localeDefaults';
import { createTokenStore } from '../../platform/createTokenStore';
import { systemClock } from '../../platform/systemClock';
import { FakeFileExchange } from './FakeFileExchange';
import { MemoryStorage } from './MemoryStorage';
import { openSqliteConnection, type TestConnection } from './openSqliteConnection';
import { SuspendableClock } from './SuspendableClock';
import { createTemporaryDirectory } from './temporaryDirectory';

const TEST_LOCALE: DeviceLocale = {
  languageTags: ['en-GB'],
  units: 'metric',
  uses24HourClock: true,
  startsWeekOnSunday: false,
};

/** The app's dependencies in a test, with their controls. They outlive a launch, like a phone. */
export function createTestPhone() {
  const directory = createTemporaryDirectory();
  const clock = new SuspendableClock();
  const keyValueStorage = new MemoryStorage();
  const backend = new FakeBackend(systemClock);
  const httpClient = createHttpClient(FAKE_BACKEND_URL, backend.fetch, clock);
  /** In the order of opening. */
  const connections: TestConnection[] = [];

  return {
    // Machines and the backend run on systemClock, so they go on while the app's timers stop.
    ...createStandIns(systemClock),
    clock,
    createId: (): string => randomUUID(),
    appState: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    deviceLocale: TEST_LOCALE,
    directory,
    connections,
    openDatabase: async (name: string) => {
      const connection = openSqliteConnection(
        name === ':memory:' ? name : path.join(directory, name),
      );
      connections.push(connection);
      return connection;
    },
    deleteDatabase: async (name: string) => rmSync(path.join(directory, name)),
    keyValueStorage,
    tokenStore: createTokenStore(createFakeSecureStore(new MemoryStorage())),
    fileExchange: new FakeFileExchange(directory),
    backend,
    auth: new FakeAuth(backend),
    coach: new FakeCoach(backend, systemClock),
    videos: new FakeVideos(backend),
    httpClient,
    authClient: createAuthClient(httpClient),
    haptics: { playHaptic: jest.fn() },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
