import { getButton } from '../support/app';
import {
  DEMO_PAGE_URL,
  openMailedLink,
  publishBookingPage,
  searchStay,
  sendDetails,
} from '../support/bookingPage';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureGuestPage } from '../support/screenshots';

// The demo guesthouse has no reservation this far ahead.
const FREE_DAY_OFFSET = 250;

test.use({ viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 360), height: 740 } });

/** A screenshot of the full page does not load the photos that are out of view. */
async function capturePage(page, name) {
  await page.locator('img').evaluateAll((images) =>
    Promise.all(
      images.map((image) => {
        image.loading = 'eager';
        return image.decode();
      }),
    ),
  );
  await captureGuestPage(page, `booking-site-${name}`);
}

test('The demo guesthouse, from its start to the order button', async ({ page }) => {
  await page.goto(DEMO_PAGE_URL);
  await capturePage(page, 'home');

  await searchStay(page, { dayOffset: FREE_DAY_OFFSET, childAge: '9' });
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await capturePage(page, 'results');

  await page.getByRole('link', { name: 'Lake Suite' }).click();
  await expect(page.getByRole('heading', { name: 'Your space' })).toBeVisible();
  await capturePage(page, 'unit');

  await page.getByRole('link', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: /Breakfast/ }).check();
  await capturePage(page, 'extras');

  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Full name')).toBeVisible();
  await capturePage(page, 'details');

  const email = await sendDetails(page);
  await expect(page.getByText('We have sent you a link')).toBeVisible();
  await capturePage(page, 'sent');

  await openMailedLink(page, email);
  await capturePage(page, 'order');
});

test('Gallery, terms, and the other languages', async ({ page }) => {
  const dates = `arrival=${getRelativeDate(FREE_DAY_OFFSET)}&departure=${getRelativeDate(FREE_DAY_OFFSET + 3)}`;
  for (const [name, subpath] of [
    ['gallery', '/photos'],
    ['terms', '/terms'],
    ['results-sl', `?${dates}&adults=4&lang=sl`],
    ['several-units-de', `?${dates}&adults=9&lang=de`],
    ['errors-it', `?arrival=2020-01-01&departure=2020-01-03&children=2&lang=it`],
  ]) {
    await page.goto(DEMO_PAGE_URL + subpath);
    await capturePage(page, name);
  }
});

test('A page without photos, a changed price, a refusal and the nearest dates', async ({
  page,
  hotel,
}) => {
  await page.goto(await publishBookingPage(hotel));
  await capturePage(page, 'home-plain');
  await searchStay(page);
  await getButton(page, 'Continue').click();
  await openMailedLink(page, await sendDetails(page));

  await hotel.sendRequest('PUT', `/units/${hotel.units[0].id}`, { basePrice: '120' });
  await getButton(page, 'Book with obligation to pay').click();
  await expect(page.getByRole('alert')).toContainText('€360.00');
  await capturePage(page, 'price-changed');

  const dates = { arrival: getRelativeDate(30), departure: getRelativeDate(33) };
  for (const unit of hotel.units) await hotel.createReservation({ unitId: unit.id, ...dates });
  await getButton(page, 'Book with obligation to pay').click();
  await expect(page.getByText('no longer available')).toBeVisible();
  await capturePage(page, 'refusal');

  await page.getByRole('link', { name: 'See other choices' }).click();
  await expect(page.getByText('The nearest free dates')).toBeVisible();
  await capturePage(page, 'nothing-fits');
});
