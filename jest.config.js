// Keeps Node's fetch, with which tests arrange data, in place of Expo's native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that ship JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'color',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** Metro loads these from their sources. Jest would choose their CommonJS builds, which cannot load lazily. */
const SOURCE_PACKAGES = [
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-paper-dates',
  'react-native-screens',
  'react-native-svg',
];

function createProject(platform) {
  const babelOptions = {
    configFile: require.resolve('./test/support/app/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/app/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts', '<rootDir>/test/support/app/renderingSpeed.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/app/StubSvg.tsx',
      '\\.css$': '<rootDir>/test/support/app/stubStylesheet.ts',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      [`^(${SOURCE_PACKAGES.join('|')})$`]: '<rootDir>/node_modules/$1/src',
    },
    // Looking up a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Reflect', 'Set', 'Symbol', 'WeakMap'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/app/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/app/globalTeardown.ts',
  // A test spends half of its time waiting for timers and the server, so two cores can serve three workers.
  maxWorkers: 3,
  testTimeout: 180_000,
};
