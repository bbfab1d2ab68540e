import { createHttpClient } from '../../api/httpClient';
import { FAKE_BACKEND_URL, FakeBackend } from '../../dev/fakes/FakeBackend';
import { FakeCoach } from '../../dev/fakes/FakeCoach';
import { FakeVideos } from '../../dev/fakes/FakeVideos';
import { systemClock } from '../../platform/systemClock';
import { AccountStorage } from '../../services/account/AccountStorage';
import { MemoryStorage } from './MemoryStorage';

/** The options of a service that talks to the server, with the fake backend behind them. */
export function createBackendHarness() {
  const backend = new FakeBackend(systemClock);
  return {
    clock: systemClock,
    accountStorage: new AccountStorage(new MemoryStorage(), 'account'),
    backendClient: createHttpClient(FAKE_BACKEND_URL, backend.fetch, systemClock),
    backend,
    coach: new FakeCoach(backend, systemClock),
    videos: new FakeVideos(backend),
  };
}

export function listRequestBodies(backend: FakeBackend, routeSuffix: string) {
  return backend.requests
    .filter(({ route }) => route.endsWith(routeSuffix))
    .map(({ body }) => body as Record<string, unknown>);
}
