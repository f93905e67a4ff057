import { fireEvent, screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { pressControl, refetchQueries } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

const LOFT_QUOTE = buildQuote({ unitId: 'unit-2', unitName: 'Loft' });
const BOOKED_LOFT_QUOTE = { ...LOFT_QUOTE, isFree: false, isBookable: false };
const ATTIC_QUOTE = buildQuote({ unitId: 'unit-3', unitName: 'Attic', totalPrice: '140.00' });

function mockQuotes(quotes) {
  apiMock.onGet('/availability').reply(200, { items: quotes });
}

async function refetchQuotes(quotes) {
  mockQuotes(quotes);
  await refetchQueries();
}

/** Presses Save, and returns the request's body. */
async function saveForm() {
  apiMock.onPost('/reservations').reply(createPendingReply);
  await pressControl('button', 'Save');
  await screen.findByRole('button', { busy: true });
  return listRequestBodies('post', '/reservations').at(-1);
}

beforeEach(async () => {
  mockQuotes([LOFT_QUOTE, ATTIC_QUOTE]);
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  await renderScreen(NewReservationScreen);
  await screen.findByText('Unit · 2 free');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Marco Bianchi');
});

describe('after a colleague has booked the proposed unit', () => {
  beforeEach(() => refetchQuotes([BOOKED_LOFT_QUOTE, ATTIC_QUOTE]));

  test('a notice says so', () => {
    expect(screen.getByText('Loft is no longer free')).toBeOnTheScreen();
  });

  test('no other unit is saved in its place', async () => {
    expect(await saveForm()).toMatchObject({ unitId: 'unit-2', totalPrice: '85.00' });
  });

  test('the offered unit is saved at its price once it is chosen', async () => {
    await pressControl('button', 'Use Attic for €140.00');

    expect(await saveForm()).toMatchObject({ unitId: 'unit-3', totalPrice: '140.00' });
  });

  test('the notice closes when another unit is chosen', async () => {
    await pressControl('radio', /Attic/);

    expect(screen.queryByText(/no longer free/)).toBeNull();
  });
});

test('a notice says when a colleague has booked the chosen unit', async () => {
  await pressControl('radio', /Attic/);

  await refetchQuotes([LOFT_QUOTE, { ...ATTIC_QUOTE, isFree: false, isBookable: false }]);

  expect(screen.getByText('Attic is no longer free')).toBeOnTheScreen();
});

test('a notice says when the proposed unit has been deactivated', async () => {
  await refetchQuotes([ATTIC_QUOTE]);

  expect(screen.getByText('Loft is no longer free')).toBeOnTheScreen();
});

test('a unit that becomes free does not replace the proposed one', async () => {
  await refetchQuotes([buildQuote(), LOFT_QUOTE, ATTIC_QUOTE]);

  expect(await saveForm()).toMatchObject({ unitId: 'unit-2' });
});

test('the proposed unit stays first in the list', async () => {
  await refetchQuotes([buildQuote(), LOFT_QUOTE, ATTIC_QUOTE]);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Loft/);
});

test('the chosen unit stays listed when other units become free', async () => {
  await pressControl('radio', /Attic/);

  await refetchQuotes([buildQuote(), buildQuote({ unitId: 'unit-4' }), LOFT_QUOTE, ATTIC_QUOTE]);

  expect(screen.getByRole('radio', { name: /Attic/ })).toBeChecked();
});

test('an emptied price does not block a booking of several units', async () => {
  apiMock.onPost('/reservation-groups').reply(createPendingReply);
  await fireEvent.changeText(screen.getByDisplayValue('85.00'), '');
  await pressControl('button', 'Book several units');
  await pressControl('checkbox', /Loft/);

  await saveForm();

  expect(listRequestBodies('post', '/reservation-groups')).toMatchObject([
    { reservations: [{ unitId: 'unit-2', totalPrice: '85.00' }] },
  ]);
});

test('the proposed unit is kept for a changed party that fits it', async () => {
  mockQuotes([buildQuote(), LOFT_QUOTE, ATTIC_QUOTE]);

  await pressControl('button', 'Children: more');
  await screen.findByText('Unit · 3 free');

  expect(screen.getByRole('radio', { name: /Loft/ })).toBeChecked();
});

test('a notice says when a changed party gets another unit', async () => {
  mockQuotes([{ ...LOFT_QUOTE, isBookable: false }, ATTIC_QUOTE]);

  await pressControl('button', 'Children: more');

  expect(
    await screen.findByText('Loft can’t take this stay, so Attic is selected.'),
  ).toBeOnTheScreen();
});

describe('after a colleague has changed the rate', () => {
  beforeEach(() => refetchQuotes([{ ...LOFT_QUOTE, totalPrice: '95.00' }, ATTIC_QUOTE]));

  test('a notice says so', () => {
    expect(screen.getByText('Your prices have just changed')).toBeOnTheScreen();
  });

  test('the displayed price is saved', async () => {
    expect(await saveForm()).toMatchObject({ totalPrice: '85.00' });
  });

  test('the new price is saved once it is accepted', async () => {
    await pressControl('button', 'Use €95.00');

    expect(await saveForm()).toMatchObject({ totalPrice: '95.00' });
  });

  test('a kept price survives a change of the party', async () => {
    await pressControl('button', 'Keep €85.00');

    await pressControl('button', 'Children: more');

    expect(await saveForm()).toMatchObject({ totalPrice: '85.00' });
  });
});

describe('when the unit is booked after a save with an unknown outcome', () => {
  beforeEach(async () => {
    apiMock.onPost('/reservations').timeoutOnce();
    await pressControl('button', 'Save');
    await refetchQuotes([BOOKED_LOFT_QUOTE]);
  });

  test('no notice says that it is taken', () => {
    expect(screen.queryByText(/no longer free|No unit is free/)).toBeNull();
  });

  test('the save can be repeated', async () => {
    await saveForm();

    expect(listRequestBodies('post', '/reservations')).toMatchObject([
      { unitId: 'unit-2' },
      { unitId: 'unit-2' },
    ]);
  });
});
