// A zone with daylight saving, so that date arithmetic in 24 h spans fails the tests.
process.env.TZ = 'America/New_York';

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  };
}

module.exports = {
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
