import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../AppServices';

const DATABASE_NAME = 'turnus';

// The library excludes its database from iOS backups; AndroidManifest.xml does so on Android.
export const storage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);
