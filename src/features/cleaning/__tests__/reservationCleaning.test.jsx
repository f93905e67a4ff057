import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { StayCleaningCard } from '../components/StayCleaningCard';
import { UnreadyUnitsNotice } from '../components/UnreadyUnitsNotice';

const SPLIT_STAY = buildReservation({
  unitId: 'unit-2',
  unitName: 'Attic',
  unitReadiness: 'dirty',
  cleaningNote: '',
  segments: [
    { unitId: 'unit-1', unitName: 'Lake Suite', arrival: '2027-06-10', departure: '2027-06-12' },
    { unitId: 'unit-2', unitName: 'Attic', arrival: '2027-06-12', departure: '2027-06-14' },
  ],
});

function CardScreen() {
  return <StayCleaningCard reservation={SPLIT_STAY} />;
}

test('the cleaning note is saved on its own', async () => {
  const url = '/reservations/reservation-1/cleaning-note';
  apiMock.onPut(url).reply(200, SPLIT_STAY);
  await renderScreen(CardScreen);
  await pressButton(/Cleaning note/);
  await userEvent.type(await screen.findByLabelText('What to prepare'), 'Cot');

  await pressButton('Save');

  await screen.findByText('Cleaning note saved');
  expect(listRequestBodies('put', url)).toEqual([{ cleaningNote: 'Cot' }]);
});

test('the desk marks tonight’s unit of a split stay clean', async () => {
  const item = { unitId: 'unit-1', unitName: 'Lake Suite', status: 'clean', cleaning: { id: '1' } };
  apiMock.onPut('/units/unit-1/cleaning-status').reply(200, item);
  await renderScreen(CardScreen);

  await pressButton('Mark clean');

  expect(await screen.findByText('Lake Suite is clean')).toBeOnTheScreen();
});

test('the warning of a group check-in names only the units that are not ready', async () => {
  const readyStay = buildReservation({ unitReadiness: 'ready', unitName: 'Loft', segments: [] });

  await renderScreen(() => <UnreadyUnitsNotice reservations={[readyStay, SPLIT_STAY]} />);

  expect(await screen.findByText('Not ready yet: Lake Suite')).toBeOnTheScreen();
});
