import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { registrationRoutes } from '../routes';
import { RegistrationSettingsScreen } from '../screens/RegistrationSettingsScreen';

const FACILITY = { facilityId: 4711, nextSerialNumber: 18 };

async function openConfirmationForm() {
  apiMock.onPut('/registration/serial-number').reply(200, {});
  apiMock.onGet('/registration/settings').reply(200, {
    registrationEnabled: true,
    account: {
      ...FACILITY,
      certificateExpiresAt: '2030-03-15T12:00:00Z',
      stopProblem: 'database_restored',
    },
    unitFacilities: [],
    taxRates: [],
    uncancelledSerialNumbers: [],
    unconfirmedFacilities: [FACILITY],
  });
  await renderScreen(RegistrationSettingsScreen, { routes: registrationRoutes });
  await pressControl('button', 'Confirm serial number');
}

test('after a restore, the owner confirms the next serial number', async () => {
  await openConfirmationForm();

  await userEvent.type(screen.getByLabelText('Next serial number'), '25');
  await pressControl('button', 'Save');

  await screen.findByText('Serial number confirmed');
  expect(listRequestBodies('put', '/registration/serial-number')).toEqual([
    { propertyId: 'property-1', facilityId: 4711, nextSerialNumber: 25 },
  ]);
});

test('the number of the backup is not prefilled', async () => {
  await openConfirmationForm();

  await pressControl('button', 'Save');

  expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
});
