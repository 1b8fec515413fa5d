/** Name prefixes of the packages that publish untranspiled ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'eventsource-parser',
  'expo',
  'fast-check',
  'gifted-charts-core',
  'github-slugger',
  'marked',
  'pure-rand',
  'react-native',
  'standard-navigation',
];

// Workers inherit the variable, so formatted dates do not depend on the machine's time zone.
process.env.TZ = 'UTC';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a test file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // A worker without open handles takes over a second to exit after a full run; the default allows 500 ms.
  workerGracefulExitTimeout: 5_000,
};
