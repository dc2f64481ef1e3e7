const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@?firebase',
  'd3-[^/]*',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
];

function createNodeProject(displayName, testMatch) {
  const presets = [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    '@babel/preset-typescript',
  ];
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets }] },
    transformIgnorePatterns: ['node_modules/(?!p-map/)'],
    setupFiles: ['<rootDir>/__tests__/support/setupNode.js'],
  };
}

function createPhoneProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    transform: { '^.+\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: ['<rootDir>/__tests__/support/setupPhone.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupPhoneHooks.js'],
  };
}

const ACCEPTANCE_TESTS = ['<rootDir>/__tests__/acceptance/**/*.test.tsx'];

module.exports = {
  testTimeout: 60000,
  // All workers share one set of emulators, and much of their time is spent waiting for them.
  maxWorkers: 2,
  // A worker with a large heap can take longer to exit than Jest allows.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/(domain|functions|dev|scripts)/**/*.test.ts',
    ]),
    createNodeProject('rules', ['<rootDir>/__tests__/rules/**/*.test.ts']),
    createNodeProject('functions', [
      '<rootDir>/__tests__/functions/**/*.test.ts',
    ]),
    createPhoneProject('app', 'ios', ['<rootDir>/src/**/*.test.ts?(x)']),
    createPhoneProject('acceptance-ios', 'ios', ACCEPTANCE_TESTS),
    createPhoneProject('acceptance-android', 'android', ACCEPTANCE_TESTS),
    createNodeProject('browser', ['<rootDir>/__tests__/browser/**/*.test.ts']),
  ],
};
