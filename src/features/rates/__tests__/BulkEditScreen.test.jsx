import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, buildKeyReusedReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { BulkEditScreen } from '../screens/BulkEditScreen';

const UNITS = [
  { id: 'unit-1', name: 'Room 1', active: true },
  { id: 'unit-2', name: 'Old Annex', active: false },
];
const COUNTS = { unitDayCount: 7, failedUnitDayCount: 0 };

async function renderForm(params) {
  apiMock.onGet('/units').reply(200, { items: UNITS });
  apiMock
    .onPost('/bulk-edit/preview')
    .reply(200, { ...COUNTS, unitCount: 1, dayCount: 7, bookedUnitDayCount: 2 });
  apiMock.onPost('/bulk-edit').reply(200, { ...COUNTS, dayResults: [] });
  await renderScreen(BulkEditScreen, { params: { unitIds: ['unit-1'], ...params } });
  await screen.findByText(/7 unit-days|too long/);
}

async function applyChanges() {
  await pressControl('button', 'Apply');
  await screen.findByText('7 unit-days updated');
  return listRequestBodies('post', '/bulk-edit')[0].changes;
}

async function enterPriceDecrease(text) {
  await pressControl('switch', 'Change: Price');
  await pressControl('radio', 'Lower');
  await fireEvent.changeText(screen.getByLabelText('Lower by'), text);
}

test('an inactive unit is not offered', async () => {
  await renderForm();

  expect(screen.queryByText('Old Annex')).toBeNull();
});

test('the preview warns about booked days', async () => {
  await renderForm();

  expect(screen.getByText(/2 unit-days are booked/)).toBeOnTheScreen();
});

test('only the fields that are switched on are sent', async () => {
  await renderForm();
  await pressControl('switch', 'Change: Open or closed');

  expect(await applyChanges()).toEqual({ open: false });
});

test('a decrease is sent as a negative percentage', async () => {
  await renderForm();
  await enterPriceDecrease('12,5');

  expect(await applyChanges()).toEqual({ priceChangePct: '-12.5' });
});

test('a return to the base price is sent as null', async () => {
  await renderForm();
  await pressControl('switch', 'Change: Price');
  await pressControl('radio', 'Reset');

  expect(await applyChanges()).toEqual({ price: null });
});

test('a decrease of 100% is refused at its field', async () => {
  await renderForm();
  await enterPriceDecrease('100');

  await pressControl('button', 'Apply');

  expect(await screen.findByText('Enter a percentage up to 99')).toBeOnTheScreen();
});

test('a period of 367 days is refused', async () => {
  await renderForm({ from: '2027-07-01', to: '2028-07-01' });
  await pressControl('switch', 'Change: Minimum stay');

  expect(screen.getByText(/at most 366 days/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('the next edit starts without the applied changes', async () => {
  await renderForm();
  await enterPriceDecrease('10');
  await applyChanges();

  await pressControl('button', 'Edit more');

  expect(await screen.findByRole('switch', { name: 'Change: Price' })).not.toBeChecked();
});

test('the next edit keeps the days of the week', async () => {
  await renderForm();
  await pressControl('button', 'Days of the week: All days');
  await pressControl('radio', /^Weekends/);
  await enterPriceDecrease('10');
  await applyChanges();

  await pressControl('button', 'Edit more');

  expect(await screen.findByLabelText('Days of the week: Weekends')).toBeOnTheScreen();
});

test('a retry for fewer days says that the first edit was saved', async () => {
  apiMock.onPost('/bulk-edit').timeoutOnce();
  apiMock.onPost('/bulk-edit').replyOnce(...buildKeyReusedReply({ ...COUNTS, dayResults: [] }));
  await renderForm();
  await pressControl('switch', 'Change: Open or closed');
  await pressControl('button', 'Apply');
  await screen.findByText(/may or may not have gone through/);

  await pressControl('button', 'Days of the week: All days');
  await pressControl('radio', /^Weekends/);
  await pressControl('button', 'Apply');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
});
