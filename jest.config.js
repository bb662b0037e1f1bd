const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'make-plural',
];
const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,components,services}/**/*.test.{ts,tsx}'],
    moduleNameMapper: PATH_ALIAS,
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
  };
}

// Workers inherit the zone. test/domain/timeZones.test.ts overrides it for its child processes.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,store,storage,i18n,plugins,dev}/**/*.test.ts'],
      moduleNameMapper: PATH_ALIAS,
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
