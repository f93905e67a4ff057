import { render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { getLanguageCode, i18n } from '../../../i18n';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { DeviceLanguageMonitor } from '../components/DeviceLanguageMonitor';

const ENGLISH = { languageCode: 'en', regionCode: 'GB' };
const GERMAN = { languageCode: 'de', regionCode: 'AT' };
const SLOVENIAN = { languageCode: 'sl', regionCode: 'SI' };

async function changeDeviceLocales(locales) {
  useLocales.mockReturnValue(locales);
  await screen.rerender(<DeviceLanguageMonitor />);
}

beforeEach(async () => {
  useLocales.mockReturnValue([ENGLISH]);
  await render(<DeviceLanguageMonitor />);
});

test('the app follows a change of the device language', async () => {
  await changeDeviceLocales([SLOVENIAN]);

  expect(i18n.language).toBe('sl-SI');
});

test('the first supported device language applies', async () => {
  await changeDeviceLocales([GERMAN, SLOVENIAN, ENGLISH]);

  expect(getLanguageCode()).toBe('sl');
});

test('an unsupported device language gives English with the device region', async () => {
  await changeDeviceLocales([GERMAN]);

  expect(i18n.language).toBe('en-AT');
});

test('a language chosen in Settings overrides the device language', async () => {
  usePreferencesStore.setState({ language: 'en' });

  await changeDeviceLocales([SLOVENIAN]);

  expect(getLanguageCode()).toBe('en');
});
