import { test as baseTest, expect } from '@playwright/test';

import { createHotel } from './api';

export { expect };

export const test = baseTest.extend({
  // An uncaught exception in the app fails the test.
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
  hotel: async ({}, runTest) => runTest(await createHotel()),
});
