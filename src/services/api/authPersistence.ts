import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../AppServices';

// The SDK appends the API key, so replacing that key would sign every user out permanently.
const SIGN_IN_KEY = 'firebase:authUser';

function getStorageKey(sdkKey: string): string {
  return sdkKey.startsWith(SIGN_IN_KEY) ? SIGN_IN_KEY : sdkKey;
}

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: key => storage.getItem(getStorageKey(key)),
    setItem: (key, value) => storage.setItem(getStorageKey(key), value),
    async removeItem(key) {
      // The SDK removes the sign-in after any server error at launch, and an anonymous one cannot be recovered.
      if (getStorageKey(key) !== SIGN_IN_KEY) {
        await storage.removeItem(key);
      }
    },
  });
}

/** Must follow `signOut`, which leaves the stored sign-in in place. */
export function removeStoredSignIn(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SIGN_IN_KEY);
}
