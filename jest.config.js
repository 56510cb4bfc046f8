module.exports = {
  testTimeout: 120_000,
  projects: ['<rootDir>/test/jest.node.js', '<rootDir>/test/jest.android.js']
};
