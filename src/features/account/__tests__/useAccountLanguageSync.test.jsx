import { act, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { SESSION } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { useAccountLanguageSync } from '../hooks/useAccountLanguageSync';

function SyncingScreen() {
  useAccountLanguageSync();
  return null;
}

function renderWithAccountLanguage(language) {
  apiMock.onPut('/account').reply(200, { ...SESSION.user, language: 'en' });
  return renderScreen(SyncingScreen, {
    session: { ...SESSION, user: { ...SESSION.user, language } },
  });
}

test('an account in another language is set to the language of the app', async () => {
  await renderWithAccountLanguage('sl');

  await waitFor(() => expect(listRequestBodies('put', '/account')).toEqual([{ language: 'en' }]));
});

test('an account in the language of the app causes no request', async () => {
  await renderWithAccountLanguage('en');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(apiMock.history.put).toEqual([]);
});
