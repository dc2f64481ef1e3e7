import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../AppServices';

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(storage);
}
