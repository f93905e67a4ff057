import { screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import {
  apiMock,
  buildKeyReusedReply,
  createPendingReply,
  listRequestBodies,
} from '../../../../jest/apiMock';
import { pressControl, refetchQueries } from '../../../../jest/interactions';
import {
  renderReservationScreen,
  RESERVATION_URL,
  VERSION_CONFLICT,
} from '../../../../jest/reservationDetail';
import { MoveReservationScreen } from '../screens/MoveReservationScreen';

const MOVE_URL = `${RESERVATION_URL}/move`;
const LOFT_QUOTE = buildQuote({ unitId: 'unit-2', unitName: 'Loft', totalPrice: '670.00' });
const DEARER_LOFT_QUOTE = buildQuote({ unitId: 'unit-2', unitName: 'Loft', totalPrice: '720.00' });
const ATTIC_QUOTE = buildQuote({ unitId: 'unit-3', unitName: 'Attic', totalPrice: '670.00' });
const IN_HOUSE_FIELDS = {
  status: 'checked_in',
  arrival: '2027-06-08',
  segments: [
    { unitId: 'unit-1', unitName: 'Lake Suite', arrival: '2027-06-08', departure: '2027-06-14' },
  ],
};

function renderMoveForm(quotes = [LOFT_QUOTE, ATTIC_QUOTE]) {
  apiMock.onGet(`${MOVE_URL}-quotes`).reply(200, { items: quotes });
  apiMock.onPost(MOVE_URL).reply(createPendingReply);
  return renderReservationScreen(MoveReservationScreen, IN_HOUSE_FIELDS);
}

async function findPendingBody() {
  await screen.findByRole('button', { busy: true });
  return listRequestBodies('post', MOVE_URL).at(-1);
}

test('a checked-in guest moves from tonight at the agreed price', async () => {
  await renderMoveForm();

  await pressControl('radio', /Loft/);
  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({
    unitId: 'unit-2',
    fromDate: '2027-06-10',
    totalPrice: null,
  });
});

test.each([
  ['booked', { isFree: false, isBookable: false }],
  ['too small', { maxGuests: 1, isBookable: false }],
])('a unit is preselected when the only other one is %s', async (_reason, atticFields) => {
  await renderMoveForm([{ ...ATTIC_QUOTE, ...atticFields }, LOFT_QUOTE]);

  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({ unitId: 'unit-2' });
});

test('no unit is preselected when several are free', async () => {
  await renderMoveForm();

  await screen.findByText('Unit · 2 free');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('the preview shows both parts of the stay', async () => {
  await renderMoveForm();

  await pressControl('radio', /Loft/);

  expect(screen.getByText('8 – 10 Jun · 2 nights')).toBeOnTheScreen();
  expect(screen.getByText('10 – 14 Jun · 4 nights')).toBeOnTheScreen();
});

test('a move cannot be saved before its price proposal is answered', async () => {
  await renderMoveForm([DEARER_LOFT_QUOTE]);

  await screen.findByText('New price for the changed stay');

  expect(screen.getByRole('button', { name: 'Move to Loft' })).toBeDisabled();
});

test('the proposed price is sent once it is accepted', async () => {
  await renderMoveForm([DEARER_LOFT_QUOTE]);
  await pressControl('radio', /Loft/);

  await pressControl('button', 'Use €720.00');
  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({ totalPrice: '720.00' });
});

test('the agreed price is kept once the proposal is declined', async () => {
  await renderMoveForm([DEARER_LOFT_QUOTE]);
  await pressControl('radio', /Loft/);

  await pressControl('button', 'Keep €670.00');
  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({ totalPrice: null });
});

test('a price accepted for one unit is not sent for another', async () => {
  await renderMoveForm([DEARER_LOFT_QUOTE, ATTIC_QUOTE]);
  await pressControl('radio', /Loft/);
  await pressControl('button', 'Use €720.00');

  await pressControl('radio', /Attic/);
  await pressControl('button', 'Move to Attic');

  expect(await findPendingBody()).toMatchObject({ totalPrice: null });
});

describe('after a colleague has booked the preselected unit and freed another', () => {
  beforeEach(async () => {
    await renderMoveForm([LOFT_QUOTE]);
    await screen.findByRole('button', { name: 'Move to Loft' });
    const items = [{ ...LOFT_QUOTE, isFree: false, isBookable: false }, ATTIC_QUOTE];
    apiMock.onGet(`${MOVE_URL}-quotes`).reply(200, { items });
    await refetchQueries();
  });

  test('a notice says so', () => {
    expect(screen.getByText('Loft is no longer free')).toBeOnTheScreen();
  });

  test('the move needs a new choice', () => {
    expect(screen.queryByRole('button', { name: /^Move to/ })).toBeNull();
  });
});

test('a move with an unknown outcome can be repeated when its unit is no longer quoted', async () => {
  apiMock.onPost(MOVE_URL).timeoutOnce();
  await renderMoveForm([LOFT_QUOTE]);
  await pressControl('button', 'Move to Loft');
  apiMock.onGet(`${MOVE_URL}-quotes`).reply(200, { items: [buildQuote()] });
  await refetchQueries();

  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({ unitId: 'unit-2' });
});

test('a changed retry does not add a second move to a saved one', async () => {
  apiMock.onPost(MOVE_URL).timeoutOnce();
  apiMock.onPost(MOVE_URL).replyOnce(...buildKeyReusedReply({ version: 2 }));
  await renderMoveForm();
  await pressControl('radio', /Loft/);
  await pressControl('button', 'Move to Loft');
  await screen.findByText(/may or may not have gone through/);

  await pressControl('radio', /Attic/);
  await pressControl('button', 'Move to Attic');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
});

test('a full house says that no unit is free', async () => {
  await renderMoveForm([{ ...LOFT_QUOTE, isFree: false, isBookable: false }]);

  expect(await screen.findByText(/No other unit is free/)).toBeOnTheScreen();
});

test('an owner can override a restriction', async () => {
  const violations = [{ code: 'closed', date: '2027-06-11' }];
  apiMock.onPost(MOVE_URL).replyOnce(422, { code: 'restriction_violation', violations });
  await renderMoveForm();
  await pressControl('radio', /Loft/);
  await pressControl('button', 'Move to Loft');

  await pressControl('button', 'Save anyway');

  expect(await findPendingBody()).toMatchObject({ overrideRestrictions: true });
});

test('after a conflict is acknowledged, the same move is sent with the latest version', async () => {
  apiMock.onPost(MOVE_URL).replyOnce(409, VERSION_CONFLICT);
  await renderMoveForm();
  await pressControl('radio', /Loft/);
  await pressControl('button', 'Move to Loft');

  await pressControl('button', 'Got it');
  await pressControl('button', 'Move to Loft');

  expect(await findPendingBody()).toMatchObject({ unitId: 'unit-2', version: 2 });
});
