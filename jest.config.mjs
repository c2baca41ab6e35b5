/** Packages that ship only ES modules or untranspiled source for React Native. */
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app', '<rootDir>/apps/mobile/src'],
    testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    setupFiles: ['<rootDir>/test/support/native/set-up.tsx'],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
