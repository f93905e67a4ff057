// Replaces the native halves of libraries, with the mocks that they publish where they have one.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    getCalendars: jest.fn(() => [{ timeZone: 'Europe/Ljubljana', firstWeekday: 2 }]),
  };
});
// Metro bundles the source. In the CommonJS build, worklets capture the whole of react-native.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
