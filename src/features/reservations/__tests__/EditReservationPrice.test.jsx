import { fireEvent, screen } from '@testing-library/react-native';

import { QUOTES, renderForm, saveForm, selectUnit } from './editScreen';
import { buildQuote } from './quoteFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { RESERVATION_URL } from '../../../../jest/reservationDetail';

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
