import { readdirSync } from 'node:fs';

import * as z from 'zod';

import { ApiError, NetworkError } from '../../../api/errors';
import { TEST_ACCOUNT } from '../../../dev/testLogin';
import { buildSession, storeSession } from '../../support/buildSession';
import { TEST_PROFILE } from '../../support/createTestContext';
import { launchServices, launchSignedIn, signInTestUser } from '../../support/launchServices';

const SECOND_ACCOUNT = { id: '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed' };

async function launchWithSession() {
  const app = await launchSignedIn({ preferences: { appearance: 'dark' } });
  await storeSession(app.accountServices.database, buildSession({ id: 'stored' }));
  return { ...app, accountManager: app.services.accountManager };
}

function listAccountFiles(directory: string) {
  return readdirSync(directory).filter((name) => name.includes(TEST_ACCOUNT.id));
}

describe('launch', () => {
  test.each(['offline', 'slow'] as const)(
    'opens the stored account while the server is %s',
    async (mode) => {
      const { phone } = await launchSignedIn();
      phone.backend.mode = mode;
      const services = await launchServices(phone);
      expect(services.accountManager.getAccountServices()?.getProfile()).toEqual(TEST_PROFILE);
    },
  );

  test('restores the preferences', async () => {
    const { phone } = await launchSignedIn({ preferences: { speedLimitKmh: 8 } });
    const services = await launchServices(phone);
    expect(services.preferences.store.getState().speedLimitKmh).toBe(8);
  });

  test('reports a database from a newer release as failed', async () => {
    const { phone, accountServices } = await launchSignedIn();
    await accountServices.database.runScript('PRAGMA user_version = 999');
    const services = await launchServices(phone);
    expect(services.accountManager.store.getState().status).toBe('failed');
  });
});

describe('signOut', () => {
  test('clears the tokens without waiting for the server', async () => {
    const { phone, accountManager } = await launchWithSession();
    phone.backend.mode = 'slow';
    await accountManager.signOut();
    expect(await phone.tokenStore.readCredentials()).toBeUndefined();
  });

  test('revokes the tokens on the server', async () => {
    const { phone, accountManager } = await launchWithSession();
    await accountManager.signOut();
    expect(phone.backend.requests.at(-1)?.route).toBe('POST /auth/sign-out');
  });

  test('does not store the tokens of a refresh that the revocation needs', async () => {
    const { phone, accountManager } = await launchWithSession();
    phone.auth.expireAccessToken();
    await accountManager.signOut();
    await jest.advanceTimersByTimeAsync(0);
    expect(await phone.tokenStore.readCredentials()).toBeUndefined();
  });

  test('restores the default preferences', async () => {
    const { services, accountManager } = await launchWithSession();
    await accountManager.signOut();
    expect(services.preferences.store.getState().appearance).toBe('system');
  });

  test('leaves no pending timer', async () => {
    const { accountManager } = await launchWithSession();
    await accountManager.signOut();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('removes cached values', async () => {
    const { accountManager, accountServices } = await launchWithSession();
    await accountServices.accountStorage.writeValue('cache/value', 1);
    await accountManager.signOut();
    expect(
      await accountServices.accountStorage.readValue('cache/value', z.number()),
    ).toBeUndefined();
  });

  test('ignores a cache write from a late reply', async () => {
    const { accountManager, accountServices } = await launchWithSession();
    const { accountStorage } = accountServices;
    await accountManager.signOut();
    await accountStorage.writeValue('cache/value', 1);
    expect(await accountStorage.readValue('cache/value', z.number())).toBeUndefined();
  });

  test('keeps the sessions for the next sign-in', async () => {
    const { services, accountManager } = await launchWithSession();
    await accountManager.signOut();
    const { sessionLibrary } = await signInTestUser(services);
    expect(await sessionLibrary.getLatestSession()).toMatchObject({ id: 'stored' });
  });
});

describe('a second account', () => {
  async function switchAccount() {
    const { phone, services, accountManager } = await launchWithSession();
    await accountManager.signOut();
    phone.auth.account = SECOND_ACCOUNT;
    return signInTestUser(services);
  }

  test('has no session of the first', async () => {
    const { sessionLibrary } = await switchAccount();
    expect(await sessionLibrary.getLatestSession()).toBeUndefined();
  });

  test('has the default preferences', async () => {
    const { preferences } = await switchAccount();
    expect(preferences.getState().appearance).toBe('system');
  });

  test('skips the permission step', async () => {
    const { permissionStep } = await switchAccount();
    expect(permissionStep.store.getState().isComplete).toBe(true);
  });
});

describe('deleteAccount', () => {
  test('removes the database file', async () => {
    const { phone, accountManager, accountServices } = await launchWithSession();
    await accountManager.deleteAccount(accountServices);
    expect(listAccountFiles(phone.directory)).toEqual([]);
  });

  test('removes every stored value of the account', async () => {
    const { phone, accountManager, accountServices } = await launchWithSession();
    await accountManager.deleteAccount(accountServices);
    const keys = await phone.keyValueStorage.getAllKeys();
    expect(keys.filter((key) => key.includes(TEST_ACCOUNT.id))).toEqual([]);
  });

  test('removes the database file on a retry after a lost reply', async () => {
    const { phone, accountManager, accountServices } = await launchWithSession();
    phone.backend.setRoute('DELETE /account', () => {
      phone.auth.revokeTokens();
      throw new TypeError('Network request failed');
    });
    await expect(accountManager.deleteAccount(accountServices)).rejects.toThrow(NetworkError);
    await accountManager.deleteAccount(accountServices);
    expect(listAccountFiles(phone.directory)).toEqual([]);
  });

  test('keeps the database file when the tokens had expired before an offline attempt', async () => {
    const { phone, accountManager, accountServices } = await launchWithSession();
    phone.auth.revokeTokens();
    phone.backend.mode = 'offline';
    await expect(accountManager.deleteAccount(accountServices)).rejects.toThrow(NetworkError);
    phone.backend.mode = 'online';
    await expect(accountManager.deleteAccount(accountServices)).rejects.toThrow(ApiError);
    await jest.advanceTimersByTimeAsync(0);
    expect(listAccountFiles(phone.directory)).toContain(`${TEST_ACCOUNT.id}.db`);
  });

  test('keeps the sessions when the server is unreachable', async () => {
    const { phone, accountManager, accountServices } = await launchWithSession();
    phone.backend.mode = 'offline';
    await expect(accountManager.deleteAccount(accountServices)).rejects.toThrow(NetworkError);
    expect(await accountServices.sessionLibrary.getLatestSession()).toMatchObject({ id: 'stored' });
  });
});
