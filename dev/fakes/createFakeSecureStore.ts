import type { SecureStoreLibrary } from '../../platform/createTokenStore';
import type { KeyValueStorage } from '../../services/account/AccountStorage';

/** Stands in for expo-secure-store, without encryption. */
export function createFakeSecureStore(storage: KeyValueStorage): SecureStoreLibrary {
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: (key) => storage.getItem(`secure/${key}`),
    setItemAsync: (key, value) => storage.setItem(`secure/${key}`, value),
    deleteItemAsync: (key) => storage.multiRemove([`secure/${key}`]),
  };
}
