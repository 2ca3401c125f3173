jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// @gluestack-ui/themed reads React Native's deprecated SafeAreaView on import, in every test file.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated'))
    logWarning(message, ...details);
};
