import { screen } from '@testing-library/react-native';

import { LENA } from './submissionFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { RESERVATION_URL } from '../../../../jest/reservationDetail';
import { SubmissionFormScreen } from '../screens/SubmissionFormScreen';

function mockSubmissions(items) {
  apiMock.onGet(`${RESERVATION_URL}/guest-submissions`).reply(200, { items });
}

/** Saves the form after the stored submissions have become `latestItems`. */
async function saveOutdatedForm(latestItems) {
  mockSubmissions([LENA]);
  apiMock.onPut(`/guest-submissions/${LENA.id}`).reply(409, { code: 'submission_changed' });
  const params = { reservationId: 'reservation-1', submissionId: LENA.id };
  await renderScreen(SubmissionFormScreen, { params });
  await screen.findByDisplayValue(LENA.documentNumber);
  mockSubmissions(latestItems);
  await pressButton('Save');
}

test('a refused correction continues from the guest’s latest details', async () => {
  await saveOutdatedForm([{ ...LENA, version: 2, documentNumber: 'NEW998877' }]);

  await pressButton('Show the latest details');

  expect(await screen.findByDisplayValue('NEW998877')).toBeOnTheScreen();
});

test('a refused correction of details that a colleague has accepted says so', async () => {
  await saveOutdatedForm([]);

  await pressButton('Show the latest details');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
