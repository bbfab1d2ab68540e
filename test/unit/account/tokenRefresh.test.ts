import { fetchProfile } from '../../../api/accountApi';
import { profileReplySchema } from '../../../api/schemas/profile';
import type { FakeBackend } from '../../../dev/fakes/FakeBackend';
import { launchSignedIn } from '../../support/launchServices';
import { startBikeSession } from '../../support/startBikeSession';

function countRefreshes(backend: FakeBackend) {
  return backend.requests.filter(({ route }) => route === 'POST /auth/refresh').length;
}

test('concurrent 401 replies share one refresh', async () => {
  const { phone, accountServices } = await launchSignedIn();
  phone.auth.expireAccessToken();
  await Promise.all([1, 2, 3].map(() => fetchProfile(accountServices.backendClient)));
  expect(countRefreshes(phone.backend)).toBe(1);
});

test('a 401 that arrives after a completed refresh starts no second refresh', async () => {
  const { phone, accountServices } = await launchSignedIn();
  const { backendClient } = accountServices;
  phone.auth.expireAccessToken();
  phone.backend.mode = 'slow';
  const slowRequest = backendClient.sendRequest({
    method: 'GET',
    path: '/profile',
    replySchema: profileReplySchema,
    timeoutMs: 600_000,
  });
  phone.backend.mode = 'online';

  await fetchProfile(backendClient);
  await jest.advanceTimersByTimeAsync(300_000);
  await slowRequest;

  expect(countRefreshes(phone.backend)).toBe(1);
});

test('stores the rotated refresh token', async () => {
  const { phone, accountServices } = await launchSignedIn();
  phone.auth.expireAccessToken();
  await fetchProfile(accountServices.backendClient);
  expect(await phone.tokenStore.readCredentials()).toMatchObject({ refreshToken: 'refresh-2' });
});

test('a 401 on refresh signs the user out', async () => {
  const { phone, services, accountServices } = await launchSignedIn();
  phone.auth.revokeTokens();
  await accountServices.syncPendingData();
  await jest.advanceTimersByTimeAsync(0);
  expect(services.accountManager.store.getState()).toEqual({
    status: 'signedOut',
    isExpired: true,
  });
});

test('a 503 on refresh keeps the user signed in', async () => {
  const { phone, services, accountServices } = await launchSignedIn();
  phone.auth.expireAccessToken();
  phone.backend.setRoute('POST /auth/refresh', () => ({ status: 503 }));
  await accountServices.syncPendingData();
  await jest.advanceTimersByTimeAsync(0);
  expect(services.accountManager.store.getState().status).toBe('signedIn');
});

describe('a 401 on refresh during a session', () => {
  async function revokeTokensDuringSession() {
    const app = await launchSignedIn();
    await startBikeSession(app);
    app.phone.auth.revokeTokens();
    await app.accountServices.syncPendingData();
    await jest.advanceTimersByTimeAsync(10_000);
    return app;
  }

  test('does not interrupt the session', async () => {
    const { accountServices } = await revokeTokensDuringSession();
    expect(accountServices.recorder.store.getState().live?.session.state).toBe('active');
  });

  test('signs the user out when the session ends', async () => {
    const { services, accountServices } = await revokeTokensDuringSession();
    await accountServices.recorder.endSession();
    await jest.advanceTimersByTimeAsync(0);
    expect(services.accountManager.store.getState().status).toBe('signedOut');
  });
});
