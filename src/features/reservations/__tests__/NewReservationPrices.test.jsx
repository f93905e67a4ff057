import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { pressControl, refetchQueries } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

const STAY = { arrival: '2027-06-20', departure: '2027-06-24' };
const REASSIGNMENT = {
  ...buildQuote({ totalPrice: '120.00', taxAmount: '6.00' }),
  ...STAY,
  kind: 'reassignment',
  parts: [{ ...STAY, unitId: 'unit-1', unitName: 'Lake Suite', totalPrice: '120.00' }],
  moves: [
    {
      reservationId: 'reservation-2',
      version: 3,
      mainGuestName: 'Marco Rossi',
      arrival: '2027-06-22',
      departure: '2027-06-25',
      previousUnitId: 'unit-1',
      previousUnitName: 'Lake Suite',
      unitId: 'unit-2',
      unitName: 'Single',
    },
  ],
  neighbors: [
    {
      unitId: 'unit-2',
      mainGuestName: 'Emma Baker',
      arrival: '2027-06-15',
      departure: '2027-06-22',
    },
  ],
};

/** Each guest adds 10 to the price, and 3 to the tax. */
function listQuotes({ adults, children }, fields) {
  const partySize = adults + children;
  const prices = { totalPrice: `${100 + 10 * partySize}.00`, taxAmount: `${3 * partySize}.00` };
  const single = {
    unitId: 'unit-2',
    unitName: 'Single',
    maxGuests: 1,
    isBookable: partySize === 1,
  };
  return [buildQuote({ ...prices, ...fields }), buildQuote({ ...prices, ...single, ...fields })];
}

function mockQuotes(fields) {
  apiMock
    .onGet('/availability')
    .reply(({ params }) => [200, { items: listQuotes(params, fields) }]);
}

async function renderForm(params, quoteFields) {
  mockQuotes(quoteFields);
  apiMock.onGet('/availability/alternatives').reply(200, { items: [REASSIGNMENT] });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  await renderScreen(NewReservationScreen, { params });
  await screen.findByText(/^Unit · /);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Marco Bianchi');
}

/** Presses Save, and returns the body of the request to `url`. */
async function saveForm(url = '/reservations') {
  apiMock.onPost(url).reply(createPendingReply);
  await pressControl('button', 'Save');
  await waitFor(() => expect(listRequestBodies('post', url)).toHaveLength(1));
  return listRequestBodies('post', url)[0];
}

test('a larger party is booked at its own price', async () => {
  await renderForm();

  await pressControl('button', 'Adults: more');
  await screen.findByRole('radio', { name: 'Lake Suite, €139.00' });

  expect(await saveForm()).toMatchObject({ adults: 3, totalPrice: '130.00' });
});

test('the total opens the lines of the quote', async () => {
  await renderForm();

  await pressControl('button', /Total for 1 night/);

  expect(await screen.findByText('1 guest × 1 night × €6.00')).toBeOnTheScreen();
});

test('the total adds the tax to a typed price', async () => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Total price'), '90');

  expect(screen.getByRole('button', { name: /Total for 1 night/ })).toHaveTextContent(/€96\.00/);
});

describe('a single room', () => {
  test('starts with one adult when the form opens on it', async () => {
    await renderForm({ unitId: 'unit-2' });
    await screen.findByRole('radio', { name: 'Single, €113.00' });

    expect(await saveForm()).toMatchObject({ unitId: 'unit-2', adults: 1 });
  });

  test('starts with one adult when it is chosen in the list', async () => {
    await renderForm();

    await pressControl('radio', /^Single/);
    await screen.findByRole('radio', { name: 'Single, €113.00' });

    expect(await saveForm()).toMatchObject({ unitId: 'unit-2', adults: 1 });
  });

  test('leaves two adults to a larger unit that is chosen next', async () => {
    await renderForm({ unitId: 'unit-2' });

    await pressControl('radio', 'Lake Suite, €113.00');
    await screen.findByRole('radio', { name: 'Lake Suite, €126.00' });

    expect(await saveForm()).toMatchObject({ unitId: 'unit-1', adults: 2 });
  });

  test('keeps a party that the user has set', async () => {
    await renderForm();
    await pressControl('button', 'Adults: more');
    await pressControl('button', 'Adults: fewer');

    await pressControl('radio', /^Single/);

    expect(await saveForm()).toMatchObject({ unitId: 'unit-2', adults: 2 });
  });
});

describe('in a booking of several units', () => {
  beforeEach(async () => {
    await renderForm();
    await pressControl('button', 'Book several units');
  });

  test('each unit shows its whole price for the party that it starts with', async () => {
    expect(await screen.findByRole('checkbox', { name: /Single.*€113\.00/ })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Lake Suite.*€126\.00/ })).toBeOnTheScreen();
  });

  test('each unit is booked at the price for its own party', async () => {
    await pressControl('checkbox', /Lake Suite/);
    await pressControl('checkbox', /Single/);

    await pressControl('button', 'Children, Lake Suite: more');
    await screen.findByText('€139.00');

    expect((await saveForm('/reservation-groups')).reservations).toMatchObject([
      { unitId: 'unit-1', adults: 2, children: 1, totalPrice: '130.00' },
      { unitId: 'unit-2', adults: 1, children: 0, totalPrice: '110.00' },
    ]);
  });

  test('a refetch does not change a shown price', async () => {
    await pressControl('checkbox', /Lake Suite/);
    mockQuotes({ totalPrice: '999.00' });

    await refetchQueries();

    expect((await saveForm('/reservation-groups')).reservations).toMatchObject([
      { totalPrice: '120.00' },
    ]);
  });
});

describe('an alternative', () => {
  beforeEach(() => renderForm(STAY, { isFree: false, isBookable: false }));

  test('shows its whole price', async () => {
    expect(await screen.findByRole('radio', { name: /with 1 move/ })).toHaveTextContent(/€126\.00/);
  });

  test('draws a neighbouring stay before and after the move', async () => {
    await pressControl('radio', /with 1 move/);

    expect(screen.getAllByText('Baker', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('stays chosen when the channel changes', async () => {
    await pressControl('radio', /with 1 move/);

    await pressControl('radio', CHANNELS[1].name);

    expect(await saveForm()).toMatchObject({
      totalPrice: '120.00',
      moves: [{ reservationId: 'reservation-2', version: 3, unitId: 'unit-2' }],
    });
  });

  test('is dropped when the party changes', async () => {
    await pressControl('radio', /with 1 move/);

    await pressControl('button', 'Adults: more');

    expect(await screen.findByRole('radio', { name: /with 1 move/ })).not.toBeChecked();
  });
});

test.each([
  ['tonight', undefined, '2027-06-10T16:00:00.000Z'],
  ['a later stay', STAY, '2027-06-12T16:00:00.000Z'],
])(
  'an option for %s proposes a hold that ends before the stay does',
  async (_name, params, holdUntil) => {
    await renderForm(params);

    await pressControl('switch', 'Hold as an option');

    expect(await saveForm()).toMatchObject({ holdUntil });
  },
);

test('the proposed hold follows a change of the dates', async () => {
  await renderForm(STAY);
  await pressControl('switch', 'Hold as an option');

  await pressControl('button', /^Dates/);
  await pressControl('checkbox', /11 June 2027/);
  await pressControl('checkbox', /12 June 2027/);
  await pressControl('button', 'Done');

  expect(await saveForm()).toMatchObject({ holdUntil: '2027-06-11T16:00:00.000Z' });
});
