module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  // These packages publish untranspiled ES modules or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|immer|react-redux|mrz))',
  ],
  testTimeout: 30000,
};
