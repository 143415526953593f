const expoPreset = require('jest-expo/jest-preset');

// The rules about dates are tested where the clocks change.
process.env.TZ = 'Europe/Amsterdam';

const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const RULES = ['engine', 'catalog', 'theme', 'scripts'].map((folder) => `<rootDir>/__tests__/${folder}/`);

const onPhone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: RULES,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeBoundary.js'],
  transformIgnorePatterns: [
    expoPreset.transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify/flash-list|@lucide/icons|'),
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: alias,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: RULES.map((folder) => `${folder}**/*.test.js`),
      moduleNameMapper: alias,
    },
    onPhone('ios', ['<rootDir>/__tests__/**/*.test.js']),
    // Tests of native calls run as both platforms.
    onPhone('android', ['<rootDir>/__tests__/**/*.phones.test.js']),
  ],
};
