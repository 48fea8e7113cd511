const {
  createNodeProject,
  createPhoneProject,
} = require('./tests/support/jest-projects');

// A zone far from Hong Kong exposes any use of the phone's own time zone.
process.env.TZ = 'Europe/London';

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
