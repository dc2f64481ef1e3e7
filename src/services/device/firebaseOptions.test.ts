import Config from 'react-native-config';
import { readFirebaseOptions } from './firebaseOptions';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.FIREBASE_API_KEY = 'api-key';
  Config.FIREBASE_PROJECT_ID = 'project-id';
  Config.FIREBASE_APP_ID = '1:2:web:3';
});

it('maps the .env values to Firebase options', () => {
  expect(readFirebaseOptions()).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: '1:2:web:3',
  });
});

it('ignores whitespace around a value', () => {
  Config.FIREBASE_PROJECT_ID = ' project-id\r';

  expect(readFirebaseOptions().projectId).toBe('project-id');
});

it('names every missing or blank key', () => {
  delete Config.FIREBASE_API_KEY;
  Config.FIREBASE_APP_ID = ' ';

  expect(readFirebaseOptions).toThrow(
    '.env had no value for FIREBASE_API_KEY, FIREBASE_APP_ID at build time',
  );
});
