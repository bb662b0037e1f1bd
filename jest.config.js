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

const FAIL_ON_CONSOLE = '<rootDir>/test/support/failOnConsole.ts';

function createPlatformProjects(platform) {
  const project = {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: PATH_ALIAS,
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
  // Screens are compiled as Metro compiles them, React Compiler included.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return [
    {
      ...project,
      displayName: `${platform}-services`,
      testMatch: ['<rootDir>/test/services/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: [FAIL_ON_CONSOLE],
    },
    {
      ...project,
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      // The package's own mock is always open, and its CommonJS build breaks Reanimated's mappers.
      moduleNameMapper: { ...PATH_ALIAS, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
      setupFilesAfterEnv: [FAIL_ON_CONSOLE, '<rootDir>/test/support/setUpScreens.ts'],
    },
  ];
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
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: [FAIL_ON_CONSOLE],
    },
    ...createPlatformProjects('ios'),
    ...createPlatformProjects('android'),
  ],
};
