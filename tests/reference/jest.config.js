const {
  createNodeProject,
  createPhoneProject,
} = require('../support/jest-projects');

if (!process.env.REFERENCE_DATA_DIRECTORY) {
  throw new Error(
    'REFERENCE_DATA_DIRECTORY must name the directory that holds feeds/, network/ and map/'
  );
}

module.exports = {
  testTimeout: 300_000,
  projects: [
    createNodeProject({
      testMatch: ['<rootDir>/tests/reference/**/*.test.ts'],
    }),
    createPhoneProject('ios', {
      testMatch: ['<rootDir>/tests/reference/**/*.test.tsx'],
    }),
  ],
};
