import type * as SecureStore from 'expo-secure-store';

import { signInReplySchema } from '../api/schemas/auth';
import type { TokenStore } from '../services/account/credentials';
import { parseJson } from '../utils/parseJson';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

const STORAGE_KEY = 'credentials';

export function createTokenStore(secureStore: SecureStoreLibrary): TokenStore {
  // The default class, WHEN_UNLOCKED, makes access fail on a locked iPhone.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    async readCredentials() {
      const text = await secureStore.getItemAsync(STORAGE_KEY, options);
      return text === null ? undefined : signInReplySchema.safeParse(parseJson(text)).data;
    },
    writeCredentials: (credentials) =>
      secureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), options),
    clearCredentials: () => secureStore.deleteItemAsync(STORAGE_KEY, options),
  };
}
