import { fireEvent, screen } from '@testing-library/react-native';

import { buildRateEdit, buildUnitPrices, mockRateResources, UNDO_RESULT } from './fixtures';
import { apiMock, buildKeyReusedReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { BulkEditScreen } from '../screens/BulkEditScreen';

const COUNTS = { unitDayCount: 7, failedUnitDayCount: 0 };
const RESULT = { ...COUNTS, id: 'edit-2', dayResults: [] };
const WEEK = { from: '2027-07-01', to: '2027-07-07' };
const PRICES = ['unit-1', 'unit-2'].map((id) => buildUnitPrices(id, '85.00', '123.00', '123.25'));

function replyWithPreview({ data }) {
  const prices = JSON.parse(data).changes.priceChangePct ? PRICES : [];
  return [200, { ...COUNTS, unitCount: 1, dayCount: 7, bookedUnitDayCount: 2, prices }];
}

async function renderForm(params = WEEK, resources = {}) {
  mockRateResources(resources);
  apiMock.onPost('/bulk-edit/preview').reply(replyWithPreview);
  apiMock.onPost('/bulk-edit').reply(200, RESULT);
  await renderScreen(BulkEditScreen, { params });
  await screen.findByText(/7 unit-days|too long|Add the dates/);
}

/** Presses Apply, and returns the request's body. */
async function applyEdit() {
  await pressControl('button', 'Apply');
  await screen.findByText('7 unit-days updated');
  return listRequestBodies('post', '/bulk-edit')[0];
}

async function choosePriceMode(name) {
  await pressControl('button', /^How the price changes/);
  await pressControl('radio', name);
}

async function enterPriceDecrease(text) {
  await choosePriceMode('Lower by a percentage');
  await fireEvent.changeText(screen.getByLabelText('Lower by'), text);
}

function enterPrice() {
  return fireEvent.changeText(screen.getByLabelText('Price per night'), '80');
}

describe('the units', () => {
  test('start as all active ones', async () => {
    await renderForm();
    await enterPrice();

    expect((await applyEdit()).unitIds).toEqual(['unit-1', 'unit-2', 'unit-3']);
  });

  test('name a preselected one', async () => {
    await renderForm({ ...WEEK, unitIds: ['unit-3'] });

    expect(screen.getByRole('button', { name: 'Units: Attic' })).toBeOnTheScreen();
  });

  test('can be a whole group', async () => {
    await renderForm();
    await enterPrice();

    await pressControl('button', /^Units:/);
    await pressControl('checkbox', 'Doubles');
    await pressControl('button', 'Done');

    expect((await applyEdit()).unitIds).toEqual(['unit-1', 'unit-2']);
  });
});

describe('the dates', () => {
  test('are required', async () => {
    await renderForm({});
    await enterPrice();

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('can be several ranges from the route', async () => {
    const ranges = [WEEK, { from: '2027-08-23', to: '2027-08-26' }];
    await renderForm({ ranges });
    await enterPrice();

    expect((await applyEdit()).ranges).toEqual(ranges);
  });

  test('take two taps for each range, and one for a last single day', async () => {
    await renderForm({});
    await enterPrice();

    await pressControl('button', 'Add dates');
    for (const day of [/ 15 June 2027/, / 12 June 2027/, / 20 June 2027/]) {
      await pressControl('checkbox', day);
    }
    await pressControl('button', 'Done');

    expect((await applyEdit()).ranges).toEqual([
      { from: '2027-06-12', to: '2027-06-15' },
      { from: '2027-06-20', to: '2027-06-20' },
    ]);
  });

  test('lose a range whose chip is pressed', async () => {
    await renderForm({ ranges: [WEEK, { from: '2027-08-23', to: '2027-08-26' }] });
    await enterPrice();

    await pressControl('button', 'Remove 23 – 26 Aug');

    expect((await applyEdit()).ranges).toEqual([WEEK]);
  });

  test('are refused above 366 days in all', async () => {
    await renderForm({ ranges: [WEEK, { from: '2028-01-01', to: '2028-12-25' }] });
    await enterPrice();

    expect(screen.getByText(/at most 366 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('can be a saved season', async () => {
    await renderForm({}, { seasons: [{ id: 'season-1', name: 'Festival', ranges: [WEEK] }] });
    await enterPrice();

    await pressControl('button', 'Festival');

    expect((await applyEdit()).ranges).toEqual([WEEK]);
  });

  test('can be saved as a season', async () => {
    apiMock.onPost('/seasons').reply(201, {});
    await renderForm();

    await pressControl('button', 'Seasons');
    await fireEvent.changeText(
      await screen.findByLabelText('Name for the chosen dates'),
      'Festival',
    );
    await pressControl('button', 'Save season');

    await screen.findByText('Season saved');
    expect(listRequestBodies('post', '/seasons')).toMatchObject([
      { name: 'Festival', ranges: [WEEK] },
    ]);
  });
});

test('the preview warns about booked days', async () => {
  await renderForm();

  expect(screen.getByText(/2 unit-days are booked/)).toBeOnTheScreen();
});

test('the preview shows the old and the new price of a group', async () => {
  await renderForm();

  await enterPriceDecrease('10');

  expect(await screen.findByLabelText('Doubles: from €85 to €123')).toHaveTextContent(
    /€123\.25 rounded/,
  );
});

test('only the fields that are switched on are sent', async () => {
  await renderForm();
  await pressControl('button', /Restrictions/);
  await pressControl('switch', 'Change: Open or closed');

  expect((await applyEdit()).changes).toEqual({ open: false });
});

test('a decrease is sent as a negative percentage, with its rounding', async () => {
  await renderForm();
  await enterPriceDecrease('12,5');
  await pressControl('radio', '€5');

  expect((await applyEdit()).changes).toEqual({ priceChangePct: '-12.5', roundTo: 5 });
});

test('a return to the base price is sent as null', async () => {
  await renderForm();
  await choosePriceMode(/base price/);

  expect((await applyEdit()).changes).toEqual({ price: null });
});

test('a decrease of 100% is refused at its field', async () => {
  await renderForm();
  await enterPriceDecrease('100');

  await pressControl('button', 'Apply');

  expect(await screen.findByText('Enter a percentage up to 99')).toBeOnTheScreen();
});

test('Copy last year fills the 52 weeks after the last price', async () => {
  await renderForm({}, { lastPricedDate: '2027-12-31' });

  await pressControl('button', /Copy last year/);

  expect(await applyEdit()).toMatchObject({
    ranges: [{ from: '2028-01-01', to: '2028-12-29' }],
    changes: { copyLastYearPrices: true, copyLastYearRestrictions: true },
  });
});

test('the next edit keeps the kind of change, without its value', async () => {
  await renderForm();
  await enterPriceDecrease('10');
  await applyEdit();

  await pressControl('button', 'Edit more');

  expect(await screen.findByLabelText('Lower by')).toHaveDisplayValue('');
});

test('the next edit keeps the days of the week', async () => {
  await renderForm();
  await pressControl('button', 'Days of the week: All days');
  await pressControl('radio', /^Weekends/);
  await enterPrice();
  await applyEdit();

  await pressControl('button', 'Edit more');

  expect(await screen.findByLabelText('Days of the week: Weekends')).toBeOnTheScreen();
});

test('an edit that is undone from its result returns to the form as it was', async () => {
  apiMock.onPost('/bulk-edit/edit-2/undo').reply(200, UNDO_RESULT);
  await renderForm();
  await enterPrice();
  await applyEdit();

  await pressControl('button', 'Undo this edit');

  expect(await screen.findByLabelText('Price per night')).toHaveDisplayValue('80');
});

test('the last edit that is not undone is offered for undo', async () => {
  const undoneEdit = buildRateEdit({
    id: 'edit-2',
    undoneAt: '2027-06-10T09:00:00Z',
    changes: { open: false },
  });
  await renderForm(WEEK, { edits: [undoneEdit, buildRateEdit()] });

  expect(await screen.findByText('Minimum 3 nights · Room 2 · 12 – 15 Jul')).toBeOnTheScreen();
});

test('a retry for fewer days says that the first edit was saved', async () => {
  apiMock.onPost('/bulk-edit').timeoutOnce();
  apiMock.onPost('/bulk-edit').replyOnce(...buildKeyReusedReply(RESULT));
  await renderForm();
  await enterPrice();
  await pressControl('button', 'Apply');
  await screen.findByText(/may or may not have gone through/);

  await pressControl('button', 'Days of the week: All days');
  await pressControl('radio', /^Weekends/);
  await pressControl('button', 'Apply');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
});
