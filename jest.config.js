module.exports = {
  preset: 'jest-expo/android',
  roots: ['src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/fakes/jestSetup.ts'],
  testTimeout: 120_000,
};
