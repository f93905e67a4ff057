import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { TaxRatesGroup } from '../components/TaxRatesGroup';
import { registrationRoutes } from '../routes';

function RatesScreen() {
  return <TaxRatesGroup rates={[]} />;
}

async function saveRateOfPastStays() {
  apiMock.onPut('/tax-rates').replyOnce(422, { code: 'past_stays_affected', stayCount: 3 });
  apiMock.onPut('/tax-rates').replyOnce(200, {});
  await renderScreen(RatesScreen, { routes: registrationRoutes });
  await pressControl('button', 'Add a rate');
  await userEvent.type(screen.getByLabelText(/Rate per person and night/), '3');
  await pressControl('button', 'Save');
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

  await screen.findByText(/^Nothing was saved/);
  expect(apiMock.history.put).toHaveLength(1);
});
