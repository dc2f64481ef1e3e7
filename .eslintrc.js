const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Production code must not import from dev/.',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Only src/services/api may import firebase.',
};
const NATIVE_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-share',
    'react-native-simple-toast',
    'react-native-view-shot',
  ],
  message: 'Only src/services/device may import a native-only library.',
};

function createLayerPattern(...directories) {
  return {
    group: directories.map(directory => `**/${directory}/**`),
    message:
      'Imports point one way: screens, then components and hooks, then redux and services, then domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

const SERVER_IMPORTS = createLayerPattern('functions/src');
const UI_IMPORTS = createLayerPattern('screens', 'components', 'hooks');
const APP_PATTERNS = [SERVER_IMPORTS, FIREBASE_IMPORTS, NATIVE_IMPORTS];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.*.js', 'lib/', 'build/', 'coverage/', 'vendor/', 'ios/'],
  rules: {
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '**/__tests__/**'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    restrictImports(['index.js', 'functions/src/**'], []),
    restrictImports(['src/**'], APP_PATTERNS),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...APP_PATTERNS, createLayerPattern('screens')],
    ),
    restrictImports(
      ['src/redux/**', 'src/services/**', 'src/utils/**'],
      [...APP_PATTERNS, UI_IMPORTS],
    ),
    restrictImports(
      ['src/services/api/**'],
      [SERVER_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS],
    ),
    restrictImports(
      ['src/services/device/**'],
      [SERVER_IMPORTS, FIREBASE_IMPORTS, UI_IMPORTS],
    ),
    restrictImports(
      ['domain/**'],
      [FIREBASE_IMPORTS, NATIVE_IMPORTS, createLayerPattern('src')],
    ),
  ],
};
