import { screen, waitFor } from '@testing-library/react-native';

import { openForm, QUOTES, renderForm, saveForm } from './editScreen';
import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { RESERVATION_URL } from '../../../../jest/reservationDetail';

const countQuoteRequests = () =>
  apiMock.history.get.filter(({ url }) => url === '/availability').length;

/** Opens the form, and answers its request for quotes only when the returned function is called. */
async function renderFormWithoutQuotes(fields) {
  const { promise, resolve } = Promise.withResolvers();
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(fields));
  apiMock.onGet('/availability').reply(() => promise);
  await openForm(fields);
  await screen.findByLabelText('Name');
  return () => resolve([200, { items: QUOTES }]);
}

test('the quotes are requested while the reservation is loading', async () => {
  apiMock.onGet(RESERVATION_URL).reply(createPendingReply);
  apiMock.onGet('/availability').reply(200, { items: QUOTES });

  await openForm();

  await waitFor(() => expect(countQuoteRequests()).toBe(1));
});

test('the form reuses the quotes of an unchanged stay', async () => {
  await renderForm();

  expect(countQuoteRequests()).toBe(1);
});

test('a cancelled reservation shows its fields without quotes', async () => {
  await renderFormWithoutQuotes({ status: 'cancelled' });

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

test('a save before the quotes keeps the values of the deferred fields', async () => {
  const fields = { phone: '+386 40 111 222', note: 'Late arrival', arrivalTime: '18:00' };
  await renderFormWithoutQuotes(fields);
  expect(screen.queryByLabelText('Note')).toBeNull();

  expect(await saveForm()).toMatchObject(fields);
});

test('a deferred field shows the error of an earlier save', async () => {
  const sendQuotes = await renderFormWithoutQuotes({ email: 'invalid' });
  await pressControl('button', 'Save');

  sendQuotes();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an address/);
});
