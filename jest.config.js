module.exports = {
  // The first test that mounts the routes compiles all of React Native on a cold cache.
  testTimeout: 400_000,
  projects: ['<rootDir>/test/jest.node.js', '<rootDir>/test/jest.android.js']
};
