import { clickAndDropResponse, getButton, getInput, getVisibleText, openApp } from '../support/app';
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

for (const javaScriptEnabled of [true, false]) {
  test(`a guest books and the owner accepts, with JavaScript ${javaScriptEnabled ? 'on' : 'off'}`, async ({
    browser,
    page,
    hotel,
  }) => {
    const url = await publishBookingPage(hotel);
    await hotel.sendRequest('POST', '/extras', {
      propertyId: hotel.property.id,
      name: 'Breakfast',
      price: '10',
      pricingUnit: 'per_guest_night',
    });
    const guestContext = await browser.newContext({ javaScriptEnabled });
    const guestPage = await guestContext.newPage();
    const origins = new Set();
    guestPage.on('request', (request) => origins.add(new URL(request.url()).origin));

    await guestPage.goto(url);
    await searchStay(guestPage);
    await guestPage.locator('label', { hasText: 'Unit B' }).click();
    await expect(guestPage.locator('.total-bar:visible')).toContainText('€450.00');
    await getButton(guestPage, 'Continue').click();
    await guestPage.getByRole('checkbox', { name: /Breakfast/ }).check();
    await getButton(guestPage, 'Continue').click();
    const email = await sendDetails(guestPage);
    await expect(guestPage.getByText('Nothing is reserved')).toBeVisible();
    await openMailedLink(guestPage, email);
    await expect(guestPage.locator('form')).toContainText('€510.00');
    await getButton(guestPage, 'Book with obligation to pay').click();
    await expect(guestPage.getByRole('img', { name: /QR/ })).toBeVisible();
    await expect(guestPage.getByText('€153.00').first()).toBeVisible();
    await findInMail(email, /We have your booking request/);

    await openApp(page, hotel.session);
    await getButton(page, /booking request/i).click();
    await getButton(page, 'Accept').click();

    await findInMail(email, /Your booking \S+ is confirmed/);
    await guestPage.reload();
    await expect(guestPage.getByText('Confirmed', { exact: true })).toBeVisible();
    expect(await guestContext.cookies()).toEqual([]);
    expect([...origins]).toEqual([new URL(url).origin]);
  });
}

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

test('the owner describes the place, adds a photo and publishes the page', async ({
  page,
  hotel,
}) => {
  await openBookingPageSettings(page, hotel.session);
  await getButton(page, /^Photos and text/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, 'Cover photo')).toBeVisible();
  await getInput(page, 'Headline').fill('By the lake');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Booking page' }).click();
  await expect(getVisibleText(page, 'can’t book until')).toBeVisible();
  await getButton(page, 'Share').click();
  await getButton(page, 'Share link').click();

  await page.goto(await page.evaluate(() => localStorage.getItem('dev.sharedText')));

  await expect(page.getByRole('heading', { name: 'By the lake' })).toBeVisible();
  await expect(page.getByRole('img', { name: /photo 1/ })).not.toHaveJSProperty('naturalWidth', 0);
});

test('the demo guesthouse’s page opens with its pictures', async ({ page }) => {
  await page.goto(DEMO_PAGE_URL);

  await expect(page.getByRole('heading', { name: 'Your stay by Lake Bled' })).toBeVisible();
  await expect(page.getByAltText('Vila Jezero, photo 1')).toHaveJSProperty('naturalWidth', 1200);
});
