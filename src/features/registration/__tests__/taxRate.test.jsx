import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildKeyReusedReply } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { TaxRatesGroup } from '../components/TaxRatesGroup';
import { registrationRoutes } from '../routes';

const RATES = [
  { id: 'rate-2', validFrom: '2027-01-01', amount: '2.50', partialPct: 50 },
  { id: 'rate-1', validFrom: '2026-01-01', amount: '2.00', partialPct: 50 },
];

function RatesScreen() {
  return <TaxRatesGroup rates={RATES} />;
}

test('a new rate starts today', async () => {
  apiMock.onPut('/tax-rates').reply(200, {});
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', 'Add a rate');
  await userEvent.type(screen.getByLabelText(/Rate per person and night/), '3');

  await pressControl('button', 'Save');

  await screen.findByText('Tourist tax rate saved');
  expect(JSON.parse(apiMock.history.put[0].data)).toMatchObject({
    amount: '3',
    validFrom: '2027-06-10',
  });
});

test('a changed retry of a saved rate adds no second rate', async () => {
  apiMock.onPut('/tax-rates').reply(...buildKeyReusedReply(RATES[0]));
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', 'Add a rate');
  await userEvent.type(screen.getByLabelText(/Rate per person and night/), '3');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
});

test('a rate is removed after a question', async () => {
  apiMock.onDelete('/tax-rates/rate-2').reply(204);
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', /€2.50/);
  await pressControl('button', 'Remove rate');
  await screen.findByText('Remove this rate?');

  await pressControl('button', 'Remove rate');

  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});
