import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl, refetchQueries } from '../../../../jest/interactions';
import {
  refetchReservation,
  renderReservationScreen,
  RESERVATION_URL,
  VERSION_CONFLICT,
} from '../../../../jest/reservationDetail';
import { BillScreen } from '../screens/BillScreen';
import { DiscountFormScreen } from '../screens/DiscountFormScreen';
import { FeeFormScreen } from '../screens/FeeFormScreen';

const DISCOUNT_URL = `${RESERVATION_URL}/discount`;
const VOID_FIELDS = {
  voidedAt: '2027-06-10T08:00:00Z',
  voidedByName: 'Luka Kranjc',
  voidReason: 'Entered twice',
};
const PAYMENT = {
  id: 'payment-1',
  kind: 'payment',
  amount: '90.00',
  date: '2027-06-09',
  method: 'cash',
  note: 'Deposit',
};
const BIKE_HIRE = {
  extraId: 'extra-1',
  kind: 'extra',
  description: 'Bike hire',
  pricingUnit: 'per_item',
  quantity: 1,
  unitPrice: '15.00',
  amount: '15.00',
};
const CHARGE = { ...BIKE_HIRE, id: 'charge-1', serviceDate: '2027-06-10' };

function mockProposals(items) {
  apiMock.onGet(`${RESERVATION_URL}/proposed-charges`).reply(200, { items });
}

function renderBill(fields, proposals = []) {
  mockProposals(proposals);
  apiMock.onGet('/channels').reply(200, { items: [] });
  apiMock.onGet(`${RESERVATION_URL}/bill-details`).reply(200, {});
  return renderReservationScreen(BillScreen, fields);
}

describe('a discount', () => {
  async function enterDiscount() {
    apiMock.onPut(DISCOUNT_URL).reply(409, VERSION_CONFLICT);
    await renderReservationScreen(DiscountFormScreen);
    await fireEvent.changeText(await screen.findByLabelText('Discount'), '10');
  }

  test('is sent with the version that its form opened with', async () => {
    await enterDiscount();
    await refetchReservation({ version: 2 });

    await pressControl('button', 'Save');

    await screen.findByText(/Changed by someone else/);
    expect(listRequestBodies('put', DISCOUNT_URL)).toMatchObject([{ version: 1 }]);
  });

  test('is sent with the latest version once the conflict has been shown', async () => {
    await enterDiscount();
    await pressControl('button', 'Save');
    await screen.findByText(/Changed by someone else/);

    await pressControl('button', 'Save');

    await screen.findByText(/Changed by someone else/);
    expect(listRequestBodies('put', DISCOUNT_URL)).toMatchObject([{ version: 1 }, { version: 2 }]);
  });

  test('that a colleague gives is named in the open form', async () => {
    await enterDiscount();

    await refetchReservation({ billLines: [{ kind: 'discount', amount: '-50.00' }] });

    expect(await screen.findByText('The discount has just changed to €50.00.')).toBeOnTheScreen();
  });
});

test('a fee that a colleague charges is named in the open form', async () => {
  await renderReservationScreen(FeeFormScreen, { status: 'cancelled', billAmount: '0.00' });
  await screen.findByLabelText('Fee');

  await refetchReservation({ status: 'cancelled', billAmount: '40.00' });

  expect(await screen.findByText('The fee has just changed to €40.00.')).toBeOnTheScreen();
});

describe('a chosen extra', () => {
  async function chooseBikeHire() {
    await renderBill({}, [BIKE_HIRE]);
    await pressControl('button', 'Bike hire');
  }

  test('is charged at the displayed price', async () => {
    apiMock.onPost('/charges/batch').reply(createPendingReply);
    await chooseBikeHire();

    await pressControl('button', 'Add to bill · €15.00');

    await screen.findByRole('button', { busy: true });
    const [{ items }] = listRequestBodies('post', '/charges/batch');
    expect(items).toEqual([{ extraId: 'extra-1', unitPrice: '15.00' }]);
  });

  test('gets a notice when its price changes', async () => {
    await chooseBikeHire();

    mockProposals([{ ...BIKE_HIRE, unitPrice: '18.00' }]);
    await refetchQueries();

    expect(await screen.findByText(/price list has just changed/)).toBeOnTheScreen();
  });

  test('that was removed from the price list is refused with that reason', async () => {
    const fieldErrors = [{ field: 'extraId', code: 'not_found' }];
    apiMock.onPost('/charges/batch').reply(422, { code: 'validation_error', fieldErrors });
    await chooseBikeHire();

    await pressControl('button', /^Add to bill/);

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  });
});

test('the sheet of a charge names the quantity that a colleague sets', async () => {
  const billLines = [{ ...BIKE_HIRE, chargeId: CHARGE.id }];
  await renderBill({ billLines, charges: [CHARGE] });
  await pressControl('button', /^Bike hire/);

  await refetchReservation({ billLines, charges: [{ ...CHARGE, quantity: 3 }] });

  expect(await screen.findByText('The quantity has just changed to 3.')).toBeOnTheScreen();
});

test('the sheet of a payment that a colleague voids offers no more changes', async () => {
  await renderBill({ payments: [PAYMENT] });
  await pressControl('button', /^Payment: Deposit/);

  await refetchReservation({ voidedPayments: [{ ...PAYMENT, ...VOID_FIELDS }] });

  expect(await screen.findByText('Payment voided')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void payment' })).not.toBeOnTheScreen();
});
