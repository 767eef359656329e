const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/(src|test|scripts)/**/*.test.(ts|tsx)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// Local dates differ from UTC dates here, so a test fails if the code confuses the two.
process.env.TZ = 'Asia/Kolkata';

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60_000,
};
