import { screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import {
  refetchReservation,
  renderReservationScreen,
  RESERVATION_URL,
} from '../../../../jest/reservationDetail';
import { ReservationDetailScreen } from '../screens/ReservationDetailScreen';

const STAY = { totalPrice: '400.00', billAmount: '412.00' };
const QUOTE = buildQuote({ totalPrice: '500.00', taxAmount: '15.00' });
const CONFIRM_LABEL = 'Add the night for €103.00';

function mockQuote(quote) {
  apiMock.onGet('/availability').reply(200, { items: [quote] });
}

beforeEach(async () => {
  mockQuote(QUOTE);
  await renderReservationScreen(ReservationDetailScreen, STAY);
  await pressButton('+1 night');
});

test('the price of the added night includes its tax', async () => {
  expect(await screen.findByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
});

test('the quote opens its lines', async () => {
  await pressButton('Price details');

  expect(await screen.findByText('€15.00')).toBeOnTheScreen();
});

test('the saved price is that of the accommodation', async () => {
  apiMock.onPut(RESERVATION_URL).reply(200, buildReservation());

  await pressButton(CONFIRM_LABEL);

  await screen.findByText('One night added');
  expect(listRequestBodies('put', RESERVATION_URL)).toMatchObject([{ totalPrice: '500.00' }]);
});

test('a charge that a colleague adds does not count toward the night', async () => {
  await screen.findByRole('button', { name: CONFIRM_LABEL });
  mockQuote({ ...QUOTE, billAmount: '535.00' });

  await refetchReservation({ ...STAY, billAmount: '432.00' });

  await screen.findByText(/the whole bill comes to €535.00/);
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
});
