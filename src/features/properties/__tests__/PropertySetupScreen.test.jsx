import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { renderScreen } from '../../../../jest/renderScreen';
import { i18n } from '../../../i18n';
import { PropertySetupScreen } from '../screens/PropertySetupScreen';

const LOCALE_OPTIONS = { currencies: [], timeZones: [], defaultsByCountry: {} };

test('a change of language keeps the typed name', async () => {
  apiMock.onGet('/locale-options').reply(200, LOCALE_OPTIONS);
  await renderScreen(PropertySetupScreen);
  await fireEvent.changeText(await screen.findByLabelText('Property name'), 'Vila Bled');

  await act(() => i18n.changeLanguage('sl-SI'));

  expect(screen.getByDisplayValue('Vila Bled')).toBeOnTheScreen();
});

test.each([/^Country: .*United Kingdom/, 'Currency: British Pound', 'Time zone: London'])(
  'a second property starts from the first one: %s',
  async (name) => {
    apiMock.onGet('/locale-options').reply(200, {
      ...LOCALE_OPTIONS,
      currencies: [{ code: 'GBP', name: 'British Pound', symbol: '£' }],
      timeZones: [{ id: 'Europe/London', city: 'London', countryCode: 'GB' }],
    });
    const property = { countryCode: 'GB', currency: 'GBP', timeZone: 'Europe/London' };

    await renderScreen(PropertySetupScreen, { property });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);
