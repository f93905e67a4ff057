import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { propertySettingsRoutes } from '../routes';
import { EditPropertyScreen } from '../screens/EditPropertyScreen';

const DELETION_URL = '/properties/property-2/deletion';
const PREVIEW = {
  reservationCount: 12,
  otherMemberCount: 1,
  exportPeriods: [
    { from: '2023-01-01', to: '2027-12-31' },
    { from: '2021-01-01', to: '2022-12-31' },
  ],
};
const sharing = { shareFile: jest.fn() };

/** Opens the deletion of a property that is not the current one. */
async function openDeletion({ propertyFields, preview = PREVIEW } = {}) {
  const property = { ...PROPERTY, id: 'property-2', name: 'Hotel Planina', ...propertyFields };
  apiMock.onGet('/properties').reply(200, { items: [PROPERTY, property] });
  apiMock.onGet('/properties/property-2').reply(200, property);
  apiMock.onGet('/locale-options').reply(200, { currencies: [], timeZones: [] });
  apiMock.onGet(DELETION_URL).reply(200, preview);
  await renderScreen(EditPropertyScreen, {
    params: { propertyId: property.id },
    routes: propertySettingsRoutes,
    services: { sharing },
  });
  await pressButton('Delete property');
  await screen.findByText('This can’t be undone');
}

/** Returns the request's query parameters. */
async function exportFile(buttonName, url) {
  sharing.shareFile.mockClear();
  apiMock.onGet(url).reply(200, 'Reference', { 'Content-Type': 'text/csv' });
  await pressButton(buttonName);
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return apiMock.history.get.find((request) => request.url === url).params;
}

test('it counts what will be deleted', async () => {
  await openDeletion();

  expect(screen.getByText(/12 reservations.*1 team member loses access/s)).toBeOnTheScreen();
});

test('an export is of the property to delete', async () => {
  await openDeletion();

  expect(await exportFile(/Reservations/, '/exports/reservations')).toMatchObject({
    propertyId: 'property-2',
    ...PREVIEW.exportPeriods[0],
  });
});

test('earlier years can be exported', async () => {
  await openDeletion();

  await pressControl('radio', '2021–2022');

  expect(await exportFile(/Nights/, '/exports/nights')).toMatchObject(PREVIEW.exportPeriods[1]);
});

test('the guest book can be exported once registration is set up', async () => {
  await openDeletion({ propertyFields: { registrationUsername: 'planina' } });

  const params = await exportFile(/Guest book/, '/registration/guest-book');

  expect(params.propertyId).toBe('property-2');
});

test('a property without reservations offers no export', async () => {
  await openDeletion({ preview: { reservationCount: 0, otherMemberCount: 0, exportPeriods: [] } });

  expect(screen.queryByText('Save your records first')).toBeNull();
});

test('another name is refused under the field', async () => {
  const fieldErrors = [{ field: 'name', code: 'name_mismatch' }];
  apiMock.onPost(DELETION_URL).reply(422, { code: 'validation_error', fieldErrors });
  await openDeletion();

  await fireEvent.changeText(screen.getByLabelText('Property name'), 'Hotel');
  await pressButton('Delete for good');

  expect(await screen.findByText('This isn’t the name of the property.')).toBeOnTheScreen();
});
