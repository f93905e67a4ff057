import { clickAndDropResponse, getButton, getInput, openApp } from '../support/app';
import {
  DEMO_PAGE_URL,
  openBookingPageSettings,
  openMailedLink,
  orderStay,
  publishBookingPage,
  searchStay,
  sendDetails,
} from '../support/bookingPage';
import { expect, test } from '../support/fixtures';
import { findInMail } from '../support/mail';

test('a guest books with an extra without JavaScript, and is asked for the deposit', async ({
  openOtherDevice,
  hotel,
}) => {
  await hotel.sendRequest('POST', '/extras', {
    propertyId: hotel.property.id,
    name: 'Breakfast',
    price: '10',
    pricingUnit: 'per_guest_night',
  });
  const guestPage = await openOtherDevice({ javaScriptEnabled: false });
  await guestPage.goto(await publishBookingPage(hotel));

  await searchStay(guestPage);
  await guestPage.locator('label', { hasText: 'Unit B' }).click();
  await getButton(guestPage, 'Continue').click();
  await guestPage.getByRole('checkbox', { name: /Breakfast/ }).check();
  await getButton(guestPage, 'Continue').click();
  await openMailedLink(guestPage, await sendDetails(guestPage));
  await getButton(guestPage, 'Book with obligation to pay').click();

  await expect(guestPage.getByRole('main')).toContainText(/€153\.00.*of €510\.00/s);
  await expect(guestPage.getByRole('img', { name: /QR/ })).toBeVisible();
});

test('the total bar follows the chosen unit', async ({ page, hotel }) => {
  await page.goto(await publishBookingPage(hotel));
  await searchStay(page);

  await page.locator('label', { hasText: 'Unit B' }).click();

  await expect(page.locator('.total-bar:visible')).toContainText('€450.00');
});

test('an order sets no cookie and requests no other host', async ({ page, hotel }) => {
  const url = await publishBookingPage(hotel);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await orderStay(page, url);

  expect(await page.context().cookies()).toEqual([]);
  expect([...origins]).toEqual([new URL(url).origin]);
});

test('a request is accepted from the Dashboard, and its guest is told', async ({ page, hotel }) => {
  const email = await orderStay(page, await publishBookingPage(hotel));
  await openApp(page, hotel.session);

  await getButton(page, /booking request/i).click();
  await getButton(page, 'Accept').click();

  await findInMail(email, /Your reservation \S+ is confirmed/);
});

test('a declined request whose response is lost shows as declined, and its guest is told', async ({
  page,
  hotel,
}) => {
  const email = await orderStay(page, await publishBookingPage(hotel));
  const [{ id }] = await hotel.listReservations();
  await openApp(page, hotel.session, `/reservations/${id}`);

  await clickAndDropResponse(getButton(page, 'Decline'), `/reservations/${id}/decline`);

  await expect(getButton(page, 'Decline')).toBeHidden();
  await findInMail(email, /We can’t accept your request/);
});

test('a photo that the owner adds shows on the page', async ({ page, hotel }) => {
  const url = await publishBookingPage(hotel);
  await openBookingPageSettings(page, hotel.session);
  await getButton(page, /^Photos and text/).click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await getButton(page, 'Cover photo').waitFor();

  await page.goto(url);
  await expect(page.getByRole('img', { name: /photo 1/ })).not.toHaveJSProperty('naturalWidth', 0);
});

test('the shared link opens the published page with its headline', async ({ page, hotel }) => {
  await openBookingPageSettings(page, hotel.session);
  await getButton(page, /^Photos and text/).click();
  await getInput(page, 'Headline').fill('By the lake');
  await getButton(page, 'Save').click();

  await page.getByRole('switch', { name: 'Booking page' }).click();
  await getButton(page, 'Share').click();
  await getButton(page, 'Share link').click();

  await page.goto(await page.evaluate(() => localStorage.getItem('dev.sharedText')));
  await expect(page.getByRole('heading', { name: 'By the lake' })).toBeVisible();
});

test('the demo guesthouse’s page opens with its pictures', async ({ page }) => {
  await page.goto(DEMO_PAGE_URL);

  await expect(page.getByRole('heading', { name: 'Your stay by Lake Bled' })).toBeVisible();
  await expect(page.getByAltText('Vila Jezero, photo 1')).toHaveJSProperty('naturalWidth', 1200);
});
