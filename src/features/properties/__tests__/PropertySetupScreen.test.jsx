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
