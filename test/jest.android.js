module.exports = {
  displayName: 'android',
  rootDir: '..',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/android/**/*.test.{ts,tsx}']
};
