import { screen } from '@testing-library/react-native';

import { LENA } from './submissionFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton, pressControl, refetchQueries } from '../../../../jest/interactions';
import {
  findRouteParams,
  renderReservationScreen,
  RESERVATION_URL,
} from '../../../../jest/reservationDetail';
import { OnlineCheckInScreen } from '../screens/OnlineCheckInScreen';

const LIST_URL = `${RESERVATION_URL}/guest-submissions`;
const ACCEPT_URL = `${LIST_URL}/accept`;
const JONAS = { ...LENA, id: 'submission-2', firstName: 'Jonas', documentNumber: 'L9Z558K21' };

function mockSubmissions(items) {
  apiMock.onGet(LIST_URL).reply(200, { items });
}

function renderReview(items, fields) {
  mockSubmissions(items);
  apiMock.onPost(ACCEPT_URL).reply(200, buildReservation({ status: 'checked_in' }));
  return renderReservationScreen(OnlineCheckInScreen, {
    adults: 2,
    children: 0,
    guests: [],
    allowedActions: ['check_in'],
    ...fields,
  });
}

async function readAcceptance(buttonName) {
  await pressButton(buttonName);
  await findRouteParams('ReservationDetail');
  const [{ submissions, checkIn }] = listRequestBodies('post', ACCEPT_URL);
  return { ids: submissions.map(({ id }) => id), checkIn };
}

test('one tap accepts everyone and checks the stay in', async () => {
  await renderReview([LENA, JONAS]);

  expect(await readAcceptance('Accept and check in')).toEqual({
    ids: [LENA.id, JONAS.id],
    checkIn: true,
  });
});

test('before the arrival day, guests are only accepted', async () => {
  await renderReview([LENA, JONAS], { allowedActions: [] });

  expect((await readAcceptance('Accept 2 guests')).checkIn).toBe(false);
});

test('an unticked guest is not accepted', async () => {
  await renderReview([LENA, JONAS]);

  await pressControl('checkbox', /Jonas/);

  expect((await readAcceptance('Accept and check in')).ids).toEqual([LENA.id]);
});

test('listed guests are checked in although nobody is ticked', async () => {
  await renderReview([JONAS], { guests: [LENA] });

  await pressControl('checkbox', /Jonas/);

  expect(await readAcceptance('Check in')).toEqual({ ids: [], checkIn: true });
});

test('details that change during the review are not accepted unseen', async () => {
  await renderReview([LENA, JONAS]);
  await screen.findByText('L9Z558K21');

  mockSubmissions([LENA, { ...JONAS, version: 2, documentNumber: 'X1' }]);
  await refetchQueries();
  await screen.findByText(/Added or changed just now/);

  expect((await readAcceptance('Accept and check in')).ids).toEqual([LENA.id]);
});

test('a refusal is explained, and the list stays', async () => {
  await renderReview([LENA]);
  apiMock.onPost(ACCEPT_URL).reply(409, { code: 'submission_changed' });

  await pressButton('Accept and check in');

  expect(await screen.findByText(/have just been changed or accepted/)).toBeOnTheScreen();
  expect(screen.getByText('C01X00T47')).toBeOnTheScreen();
});

test('more guests than were booked are pointed out', async () => {
  await renderReview([LENA, JONAS], { adults: 1 });

  expect(await screen.findByText(/from 1 to 2/)).toBeOnTheScreen();
});

test('a review that a colleague has finished says so', async () => {
  await renderReview([]);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
