import { screen } from '@testing-library/react-native';

import { mockRateResources, UNDO_RESULT } from './fixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { GapsScreen } from '../screens/GapsScreen';

const GAP = {
  unitId: 'unit-1',
  unitName: 'Room 1',
  arrival: '2027-07-03',
  departure: '2027-07-05',
  minStay: 3,
  totalPrice: '170.00',
};

async function lowerMinimumStay() {
  mockRateResources();
  apiMock.onGet('/gaps').reply(200, { items: [GAP] });
  apiMock.onPost('/bulk-edit').reply(200, { id: 'edit-1' });
  await renderScreen(GapsScreen);
  await pressControl('button', /^Allow 2 nights/);
  await screen.findByText('These nights are on sale');
}

test('one tap lowers the minimum stay on the first night of a gap', async () => {
  await lowerMinimumStay();

  expect(listRequestBodies('post', '/bulk-edit')).toMatchObject([
    { unitIds: ['unit-1'], from: '2027-07-03', to: '2027-07-03', changes: { minStay: 2 } },
  ]);
});

test('a lowered minimum stay is undone from its toast', async () => {
  apiMock.onPost('/bulk-edit/edit-1/undo').reply(200, { ...UNDO_RESULT, restoredUnitDayCount: 1 });
  await lowerMinimumStay();

  await pressControl('button', 'Undo');

  expect(await screen.findByText('1 unit-day restored')).toBeOnTheScreen();
});

test('the empty state says that there is no gap', async () => {
  mockRateResources();

  await renderScreen(GapsScreen);

  expect(await screen.findByText('No unsellable gaps')).toBeOnTheScreen();
});
