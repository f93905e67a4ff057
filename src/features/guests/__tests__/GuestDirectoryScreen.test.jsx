import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { guestRoutes } from '../routes';
import { GuestDirectoryScreen } from '../screens/GuestDirectoryScreen';

const CONTACT = {
  id: 'contact-1',
  name: 'Lena Hoffmann',
  country: 'DE',
  phone: null,
  email: null,
  stayCount: 3,
  earlierStayCount: 3,
  nightCount: 9,
  latestArrival: '2027-05-01',
};

function renderDirectory(contacts) {
  apiMock.onGet('/contacts').reply(200, { items: contacts, nextCursor: null });
  return renderScreen(GuestDirectoryScreen, { routes: guestRoutes });
}

async function openProfile(revenue) {
  const stays = { items: [buildReservation()], nextCursor: null };
  apiMock.onGet('/contacts/contact-1').reply(200, { ...CONTACT, revenue });
  apiMock.onGet('/contacts/contact-1/stays').reply(200, stays);
  await renderDirectory([CONTACT]);
  await userEvent.press(await screen.findByText('Last stay 1 May'));
  await screen.findByText('Nights');
}

test('an empty directory offers a new reservation', async () => {
  await renderDirectory([]);

  expect(await screen.findByRole('button', { name: 'New reservation' })).toBeOnTheScreen();
});

test('a search without results reports that nothing matches', async () => {
  await renderDirectory([]);
  await screen.findByText('No guests yet');

  await fireEvent.changeText(screen.getByLabelText('Search guests by name'), 'Novak');

  expect(await screen.findByText('Nothing matches your search')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  apiMock.onGet('/contacts').reply(429, { code: 'rate_limited' });

  await renderScreen(GuestDirectoryScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a profile shows the revenue that an owner receives', async () => {
  await openProfile('1250.00');

  expect(screen.getByText('€1,250')).toBeOnTheScreen();
});

test('a profile without revenue omits that total', async () => {
  await openProfile(null);

  expect(screen.queryByText('Revenue')).toBeNull();
});
