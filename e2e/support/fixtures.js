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
  // An uncaught exception on a watched page fails the test.
  watchPageErrors: async ({}, runTest) => {
    const errors = [];
    await runTest((page) => page.on('pageerror', (error) => errors.push(error.stack ?? error)));
    expect(errors).toEqual([]);
  },
  page: async ({ page, watchPageErrors }, runTest) => runTest(watchPageErrors(page)),
  // Returns a page that shares no storage with the others. It closes even if the test fails.
  openOtherDevice: async ({ browser, watchPageErrors }, runTest) => {
    const pages = [];
    await runTest(async (contextOptions) => {
      const page = await browser.newPage(contextOptions);
      pages.push(page);
      return watchPageErrors(page);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
  hotel: async ({}, runTest) => runTest(await createHotel()),
});
