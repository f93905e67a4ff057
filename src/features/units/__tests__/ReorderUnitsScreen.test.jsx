import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { i18n } from '../../../i18n';
import { ReorderUnitsScreen } from '../screens/ReorderUnitsScreen';

const ORDER_URL = '/units/reorder';
const CONFLICT = { code: 'version_conflict', latestUnitIds: ['B', 'C', 'A'] };

async function openForm() {
  apiMock.onGet('/units').reply(200, { items: ['C', 'B', 'A'].map((id) => ({ id, name: id })) });
  apiMock.onPost(ORDER_URL).reply(204);
  await openScreen(ReorderUnitsScreen);
}

async function saveOrderByName() {
  await openForm();
  await pressButton('Sort by name');
  await pressButton('Save order');
}

/** Returns the request's body. */
async function saveForm() {
  await pressControl('button', 'Save order');
  await screen.findByText('Order saved');
  return listRequestBodies('post', ORDER_URL).at(-1);
}

test('the request names the order that the form opened with', async () => {
  await saveOrderByName();

  await screen.findByText('Order saved');
  expect(listRequestBodies('post', ORDER_URL)[0].previousUnitIds).toEqual(['C', 'B', 'A']);
});

test('saving again after a conflict replaces the latest order', async () => {
  apiMock.onPost(ORDER_URL).replyOnce(409, CONFLICT);
  await saveOrderByName();
  await screen.findByText('Changed by someone else');

  expect(await saveForm()).toMatchObject({
    unitIds: ['A', 'B', 'C'],
    previousUnitIds: ['B', 'C', 'A'],
  });
});

test('the latest order can be loaded after a conflict', async () => {
  apiMock.onPost(ORDER_URL).replyOnce(409, CONFLICT);
  await saveOrderByName();

  await pressButton('Use their order');

  expect(screen.getByLabelText('B, position 1')).toBeOnTheScreen();
});

test('a retry after a lost response cannot conflict with the first attempt', async () => {
  apiMock.onPost(ORDER_URL).networkErrorOnce();
  await saveOrderByName();
  await screen.findByText(i18n.t('errors.outcome_unknown'));

  expect((await saveForm()).previousUnitIds).toBeNull();
});

test('a unit can be moved without dragging', async () => {
  await openForm();

  await pressButton('A, position 3');
  await pressControl('radio', '1. C');

  expect((await saveForm()).unitIds).toEqual(['A', 'C', 'B']);
});
