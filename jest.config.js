const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
];

const createProject = (platform, directories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
});

// test/unit has no platform-specific code, so one preset is enough for it.
module.exports = {
  testTimeout: 60_000,
  projects: [createProject('ios', ['unit', 'native']), createProject('android', ['native'])],
};
