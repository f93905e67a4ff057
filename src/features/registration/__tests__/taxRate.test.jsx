import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { TaxRatesGroup } from '../components/TaxRatesGroup';
import { registrationRoutes } from '../routes';

const RATES = [
  { id: 'rate-2', validFrom: '2027-01-01', amount: '2.50', partialPct: 50 },
  { id: 'rate-1', validFrom: '2026-01-01', amount: '2.00', partialPct: 50 },
];
const PAST_STAYS_ERROR = { code: 'past_stays_affected', stayCount: 3 };

function RatesScreen() {
  return <TaxRatesGroup rates={RATES} />;
}

async function saveRateOfPastStays() {
  apiMock.onPut('/tax-rates').replyOnce(422, PAST_STAYS_ERROR);
  apiMock.onPut('/tax-rates').replyOnce(200, {});
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', 'Add a rate');
  await userEvent.type(screen.getByLabelText(/Rate per person and night/), '3');
  await pressControl('button', 'Save');
  await screen.findByText('Change the tax of 3 past stays?');
}

async function removeRateOfPastStays() {
  apiMock.onDelete('/tax-rates/rate-2').replyOnce(422, PAST_STAYS_ERROR);
  apiMock.onDelete('/tax-rates/rate-2').replyOnce(204);
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', /€2.50/);
  await pressControl('button', 'Remove rate');
  await screen.findByText('Remove this rate?');
  await pressControl('button', 'Remove rate');
  await screen.findByText('Change the tax of 3 past stays?');
}

test('confirming changes the tax of past stays', async () => {
  await saveRateOfPastStays();

  await pressControl('button', 'Change past stays too');

  await screen.findByText('Tourist tax rate saved');
  expect(JSON.parse(apiMock.history.put[1].data).changePastStays).toBe(true);
});

test('declining saves no rate', async () => {
  await saveRateOfPastStays();

  await pressControl('button', 'Cancel');

  await screen.findByText(/^Nothing was changed/);
  expect(apiMock.history.put).toHaveLength(1);
});

test('confirming removes the rate of past stays', async () => {
  await removeRateOfPastStays();

  await pressControl('button', 'Change past stays too');

  await waitFor(() => expect(screen.queryByText('Tourist tax rate')).toBeNull());
  expect(apiMock.history.delete[1].params).toEqual({ changePastStays: true });
});

test('declining removes no rate', async () => {
  await removeRateOfPastStays();

  await pressControl('button', 'Cancel');

  await screen.findByText(/^Nothing was changed/);
  expect(apiMock.history.delete).toHaveLength(1);
});
