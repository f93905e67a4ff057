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
