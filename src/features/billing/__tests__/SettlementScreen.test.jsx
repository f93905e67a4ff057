import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { SettlementScreen } from '../screens/SettlementScreen';

test('a retry after a lost response repeats the amount that was shown first', async () => {
  apiMock.onGet('/settlements').reply(200, { items: [] });
  apiMock.onGet('/settlements/preview').replyOnce(200, { stayCount: 2, amount: '680.00' });
  apiMock.onGet('/settlements/preview').reply(200, { stayCount: 0, amount: '0.00' });
  apiMock.onPost('/settlements').timeoutOnce();
  apiMock.onPost('/settlements').reply(201, { stayCount: 2 });
  await openScreen(SettlementScreen);
  await pressControl('button', 'Mark as paid');
  await screen.findByText(/may or may not have gone through/);

  await pressControl('button', 'Mark as paid');

  await screen.findByText('2 stays marked as paid');
  expect(listRequestBodies('post', '/settlements')).toMatchObject([
    { expectedAmount: '680.00' },
    { expectedAmount: '680.00' },
  ]);
});
