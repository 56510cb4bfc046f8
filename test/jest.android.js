const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const alsoTransformed =
  'react-redux|@reduxjs/toolkit|immer|@exodus/bytes|crypto-es|p-limit|yocto-queue|quick-lru|saxen|valibot';

module.exports = {
  displayName: 'android',
  rootDir: '..',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/android/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${alsoTransformed}|`)
  )
};
