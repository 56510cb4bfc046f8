module.exports = {
  displayName: 'node',
  rootDir: '..',
  testMatch: ['<rootDir>/test/{engine,store,report,cli,faults}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs']
      }
    ]
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@exodus/bytes|crypto-es|p-limit|yocto-queue|quick-lru|saxen)'
  ]
};
