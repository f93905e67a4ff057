import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { registrationRoutes } from '../routes';
import { RegistrationSettingsScreen } from '../screens/RegistrationSettingsScreen';

const ACCOUNT = {
  username: 'vila.jezero',
  certificateName: 'Maja Zupan',
  certificateExpiresAt: '2030-03-15T12:00:00Z',
  isCertificateExpiring: false,
  facilityId: 4711,
  nextSerialNumber: 18,
  registerAtCheckIn: false,
  stopProblem: null,
};

function renderSettings(account, unitFacilities = []) {
  apiMock.onGet('/units').reply(200, { items: [{ id: 'unit-1', name: 'Annex' }] });
  apiMock.onPut('/registration/account').reply(200, {});
  apiMock.onGet('/registration/settings').reply(200, {
    registrationEnabled: account !== null,
    account,
    unitFacilities,
    taxRates: [],
    uncancelledSerialNumbers: [],
  });
  return renderScreen(RegistrationSettingsScreen, { routes: registrationRoutes });
}

async function saveAccountForm() {
  await pressControl('button', 'Save');
  await screen.findByText('Registration settings saved');
  return apiMock.history.put[0].data;
}

test('the expiry date of the certificate is shown', async () => {
  await renderSettings(ACCOUNT);

  expect(await screen.findByText('Valid until 15 Mar 2030')).toBeOnTheScreen();
});

test('a stopped account shows the cause', async () => {
  await renderSettings({ ...ACCOUNT, stopProblem: 'certificate_expired' });

  expect(await screen.findByText('The digital certificate has expired.')).toBeOnTheScreen();
});

test('set-up needs a certificate file', async () => {
  await renderSettings(null);
  await pressControl('button', 'Set up registration');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Please choose your certificate file')).toBeOnTheScreen();
});

test('an unchanged serial number is not sent', async () => {
  await renderSettings(ACCOUNT);
  await pressControl('button', /Portal sign-in/);

  expect((await saveAccountForm()).has('nextSerialNumber')).toBe(false);
});

test('a changed serial number is sent', async () => {
  await renderSettings(ACCOUNT);
  await pressControl('button', /Portal sign-in/);

  await userEvent.type(screen.getByLabelText('Next serial number'), '0');

  expect((await saveAccountForm()).get('nextSerialNumber')).toBe('180');
});

test('the unchanged serial number of a unit is not sent', async () => {
  apiMock.onPut('/units/unit-1/facility').reply(200, {});
  await renderSettings(ACCOUNT, [{ unitId: 'unit-1', facilityId: 900, nextSerialNumber: 7 }]);
  await pressControl('button', /Annex/);

  await pressControl('button', 'Save');

  await screen.findByText('Facility saved');
  expect(listRequestBodies('put', '/units/unit-1/facility')).toEqual([{ nextSerialNumber: null }]);
});
