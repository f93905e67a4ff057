import { API_URL } from './addresses';
import { generateEmail } from './api';
import { getButton, openApp } from './app';
import { getRelativeDate } from './dates';
import { findInMail } from './mail';
import { verifyReplyAddress } from './messages';

export const DEMO_PAGE_URL = `${API_URL}/book/vila-jezero`;

function updateBookingPage(hotel, fields) {
  return hotel.sendRequest('PUT', '/booking-page', { propertyId: hotel.property.id, ...fields });
}

/** Turns on a page that takes orders with a deposit, and returns its URL. */
export async function publishBookingPage(hotel, fields) {
  await verifyReplyAddress(hotel);
  await hotel.sendRequest('PUT', '/billing-profile', {
    propertyId: hotel.property.id,
    companyName: 'Vila Jezero d.o.o.',
    street: 'Jezerska pot 12',
    town: '4260 Bled',
    iban: 'SI56263300012039086',
  });
  return (await updateBookingPage(hotel, { isEnabled: true, depositPct: '30', ...fields })).url;
}

/** Searches for two adults from the page's start, in `dayOffset` days. */
export async function searchStay(page, { dayOffset = 30, nightCount = 3, childAge } = {}) {
  await page.getByLabel('Arrival').fill(getRelativeDate(dayOffset));
  await page.getByLabel('Departure').fill(getRelativeDate(dayOffset + nightCount));
  if (childAge) {
    await page.getByLabel('Children').selectOption('1');
    await page.getByLabel('Age of child 1').selectOption(childAge);
  }
  await getButton(page, 'See prices').click();
}

/** Returns the visitor's e-mail address. */
export async function sendDetails(page) {
  const email = generateEmail();
  await page.getByLabel('Full name').fill('Katrin Krüger');
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send me the link').click();
  return email;
}

export async function openMailedLink(page, email) {
  await page.goto(await findInMail(email, /http\S+\/orders\/\S+/));
}

/** Orders the first offer at `url`, and returns the visitor's e-mail address. */
export async function orderStay(page, url) {
  await page.goto(url);
  await searchStay(page);
  await getButton(page, 'Continue').click();
  const email = await sendDetails(page);
  await openMailedLink(page, email);
  await getButton(page, 'Book with obligation to pay').click();
  await page.waitForURL(/\/stay\//);
  return email;
}

export async function openBookingPageSettings(page, session) {
  await openApp(page, session, '/guest-settings');
  await getButton(page, /^(Booking page|Stran za rezervacije)/).click();
}
