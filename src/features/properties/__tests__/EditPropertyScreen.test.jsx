import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { EditPropertyScreen } from '../screens/EditPropertyScreen';

const LOCALE_OPTIONS = {
  currencies: [{ code: 'EUR', name: 'Euro', symbol: '€' }],
  timeZones: [
    { id: 'Europe/Ljubljana', city: 'Ljubljana', countryCode: 'SI' },
    { id: 'Europe/Madrid', city: 'Madrid', countryCode: 'ES' },
    { id: 'Atlantic/Canary', city: 'Canary', countryCode: 'ES' },
  ],
  defaultsByCountry: { ES: { currency: 'EUR', timeZone: 'Europe/Madrid' } },
};

function renderForm(fields) {
  apiMock.onGet(`/properties/${PROPERTY.id}`).reply(200, { ...PROPERTY, ...fields });
  apiMock.onGet('/locale-options').reply(200, LOCALE_OPTIONS);
  return renderScreen(EditPropertyScreen, { params: { propertyId: PROPERTY.id } });
}

async function selectSpain() {
  await pressControl('button', /^Country/);
  await userEvent.type(await screen.findByRole('searchbox'), 'Spain');
  await pressControl('radio', /Spain/);
}

test('the country is fixed once guest registration is set up', async () => {
  await renderForm({ registrationUsername: 'vila.jezero' });

  expect(await screen.findByRole('button', { name: /^Country/ })).toBeDisabled();
});

test('a new country proposes its time zone', async () => {
  await renderForm();

  await selectSpain();

  expect(await screen.findByText('Madrid')).toBeOnTheScreen();
});

test('selecting the same country again keeps the time zone', async () => {
  await renderForm({ countryCode: 'ES', timeZone: 'Atlantic/Canary' });

  await selectSpain();

  expect(await screen.findByText('Canary')).toBeOnTheScreen();
});

test('the currency is fixed once there is a reservation', async () => {
  await renderForm({ hasReservations: true });

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});
