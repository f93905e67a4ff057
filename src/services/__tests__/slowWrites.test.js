import { apiMock } from '../../../jest/apiMock';
import { deleteAccount } from '../account';
import { syncFeed } from '../feeds';
import { createSettlement, voidSettlement } from '../payments';
import { deleteProperty } from '../properties';
import { registerGuest, sendMonthlyReport } from '../registration';

test.each([
  createSettlement,
  deleteAccount,
  deleteProperty,
  registerGuest,
  sendMonthlyReport,
  syncFeed,
  voidSettlement,
])('%p waits 90 seconds, because the server finishes it without its client', async (sendWrite) => {
  apiMock.onAny().timeout();

  await expect(sendWrite('id')).rejects.toMatchObject({ code: 'unreachable' });

  expect(apiMock.history[0].timeout).toBe(90_000);
});
