import { fireEvent, screen } from '@testing-library/react-native';

import { buildContact, CONTACT_URL, mockContact } from './contactFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { describeStayNumber } from '../../../components';
import { i18n } from '../../../i18n';
import { guestRoutes } from '../routes';
import { GuestProfileScreen } from '../screens/GuestProfileScreen';

const DUPLICATE = buildContact({ id: 'contact-2', name: 'L. Hofmann', reason: 'same_phone' });
const NOTE_LABEL = 'Note, shown on every stay';

async function renderProfile(fields, { duplicates, property } = {}) {
  mockContact(fields, duplicates);
  const params = { contactId: 'contact-1' };
  await renderScreen(GuestProfileScreen, { params, property, routes: guestRoutes });
  await screen.findByText('nights');
}

async function editField(label, text) {
  await pressButton('Edit profile');
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
}

test.each(['5th stay', '€4,455', '€692.50', /German/, 'Guest since 2023', 'Arrives today'])(
  'a profile shows %s',
  async (text) => {
    await renderProfile();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test.each([
  [1, null],
  [2, '2nd stay'],
  [3, '3rd stay'],
  [11, '11th stay'],
  [21, '21st stay'],
  [112, '112th stay'],
])('stay number %i reads %s', (stayNumber, expected) => {
  expect(describeStayNumber(i18n.t, stayNumber)).toBe(expected);
});

test('a profile that a colleague has merged or erased is no longer shown', async () => {
  await renderProfile({}, { duplicates: [DUPLICATE] });
  const notFound = { code: 'not_found', message: 'Contact was not found.' };
  apiMock.onPost(`${CONTACT_URL}/merge`).reply(404, notFound);
  apiMock.onGet(CONTACT_URL).reply(404, notFound);

  await pressButton('Merge');
  await pressButton(i18n.t('duplicates.confirmMerge'));

  expect(await screen.findByText('This profile is gone')).toBeOnTheScreen();
});

test('a profile without a bill total omits it', async () => {
  await renderProfile({ billTotal: null });

  expect(screen.queryByText('in total')).toBeNull();
});

test('staff cannot export or erase a guest', async () => {
  await renderProfile({}, { property: AS_STAFF });

  await screen.findByText('Merge with another guest');
  expect(screen.queryByText('Export or erase data')).toBeNull();
});

test('an edit sends only the changed field', async () => {
  apiMock.onPut(CONTACT_URL).reply(200, buildContact());
  await renderProfile();

  await editField('Phone', '041 555 001');

  await screen.findByText('Profile saved');
  expect(listRequestBodies('put', CONTACT_URL)).toEqual([{ phone: '041 555 001' }]);
});

test('a colleague’s note is shown before it is replaced', async () => {
  apiMock.onPut(CONTACT_URL).replyOnce(() => {
    mockContact({ note: 'Brings a dog.', version: 2 });
    return [409, { code: 'version_conflict' }];
  });
  apiMock.onPut(CONTACT_URL).replyOnce(200, buildContact());
  await renderProfile();

  await editField(NOTE_LABEL, 'No feathers.');
  await screen.findByText(/The note now reads: “Brings a dog.”/);
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(listRequestBodies('put', CONTACT_URL)).toEqual([
    { note: 'No feathers.', version: 1 },
    { note: 'No feathers.', version: 2 },
  ]);
});

test.each([
  ['Merge guests', 'merge', 'Guests merged'],
  ['Not the same', 'dismiss-duplicate', 'Kept as two guests'],
])('a proposed duplicate is answered with %s', async (label, action, message) => {
  const url = `${CONTACT_URL}/${action}`;
  apiMock.onPost(url).reply(200, buildContact());
  await renderProfile({}, { duplicates: [DUPLICATE] });

  await pressButton('Merge');
  await pressButton(label);

  await screen.findByText(message);
  expect(listRequestBodies('post', url)).toEqual([{ duplicateId: 'contact-2' }]);
});

test('a duplicate that a colleague has merged is explained', async () => {
  const fieldErrors = [{ field: 'duplicateId', code: 'not_found' }];
  apiMock.onPost(`${CONTACT_URL}/merge`).reply(422, { code: 'validation_error', fieldErrors });
  await renderProfile({}, { duplicates: [DUPLICATE] });

  await pressButton('Merge');
  await pressButton('Merge guests');

  expect(await screen.findByText(/The other profile no longer exists/)).toBeOnTheScreen();
});

test('a guest who is not proposed can be found and merged', async () => {
  const items = [buildContact(), buildContact({ id: 'contact-3', name: 'Lena Weber' })];
  apiMock.onGet('/contacts').reply(200, { items, nextCursor: null });
  apiMock.onPost(`${CONTACT_URL}/merge`).reply(200, buildContact());
  await renderProfile();

  await pressButton(/Merge with another guest/);
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'Lena');
  await pressButton(/Lena Weber/);
  await pressButton('Merge guests');

  await screen.findByText('Guests merged');
  expect(listRequestBodies('post', `${CONTACT_URL}/merge`)).toEqual([{ duplicateId: 'contact-3' }]);
});

test('the total of an unpaid guest is not rounded below the amount due', async () => {
  await renderProfile({ billTotal: '189.38', amountDue: '189.38' });

  expect(await screen.findAllByText('€189.38')).toHaveLength(2);
});
