import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { AS_OWNER, AS_STAFF, buildReservation, CHANNELS } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

const QUOTES = [
  buildQuote({ unitName: 'Booked Room', isFree: false }),
  buildQuote({ unitId: 'unit-2', unitName: 'Small Room', maxGuests: 2 }),
  buildQuote({ unitId: 'unit-3', unitName: 'Large Room', totalPrice: '140.00' }),
];
const MIN_STAY_REFUSAL = {
  code: 'restriction_violation',
  violations: [{ code: 'min_stay', date: '2027-06-10', minStay: 3 }],
};

function listQuotes(partySize) {
  return QUOTES.map((quote) => ({
    ...quote,
    isBookable: quote.isFree && partySize <= quote.maxGuests,
  }));
}

async function renderForm(options) {
  apiMock
    .onGet('/availability')
    .reply(({ params }) => [200, { items: listQuotes(params.adults + params.children) }]);
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  const routes = [
    {
      name: 'ReservationDetail',
      component: function EmptyScreen() {
        return null;
      },
    },
  ];
  await renderScreen(NewReservationScreen, { routes, ...options });
  await screen.findByText('Unit · 2 free');
}

async function renderFilledForm(property) {
  await renderForm({ property });
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Marco Bianchi');
}

test('the first free unit is booked for tonight at its rate', async () => {
  apiMock.onPost('/reservations').reply(201, buildReservation());
  await renderFilledForm();

  await pressControl('button', 'Save');

  await screen.findByText('Reservation saved');
  expect(listRequestBodies('post', '/reservations')).toMatchObject([
    { unitId: 'unit-2', arrival: '2027-06-10', departure: '2027-06-11', totalPrice: '85.00' },
  ]);
});

test('a larger party moves the proposal to a unit that fits', async () => {
  await renderFilledForm();

  await pressControl('button', 'Children: more');

  await waitFor(() => expect(screen.getByRole('radio', { name: /Large Room/ })).toBeChecked());
});

test.each([
  ['with tourist tax asks', { registrationUsername: 'vila-jezero' }, 1],
  ['without tourist tax does not ask', {}, 0],
])('a property %s for the age of a child', async (_name, property, expectedCount) => {
  await renderForm({ property });

  await pressControl('button', 'Children: more');

  expect(screen.queryAllByText('Age of child 1')).toHaveLength(expectedCount);
});

test('the price follows the chosen unit', async () => {
  await renderForm();

  await pressControl('radio', /Large Room/);

  expect(screen.getByLabelText('Total price')).toHaveDisplayValue('140.00');
});

test('a typed price survives a change of unit', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Total price'), '80,50');

  await pressControl('radio', /Large Room/);

  expect(screen.getByLabelText('Total price')).toHaveDisplayValue('80,50');
});

test('an invalid price is reported at its field', async () => {
  await renderFilledForm();

  await fireEvent.changeText(screen.getByLabelText('Total price'), '-5');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter an amount like 80 or 80.50')).toBeOnTheScreen();
});

test("the server's field error is reported in the user's words", async () => {
  const fieldErrors = [{ field: 'adults', code: 'too_many_guests' }];
  apiMock.onPost('/reservations').reply(422, { code: 'validation_error', fieldErrors });
  await renderFilledForm();

  await pressControl('button', 'Save');

  expect(await screen.findByText('That’s more guests than this unit sleeps')).toBeOnTheScreen();
});

test('an owner can override a restriction', async () => {
  apiMock.onPost('/reservations').replyOnce(422, MIN_STAY_REFUSAL);
  apiMock.onPost('/reservations').replyOnce(201, buildReservation());
  await renderFilledForm(AS_OWNER);

  await pressControl('button', 'Save');
  await pressControl('button', 'Save anyway');

  await screen.findByText('Reservation saved');
  expect(listRequestBodies('post', '/reservations')).toMatchObject([
    { overrideRestrictions: false },
    { overrideRestrictions: true },
  ]);
});

test('a refusal names the violated restriction', async () => {
  apiMock.onPost('/reservations').reply(422, MIN_STAY_REFUSAL);
  await renderFilledForm(AS_STAFF);

  await pressControl('button', 'Save');

  expect(await screen.findByText('The minimum stay from 10 Jun is 3 nights.')).toBeOnTheScreen();
});

test('staff cannot override a restriction', async () => {
  apiMock.onPost('/reservations').reply(422, MIN_STAY_REFUSAL);
  await renderFilledForm(AS_STAFF);

  await pressControl('button', 'Save');

  await screen.findByText(/minimum stay from 10 Jun/);
  expect(screen.queryByRole('button', { name: 'Save anyway' })).toBeNull();
});

test('a retry after a lost response reuses the idempotency key', async () => {
  apiMock.onPost('/reservations').timeoutOnce();
  apiMock.onPost('/reservations').replyOnce(201, buildReservation());
  await renderFilledForm();

  await pressControl('button', 'Save');
  await pressControl('button', 'Save');

  await screen.findByText('Reservation saved');
  const [firstKey, secondKey] = apiMock.history.post
    .filter(({ url }) => url === '/reservations')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('a prefilled guest is saved with their contact', async () => {
  apiMock.onPost('/reservations').reply(201, buildReservation());
  const prefill = { mainGuestName: 'Ana Novak', contactId: 'contact-1', adults: 1, phone: null };
  await renderForm({ params: { prefill } });

  await pressControl('button', 'Save');

  await screen.findByText('Reservation saved');
  expect(listRequestBodies('post', '/reservations')).toMatchObject([{ ...prefill, phone: '' }]);
});
