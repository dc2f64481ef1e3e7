/* eslint-env jest, node */
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { closeFirebaseClients } from './firebaseClients';

configure({ asyncUtilTimeout: 20000 });
// The SDK logs each refused write and lost connection, which the tests provoke.
setLogLevel('silent');

global.IS_REACT_ACT_ENVIRONMENT = false;

afterEach(async () => {
  await cleanupAsync();
  await closeFirebaseClients();
});
