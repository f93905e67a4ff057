import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { GuestListCard } from '../components/GuestListCard';

const CACHED_GUEST = { id: 'guest-1', firstName: 'Lena', lastName: 'Hoffmann', nationality: 'DE' };
const GUEST = { ...CACHED_GUEST, documentType: 'passport', documentNumberSuffix: '0T47' };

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
