import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { i18n } from '../src/i18n';
import { useConnectionStore } from '../src/stores/connectionStore';
import { usePreferencesStore } from '../src/stores/preferencesStore';

configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  // Thursday 10 June 2027, 12:00 in Ljubljana.
  jest.useFakeTimers({ now: new Date('2027-06-10T10:00:00Z') });
  apiMock.reset();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  await i18n.changeLanguage('en-GB');
});

// @gorhom/bottom-sheet prints these in every test that opens a sheet.
const IGNORED_WARNINGS = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some((text) => String(message).includes(text))) {
    printWarning(message, ...details);
  }
};
