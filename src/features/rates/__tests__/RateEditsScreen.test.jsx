import { screen } from '@testing-library/react-native';

import { buildRateEdit, mockRateResources, UNDO_RESULT } from './fixtures';
import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { RateEditsScreen } from '../screens/RateEditsScreen';

const UNDO_URL = '/bulk-edit/edit-1/undo';

function renderEdits(...edits) {
  mockRateResources({ edits });
  return renderScreen(RateEditsScreen);
}

async function confirmUndo() {
  await pressControl('button', /^Undo: /);
  await pressControl('button', 'Undo this edit');
}

test('an edit says who made it and when', async () => {
  await renderEdits(buildRateEdit());

  expect(await screen.findByText(/Maja Zupan · 10 Jun, 10:52/)).toBeOnTheScreen();
});

test.each([
  [{ price: '80.50' }, 'Set to €80.50'],
  [{ priceChangeAmount: '-5', minStay: null }, 'Lowered by €5 · No minimum stay'],
  [{ open: null }, 'Open'],
  [
    { copyLastYearPrices: true, priceChangePct: '5', roundTo: 1 },
    'Last year’s prices · Raised by 5% · rounded to €1',
  ],
])('the changes %j read as %p', async (changes, expected) => {
  await renderEdits(buildRateEdit({ changes }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an undone edit cannot be undone again', async () => {
  await renderEdits(buildRateEdit({ undoneAt: '2027-06-10T09:00:00Z' }));

  await screen.findByText('Undone');

  expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
});

test('a partly undone edit can be undone again', async () => {
  await renderEdits(buildRateEdit({ restoredUnitDayCount: 3 }));

  await screen.findByText(/Partly undone/);

  expect(screen.getByRole('button', { name: /^Undo/ })).toBeEnabled();
});

test('an undo names the unit-days that it has skipped', async () => {
  const skippedDays = ['2027-07-12', '2027-07-13'].map((date) => ({ date, unitIds: ['unit-2'] }));
  apiMock.onPost(UNDO_URL).reply(200, { ...UNDO_RESULT, skippedUnitDayCount: 2, skippedDays });
  await renderEdits(buildRateEdit());

  await confirmUndo();

  expect(
    await screen.findByText(/2 unit-days were changed again.*Room 2 12 – 13 Jul/),
  ).toBeOnTheScreen();
});

test('an undo whose response is lost is retried with the same key', async () => {
  apiMock.onPost(UNDO_URL).timeoutOnce();
  apiMock.onPost(UNDO_URL).replyOnce(200, UNDO_RESULT);
  await renderEdits(buildRateEdit());
  await confirmUndo();
  await screen.findByText(/may or may not have gone through/);

  await confirmUndo();

  await screen.findByText('4 unit-days restored');
  const keys = apiMock.history.post
    .filter(({ url }) => url === UNDO_URL)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('the empty state says that there is no edit', async () => {
  await renderEdits();

  expect(await screen.findByText('No edits yet')).toBeOnTheScreen();
});
