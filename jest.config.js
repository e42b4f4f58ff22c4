// Expo otherwise replaces fetch with its native module, which cannot reach the emulators from Node.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@10play',
  '@shopify',
  '@smarthr',
  'firebase/',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/{mobile/src,test/screens,test/acceptance}/**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The React Native builds need XMLHttpRequest or are ES modules, so these resolve to their Node builds.
    moduleNameMapper: {
      '^firebase/firestore$': require.resolve('@firebase/firestore'),
      '^firebase/functions$': require.resolve('@firebase/functions'),
      '^@firebase/util$': require.resolve('@firebase/util'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 90_000,
  maxWorkers: Number(process.env.ENGAWA_BACKEND_COUNT ?? 1),
  // A worker keeps much of each test file's copy of the app, so it is restarted before its heap fills.
  workerIdleMemoryLimit: '2GB',
};
