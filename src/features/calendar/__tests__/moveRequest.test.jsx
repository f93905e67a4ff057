import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { Button } from '../../../components';
import { MoveRequestSheet } from '../components/sheets/MoveRequestSheet';
import { useMoveRequest } from '../hooks/useMoveRequest';

const DATES = { arrival: '2027-06-12', departure: '2027-06-14' };
const RESERVATION = {
  id: 'reservation-1',
  version: 1,
  mainGuestName: 'Lena Hoffmann',
  channelName: 'Direct',
  channelKind: 'direct',
  totalPrice: '200.00',
  currency: 'EUR',
  ...DATES,
};
const MOVE = {
  reservation: RESERVATION,
  sourceUnitName: 'Attic',
  targetUnitName: 'Loft',
  fromDate: '2027-06-12',
  toDate: '2027-06-13',
  violations: [],
};
const QUOTE = {
  totalPrice: '200.00',
  billAmount: '240.00',
  lines: [
    { kind: 'nights', quantity: 2, unitPrice: '100.00', amount: '200.00' },
    { kind: 'extra', description: 'Cleaning', quantity: 1, unitPrice: '40.00', amount: '40.00' },
  ],
};
const DROP = {
  reservationId: 'reservation-1',
  sourceUnit: { id: 'unit-1', name: 'Attic' },
  targetUnit: { id: 'unit-2', name: 'Loft' },
  night: '2027-06-12',
  targetNight: '2027-06-12',
};

/** Stands in for the grid, whose gesture does not run in Jest. Nor does a closed sheet unmount. */
function DropScreen({ route }) {
  const moveRequest = useMoveRequest();
  return (
    <>
      <Button label="Drop" onPress={() => void moveRequest.requestMove(route.params, jest.fn())} />
      {moveRequest.isOpen && <View testID="open-sheet" />}
      <MoveRequestSheet request={moveRequest} />
    </>
  );
}

async function dropStay(dropFields) {
  await renderScreen(DropScreen, { params: { ...DROP, ...dropFields } });
  await pressButton('Drop');
}

function replyWithMove(fields) {
  const proposal = { ...MOVE, ...DATES, priceDifference: '0.00', quote: QUOTE, ...fields };
  apiMock.onGet('/calendar/move-proposal').reply(200, proposal);
}

/** Ana Horvat has the dragged stay's nights in the target unit. */
function replyWithSwap() {
  const reservation = { ...RESERVATION, id: 'reservation-2', mainGuestName: 'Ana Horvat' };
  const otherMove = { ...MOVE, reservation, sourceUnitName: 'Loft', targetUnitName: 'Attic' };
  apiMock
    .onGet('/calendar/move-proposal')
    .reply(422, { code: 'overlap', conflictingReservation: reservation });
  apiMock.onGet('/calendar/swap-proposal').reply(200, { items: [MOVE, otherMove] });
}

test('the sheet names the stored unit of a stay that a colleague has moved', async () => {
  replyWithMove({ sourceUnitName: 'Chalet' });

  await dropStay();

  expect(await screen.findByText('Chalet')).toBeOnTheScreen();
});

test('the quote of a move opens its lines', async () => {
  replyWithMove();
  await dropStay();

  await pressButton('Price details');

  expect(await screen.findByText('Cleaning')).toBeOnTheScreen();
});

test('new dates for a channel’s stay say that the channel keeps the old ones', async () => {
  const reservation = { ...RESERVATION, channelName: 'Airbnb', channelKind: 'airbnb' };
  replyWithMove({ reservation, arrival: '2027-06-13', departure: '2027-06-15' });

  await dropStay({ targetNight: '2027-06-13' });

  expect(await screen.findByText(/doesn’t change the dates on Airbnb/)).toBeOnTheScreen();
});

test('moving a pinned stay to another unit warns', async () => {
  replyWithMove({ reservation: { ...RESERVATION, isPinned: true } });

  await dropStay();

  expect(await screen.findByText('This stay is set to keep Attic.')).toBeOnTheScreen();
});

test('a drop that is a day off still offers the swap', async () => {
  replyWithSwap();

  await dropStay({ targetNight: '2027-06-13' });

  expect(await screen.findByText('Swap units?')).toBeOnTheScreen();
});

test('no swap is offered with a stay that the dropped bar does not touch', async () => {
  replyWithSwap();

  await dropStay({ targetNight: '2027-06-14' });

  expect(await screen.findByText(/^Not moved/)).toBeOnTheScreen();
});

test('a late response to a closed sheet leaves the next sheet open', async () => {
  let sendResponse;
  apiMock.onPost().reply(() => new Promise((resolve) => (sendResponse = resolve)));
  replyWithMove();
  await dropStay();
  await pressButton('Move stay');
  await pressButton('Close');
  await pressButton('Drop');
  await screen.findByLabelText('Move stay');

  await act(() => sendResponse([200, RESERVATION]));

  await screen.findByText('Stay moved');
  expect(screen.getByTestId('open-sheet', { includeHiddenElements: true })).toBeOnTheScreen();
});
