import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { GuestListCard } from '../components/GuestListCard';

const CACHED_GUEST = { id: 'guest-1', firstName: 'Lena', lastName: 'Hoffmann', nationality: 'DE' };
const GUEST = { ...CACHED_GUEST, documentType: 'passport', documentNumberSuffix: '0T47' };
const FEED_LINK = { channelName: 'Airbnb' };

function renderCard(fields) {
  return renderScreen(() => <GuestListCard reservation={buildReservation(fields)} />);
}

test('a document number is masked', async () => {
  await renderCard({ guests: [GUEST] });

  expect(await screen.findByText('Passport ••• 0T47')).toBeOnTheScreen();
});

test('a guest from the offline cache shows the nationality', async () => {
  await renderCard({ guests: [CACHED_GUEST] });

  expect(await screen.findByText('Germany')).toBeOnTheScreen();
});

test.each([
  ['a complete list', { adults: 1, children: 0 }],
  ['a cancelled reservation', { status: 'cancelled' }],
])('%s has no Add guest button', async (_description, fields) => {
  await renderCard({ guests: [GUEST], ...fields });

  await screen.findByText(/Lena Hoffmann/);
  expect(screen.queryByRole('button', { name: 'Add guest' })).toBeNull();
});

test('a synced stay of one guest offers to change the number of guests', async () => {
  await renderCard({ guests: [GUEST], adults: 1, children: 0, feedLink: FEED_LINK });

  expect(await screen.findByRole('button', { name: 'Change the number of guests' })).toBeEnabled();
});

test.each([
  ['a direct stay', { adults: 1 }],
  ['a synced stay of two', { adults: 2, feedLink: FEED_LINK }],
  ['a checked-out stay', { adults: 1, feedLink: FEED_LINK, status: 'checked_out' }],
])('%s does not offer to change the number of guests', async (_description, fields) => {
  await renderCard({ guests: [GUEST], children: 0, ...fields });

  await screen.findByText(/Lena Hoffmann/);
  expect(screen.queryByRole('button', { name: 'Change the number of guests' })).toBeNull();
});
