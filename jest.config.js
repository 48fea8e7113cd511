const {
  createNodeProject,
  createPhoneProject,
} = require('./tests/support/jest-projects');

module.exports = {
  // With a cold cache, the first render transforms every route.
  testTimeout: 120_000,
  projects: [
    ...['ios', 'android'].map((platform) =>
      createPhoneProject(platform, {
        testMatch: ['**/*.test.ts?(x)'],
        testPathIgnorePatterns: [
          '<rootDir>/scripts/',
          '<rootDir>/tests/reference/',
        ],
      })
    ),
    createNodeProject({ testMatch: ['<rootDir>/scripts/**/*.test.ts'] }),
  ],
};
