import { screen } from '@testing-library/react-native';

import { listActionBodies, mockAction, startAction } from './actionScreen';
import { apiMock, buildKeyReusedReply } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { refetchReservation, RESERVATION_URL } from '../../../../jest/reservationDetail';

const IN_HOUSE_FIELDS = { status: 'checked_in', balance: '270.00', allowedActions: ['check_out'] };
const CHECKED_OUT_FIELDS = {
  status: 'checked_out',
  balance: '0.00',
  allowedActions: [],
  version: 2,
};

/** Presses `buttonName`, loses the response of `action`, and refetches `latestFields`. */
async function loseResponse(action, buttonName, latestFields) {
  apiMock.onPost(`${RESERVATION_URL}/${action}`).networkError();
  await pressControl('button', buttonName);
  await screen.findByText(/may or may not have gone through/);
  await refetchReservation(latestFields);
}

async function loseCashCheckOut(latestFields) {
  await startAction('checkOut', IN_HOUSE_FIELDS);
  await pressControl('radio', 'Cash');
  await loseResponse('check-out', 'Check out', latestFields);
}

test('an unchanged retry of a saved check-out repeats the first body', async () => {
  await loseCashCheckOut(CHECKED_OUT_FIELDS);
  mockAction('check-out', 200, buildReservation(CHECKED_OUT_FIELDS));

  await pressControl('button', 'Check out');

  await screen.findByText('Lena Hoffmann checked out');
  const [firstBody, retryBody] = listActionBodies('check-out');
  expect(retryBody).toEqual(firstBody);
});

test('a retry of a saved check-out with another method reports the first result', async () => {
  await loseCashCheckOut(CHECKED_OUT_FIELDS);
  mockAction('check-out', ...buildKeyReusedReply(buildReservation(CHECKED_OUT_FIELDS)));

  await pressControl('radio', 'Card');
  await pressControl('button', 'Check out');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
  await pressControl('button', 'OK');
});

test('a check-out that was not saved shows the latest balance', async () => {
  await loseCashCheckOut({ ...IN_HOUSE_FIELDS, balance: '288.00' });

  expect(await screen.findByText('How is €288.00 paid?')).toBeOnTheScreen();
});

test('an unchanged retry of a saved no-show repeats the first body', async () => {
  const noShowFields = { status: 'no_show', allowedActions: [], version: 2 };
  await startAction('openActionSheet', { allowedActions: ['no_show'], paidAmount: '0.00' });
  await pressControl('button', 'Mark no-show');
  await loseResponse('no-show', 'Mark no-show', noShowFields);
  mockAction('no-show', 200, buildReservation(noShowFields));

  await pressControl('button', 'Mark no-show');

  await screen.findByLabelText('Book this guest again?');
  const [firstBody, retryBody] = listActionBodies('no-show');
  expect(retryBody).toEqual(firstBody);
});
