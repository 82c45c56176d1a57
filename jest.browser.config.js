const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'functions'),
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testTimeout,
  maxWorkers: 1,
};
