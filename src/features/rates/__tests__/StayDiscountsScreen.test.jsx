import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { StayDiscountsScreen } from '../screens/StayDiscountsScreen';

const WEEKLY_TIER = { minNights: 7, pct: '10.00' };

function renderForm(items) {
  apiMock.onGet('/stay-discounts').reply(200, { items });
  return openScreen(StayDiscountsScreen);
}

/** Saves successfully, and returns the request's body. */
async function saveForm() {
  apiMock.onPut('/stay-discounts').reply(200, { items: [] });
  await pressControl('button', 'Save');
  await screen.findByText('Discounts saved');
  return listRequestBodies('put', '/stay-discounts').at(-1);
}

test('an added tier starts at a length that is not in use', async () => {
  await renderForm([WEEKLY_TIER]);

  await pressControl('button', 'Add discount');

  expect((await saveForm()).items).toEqual([
    { minNights: 7, pct: '10' },
    { minNights: 14, pct: '15' },
  ]);
});

test('the last tier can be removed', async () => {
  await renderForm([WEEKLY_TIER]);

  await pressControl('button', 'Remove discount 1');

  expect((await saveForm()).items).toEqual([]);
});

test('no sixth tier is offered', async () => {
  await renderForm([2, 3, 4, 5, 6].map((minNights) => ({ minNights, pct: '5.00' })));

  await screen.findByLabelText('Remove discount 5');

  expect(screen.queryByRole('button', { name: 'Add discount' })).toBeNull();
});

test('a discount of 100% is refused at its field', async () => {
  await renderForm([WEEKLY_TIER]);
  await fireEvent.changeText(await screen.findByLabelText('Discount'), '100');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter a percentage above 0 and below 100')).toBeOnTheScreen();
});

test("a colleague's tiers are replaced only by a second save", async () => {
  const latestItems = [{ minNights: 3, pct: '5.00' }];
  apiMock.onPut('/stay-discounts').replyOnce(409, { code: 'version_conflict', latestItems });
  await renderForm([WEEKLY_TIER]);

  await pressControl('button', 'Save');
  await screen.findByText(/changed in the meantime/);

  expect((await saveForm()).previousItems).toEqual(latestItems);
});
