import type * as AppleAuthentication from 'expo-apple-authentication';
import type { OneTapResponse } from 'react-native-nitro-google-signin';

import { createFakeSecureStore } from '../../../dev/fakes/createFakeSecureStore';
import { TEST_ACCOUNT } from '../../../dev/testLogin';
import { createAppleSignIn } from '../../../platform/createAppleSignIn';
import { createGoogleSignIn } from '../../../platform/createGoogleSignIn';
import { createTokenStore } from '../../../platform/createTokenStore';
import { MemoryStorage } from '../../support/MemoryStorage';

describe('createGoogleSignIn', () => {
  function createSignIn(type: OneTapResponse['type']) {
    let configuredNonce = '';
    return createGoogleSignIn(
      {
        GoogleSignInButton: jest.fn(),
        GoogleOneTapSignIn: {
          configure({ nonce }) {
            configuredNonce = nonce ?? '';
          },
          presentExplicitSignIn: async () =>
            ({
              type,
              data: type === 'success' ? { idToken: `token:${configuredNonce}` } : null,
            }) as OneTapResponse,
        },
      },
      { webClientId: 'web' },
    );
  }

  test('configures the nonce of each attempt', async () => {
    const signIn = createSignIn('success');
    await signIn.requestIdToken('first');
    expect(await signIn.requestIdToken('second')).toBe('token:second');
  });

  test('resolves to undefined on cancel', async () => {
    expect(await createSignIn('cancelled').requestIdToken('nonce')).toBeUndefined();
  });
});

describe('createAppleSignIn', () => {
  function createSignIn(signInAsync: jest.Mock) {
    const library = { signInAsync, AppleAuthenticationScope: { EMAIL: 1 } };
    return createAppleSignIn(library as unknown as typeof AppleAuthentication);
  }

  test('passes the nonce unhashed', async () => {
    const signInAsync = jest.fn().mockResolvedValue({ identityToken: 'token' });
    await createSignIn(signInAsync).requestIdToken('nonce');
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'nonce' });
  });

  test('resolves to undefined on ERR_REQUEST_CANCELED', async () => {
    const error = Object.assign(new Error('canceled'), { code: 'ERR_REQUEST_CANCELED' });
    expect(
      await createSignIn(jest.fn().mockRejectedValue(error)).requestIdToken('nonce'),
    ).toBeUndefined();
  });
});

test('createTokenStore writes with a keychain class that a locked iPhone can read', async () => {
  const library = { ...createFakeSecureStore(new MemoryStorage()), setItemAsync: jest.fn() };
  await createTokenStore(library).writeCredentials({
    account: TEST_ACCOUNT,
    accessToken: 'a',
    refreshToken: 'r',
  });
  expect(library.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
