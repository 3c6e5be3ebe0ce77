// Stands in for native code that jest-expo leaves out. None of the app's own modules is mocked.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
