const preset = require('@react-native/jest-preset');

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test', 'scripts', 'preview'],
  transform: { '\\.jsx$': 'babel-jest', ...preset.transform },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|react-native|standard-navigation|uuid))',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // A mock's recorded calls would keep every earlier test's app in memory.
  clearMocks: true,
  globals: { EXPECTED_PLATFORM: platform },
});

module.exports = {
  projects: [
    project('ios'),
    { ...project('android'), testRegex: 'test/(acceptance|platform)\\.test\\.jsx$' },
  ],
  globalSetup: '<rootDir>/test/farTimeZone.js',
  testTimeout: 120_000,
};
