import Ionicons from '@expo/vector-icons/Ionicons';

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
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real provider, without the package's other components, which Babel would have to compile.
jest.mock('@gluestack-ui/themed', () =>
  jest.requireActual('@gluestack-ui/themed/build/components/Provider'),
);

const IGNORED_WARNINGS = [
  // @gluestack-ui/toast renders React Native's deprecated SafeAreaView.
  'SafeAreaView has been deprecated',
  // @gorhom/bottom-sheet looks up a native view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some((prefix) => String(message).startsWith(prefix))) {
    logWarning(message, ...details);
  }
};

// The app loads this font before its first render. Otherwise each icon updates outside act().
beforeAll(() => Ionicons.loadFont());
