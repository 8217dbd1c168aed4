const preset = require('@react-native/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test', 'scripts', 'preview'],
  transform: { '\\.jsx$': 'babel-jest', ...preset.transform },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|react-native|standard-navigation|uuid))',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  globalSetup: '<rootDir>/test/farTimeZone.js',
  testTimeout: 120_000,
};
