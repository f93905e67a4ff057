import { useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation, CHANNELS } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { buildHistoryEntry, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { Button } from '../../../components';
import { cacheReservation } from '../../../queries/reservations';
import { EditReservationScreen } from '../screens/EditReservationScreen';

const QUOTES = [
  buildQuote({ totalPrice: '700.00' }),
  buildQuote({ unitId: 'unit-2', unitName: 'Attic', totalPrice: '480.00' }),
];
const HISTORY_ENTRY = buildHistoryEntry({
  changes: [{ field: 'phone', before: '+49 555 010 2030', after: '+386 40 111 222' }],
});

/** Opens the form from a screen that has cached version 1. Returns the query client. */
async function renderForm(fields, quotes = QUOTES) {
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(fields));
  apiMock.onGet('/availability').reply(200, { items: quotes });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  const onOpen = jest.fn((queryClient) => cacheReservation(queryClient, buildReservation()));

  function PreviousScreen({ navigation }) {
    const queryClient = useQueryClient();
    function openForm() {
      onOpen(queryClient);
      navigation.navigate('EditReservation', { reservationId: 'reservation-1' });
    }
    return <Button label="Edit" onPress={openForm} />;
  }

  const routes = [{ name: 'EditReservation', component: EditReservationScreen }];
  await renderScreen(PreviousScreen, { routes });
  await pressControl('button', 'Edit');
  await screen.findByRole('radio', { name: 'Direct' });
  return onOpen.mock.lastCall[0];
}

/** Saves successfully, and returns the request's body. */
async function saveForm(buttonName = 'Save') {
  apiMock.onPut(RESERVATION_URL).reply(200, buildReservation());
  await pressControl('button', buttonName);
  await screen.findByText('Changes saved');
  return listRequestBodies('put', RESERVATION_URL).at(-1);
}

async function selectUnit(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test("the form starts from the server's version, not the cached one", async () => {
  await renderForm({ version: 5 });

  expect(await saveForm()).toMatchObject({ version: 5 });
});

test('another unit for an in-house stay warns that past nights move too', async () => {
  const stay = { unitId: 'unit-1', arrival: '2027-06-08', departure: '2027-06-14' };
  await renderForm({ ...stay, status: 'checked_in', segments: [stay] });

  await selectUnit(/^Attic/);

  expect(await screen.findByText(/nights already spent in Lake Suite/)).toBeOnTheScreen();
});

test('the form keeps its version when the reservation is refetched', async () => {
  const queryClient = await renderForm();
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation({ version: 2, reference: 'KR-2' }));

  await act(() => queryClient.invalidateQueries());
  await screen.findByText('KR-2');

  expect(await saveForm()).toMatchObject({ version: 1 });
});

test('a stay in a unit without a quote can be saved', async () => {
  await renderForm({}, []);

  expect(await saveForm()).toMatchObject({ unitId: 'unit-1' });
});

test.each(['cancelled', 'no_show'])('the stay is read-only with status %s', async (status) => {
  await renderForm({ status });

  expect(screen.getByText(/can’t be changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dates/ })).toBeNull();
});

test('an owner can override a restriction', async () => {
  const violations = [{ code: 'closed', date: '2027-06-11' }];
  apiMock.onPut(RESERVATION_URL).replyOnce(422, { code: 'restriction_violation', violations });
  await renderForm();
  await selectUnit(/Attic/);
  await pressControl('button', 'Keep €670.00');

  await pressControl('button', 'Save');

  expect(await saveForm('Save anyway')).toMatchObject({ overrideRestrictions: true });
});

test('a stay is extended without choosing its arrival again', async () => {
  await renderForm({ arrival: '2027-06-08' });

  await pressControl('button', /^Dates/);
  await pressControl('button', /^Departure/);
  await pressControl('checkbox', /20 June 2027/);
  await pressControl('button', 'Done');
  await pressControl('button', 'Use €700.00');

  expect(await saveForm()).toMatchObject({ arrival: '2027-06-08', departure: '2027-06-20' });
});

describe('a moved stay that is shortened to its first part', () => {
  beforeEach(async () => {
    const segments = [
      { unitId: 'unit-1', unitName: 'Lake Suite', arrival: '2027-06-10', departure: '2027-06-12' },
      { unitId: 'unit-2', unitName: 'Attic', arrival: '2027-06-12', departure: '2027-06-14' },
    ];
    await renderForm({ unitId: 'unit-2', unitName: 'Attic', segments });

    await pressControl('button', /^Dates/);
    await pressControl('button', /^Departure/);
    await pressControl('checkbox', /12 June 2027/);
    await pressControl('button', 'Done');
  });

  test('selects the unit of that part', async () => {
    expect(await screen.findByRole('radio', { name: /Lake Suite/ })).toBeChecked();
  });

  test('no longer lists the unit of the dropped part', () => {
    expect(screen.queryByRole('radio', { name: /Attic/ })).toBeNull();
  });
});

