import { test as baseTest, expect } from '@playwright/test';

import { createHotel } from './api';

export { expect };

export const test = baseTest.extend({
  // Chromium's headless shell fires no `navigator.connection` event on `setOffline`. Without that
  // property, NetInfo listens to the window's `offline` event, which every build fires.
  context: async ({ context }, runTest) => {
    await context.addInitScript(() => delete Navigator.prototype.connection);
    await runTest(context);
  },
  // An uncaught exception in the app fails the test.
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
  hotel: async ({}, runTest) => runTest(await createHotel()),
});