describe('the price', () => {
  test('gets no proposal while the stay is unchanged', async () => {
    await renderForm();
    await screen.findByText('Unit · 2 free');

    expect(screen.queryByText('New price for the changed stay')).toBeNull();
  });

  test('must be decided before a changed stay is saved', async () => {
    await renderForm();

    await selectUnit(/Attic/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is proposed for a changed party', async () => {
    await renderForm();

    await pressControl('button', 'Adults: more');
    await pressControl('button', 'Use €700.00');

    expect(await saveForm()).toMatchObject({ adults: 3, totalPrice: '700.00' });
  });

  test('is not proposed for a changed party that costs the same', async () => {
    await renderForm({}, [buildQuote({ totalPrice: '670.00' })]);

    await pressControl('button', 'Adults: more');

    expect(await saveForm()).toMatchObject({ adults: 3, totalPrice: null });
  });

  test('of a proposal opens its lines', async () => {
    await renderForm();
    await selectUnit(/Attic/);

    await pressControl('button', 'Details');

    expect(await screen.findByText('1 night × €480.00')).toBeOnTheScreen();
  });

  describe('that fails to load for a changed stay', () => {
    beforeEach(async () => {
      await renderForm();
      apiMock.onGet('/availability').reply(429, { code: 'rate_limited' });
      await pressControl('button', 'Adults: more');
      await screen.findByText(/didn’t load, so it can’t be saved yet/);
    });

    test('blocks saving', () => {
      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('is proposed after a retry', async () => {
      apiMock.onGet('/availability').reply(200, { items: QUOTES });

      await pressControl('button', 'Load the price');

      expect(await screen.findByRole('button', { name: 'Use €700.00' })).toBeOnTheScreen();
    });
  });

  test('is kept when the proposal is declined', async () => {
    await renderForm();

    await selectUnit(/Attic/);
    await pressControl('button', 'Keep €670.00');

    expect(await saveForm()).toMatchObject({ unitId: 'unit-2', totalPrice: null });
  });

  test('changes when the proposal is accepted', async () => {
    await renderForm();

    await selectUnit(/Attic/);
    await pressControl('button', 'Use €480.00');

    expect(await saveForm()).toMatchObject({ totalPrice: '480.00' });
  });

  test('accepted for another unit is not saved for the first unit', async () => {
    await renderForm();
    await selectUnit(/Attic/);
    await pressControl('button', 'Use €480.00');

    await selectUnit(/Lake Suite/);

    expect(await saveForm()).toMatchObject({ unitId: 'unit-1', totalPrice: null });
  });

  test('sent for another unit without a response is restored for the first unit', async () => {
    apiMock.onPut(RESERVATION_URL).timeoutOnce();
    await renderForm();
    await selectUnit(/Attic/);
    await pressControl('button', 'Use €480.00');
    await pressControl('button', 'Save');
    await screen.findByText(/may or may not have gone through/);

    await selectUnit(/Lake Suite/);

    expect(await saveForm()).toMatchObject({ unitId: 'unit-1', totalPrice: '670.00' });
  });

  test('returns from an accepted proposal with a notice', async () => {
    await renderForm();
    await selectUnit(/Attic/);
    await pressControl('button', 'Use €480.00');

    await selectUnit(/Lake Suite/);

    expect(await screen.findByText(/^The price is back to €670\.00/)).toBeOnTheScreen();
  });

  test('typed after an accepted proposal survives a change of unit', async () => {
    await renderForm();
    await selectUnit(/Attic/);
    await pressControl('button', 'Use €480.00');
    await fireEvent.changeText(screen.getByLabelText('Total price'), '500');

    await selectUnit(/Lake Suite/);

    expect(await saveForm()).toMatchObject({ totalPrice: '500' });
  });

  test('is not sent while it is an estimate', async () => {
    await renderForm({ priceEstimated: true });

    expect(await saveForm()).toMatchObject({ totalPrice: null });
  });

  test('is sent once the estimate is confirmed', async () => {
    await renderForm({ priceEstimated: true });

    await pressControl('button', 'Confirm this price');

    expect(await saveForm()).toMatchObject({ totalPrice: '670.00' });
  });
});

describe('after a version conflict', () => {
  beforeEach(async () => {
    apiMock.onPut(RESERVATION_URL).replyOnce(409, {
      code: 'version_conflict',
      latestReservation: buildReservation({ version: 2, phone: '+386 40 111 222' }),
      history: [HISTORY_ENTRY],
    });
    await renderForm();
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Late arrival');
    await pressControl('button', 'Save');
    await screen.findByText('Changed by someone else');
  });

  test('the sheet shows who changed what', () => {
    expect(screen.getByText(/Luka Kranjc/)).toBeOnTheScreen();
    expect(screen.getByText(/\+386 40 111 222/)).toBeOnTheScreen();
  });

  test('Reload replaces the input with the latest version', async () => {
    await pressControl('button', 'Reload');

    expect(await saveForm()).toMatchObject({ version: 2, phone: '+386 40 111 222', note: '' });
  });

  test('the input can be kept on top of the latest version', async () => {
    await pressControl('button', 'Keep my changes');

    expect(await saveForm()).toMatchObject({
      version: 2,
      phone: '+386 40 111 222',
      note: 'Late arrival',
    });
  });

  test('kept input still counts as unsaved', async () => {
    await pressControl('button', 'Keep my changes');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
