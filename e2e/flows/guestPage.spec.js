import { generateEmail } from '../support/api';
import { dropNextResponse, getButton, getInput, getVisibleText, openApp } from '../support/app';
import { createGroup, openGroup } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import {
  bookFamily,
  createGuestLink,
  FAMILY,
  fillPersonForm,
  submitGuests,
} from '../support/guestPage';
import { findInMail } from '../support/mail';
import { verifyReplyAddress } from '../support/messages';
import { setUpRegistration } from '../support/registration';
import { openDetail, openSheet } from '../support/reservationDetail';

async function openReview(page, hotel, people) {
  const reservation = await bookFamily(hotel, 0);
  const url = await createGuestLink(hotel, reservation);
  await submitGuests(url, people);
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Check in').click();
  await expect(getVisibleText(page, 'Compare with the documents').first()).toBeVisible();
  return { reservation, url };
}

function fetchGuestNames(hotel, { id }) {
  return hotel
    .sendRequest('GET', `/reservations/${id}`)
    .then(({ guests }) => guests.map((guest) => guest.firstName));
}

test('a mailed check-in link opens the guest’s page', async ({ page, hotel }) => {
  await verifyReplyAddress(hotel);
  const reservation = await bookFamily(hotel, 0, { email: generateEmail() });
  await openDetail(page, hotel, reservation);

  const messageSheet = await openSheet(page, 'Message', 'Message Katrin Krüger');
  await messageSheet.getByRole('radio', { name: 'Check-in link' }).click();
  await getButton(await openSheet(page, 'E-mail', 'Send by e-mail'), /^Send/).click();

  await page.goto(await findInMail(reservation.email, /http:\S+\/stay\/[\w-]+/));
  await expect(page.getByRole('heading', { name: 'See you today, Katrin' })).toBeVisible();
});

test('a family checks in online without JavaScript', async ({ openOtherDevice, hotel }) => {
  const guestPage = await openOtherDevice({ javaScriptEnabled: false });
  await guestPage.goto(await createGuestLink(hotel, await bookFamily(hotel, 0)));

  await guestPage.getByRole('link', { name: 'Start check-in' }).click();
  for (const person of FAMILY) await fillPersonForm(guestPage, person);
  await guestPage.getByLabel('Expected arrival time').selectOption('18:30');
  await getButton(guestPage, 'Save').click();

  await expect(guestPage.getByRole('main')).toContainText(/around 18:30.*4 of 4 guests/s);
});

test('a family that has checked in online is registered in three taps', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await submitGuests(await createGuestLink(hotel, await bookFamily(hotel, 0)), FAMILY);
  await openApp(page, hotel.session);

  await getButton(page, /^Check in Katrin Krüger/).click();
  await getButton(page, 'Accept and check in').click();
  await getButton(page, 'Send to eTurizem').click();

  await expect(getButton(page, /added online.*Registered/)).toHaveCount(4);
});

test('the form shows its errors beside the fields, and keeps what was typed', async ({
  page,
  hotel,
}) => {
  await page.goto(await createGuestLink(hotel, await bookFamily(hotel, 3)));
  await page.getByRole('link', { name: 'Start check-in' }).click();

  await fillPersonForm(page, { ...FAMILY[0], birth_year: '88', document_number: '' });

  await expect(page.getByRole('alert')).toHaveText('Please correct the 2 marked fields.');
  await expect(page.getByLabel('Day')).toBeFocused();
  await expect(page.getByLabel('Day')).toHaveAccessibleDescription(/four digits/);
  await expect(page.getByLabel('Document number')).toHaveAccessibleDescription(/required/);
  await expect(page.getByLabel('Year')).toHaveValue('88');
});

test('a hostile name stays text, and the page asks no other host for anything', async ({
  page,
  hotel,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  const url = await createGuestLink(hotel, await bookFamily(hotel, 3));
  await submitGuests(url, [{ ...FAMILY[0], first_name: name }]);
  const origins = new Set();
  const consoleErrors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => consoleErrors.push(message.text()));

  await page.goto(url, { waitUntil: 'networkidle' });

  await expect(page.getByText(`${name} Krüger`, { exact: true })).toBeVisible();
  expect([...origins]).toEqual([new URL(url).origin]);
  expect(consoleErrors).toEqual([]);
});

test('a revoked link stops working', async ({ page, hotel }) => {
  const reservation = await bookFamily(hotel, 3);
  const url = await createGuestLink(hotel, reservation);
  await openDetail(page, hotel, reservation);
  await getButton(page, /^More/).last().click();
  await getButton(page, /^Guest’s page/).click();

  await getButton(page, /Revoke link/).click();
  await getButton(page.getByRole('dialog'), 'Revoke link').click();
  await expect(getButton(page, 'Create link')).toBeVisible();

  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText('This page is not available');
});

test('the desk corrects a typo before accepting', async ({ page, hotel }) => {
  const { reservation } = await openReview(page, hotel, [{ ...FAMILY[0], first_name: 'Katirn' }]);

  await getButton(page, 'Correct Katirn Krüger').click();
  await getInput(page, 'First name').fill('Katrin');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: /Katrin Krüger/ })).toBeChecked();
  await getButton(page, 'Accept without checking in').click();

  await expect.poll(() => fetchGuestNames(hotel, reservation)).toEqual(['Katrin']);
});

test('a group’s check-in leads to each unit’s review, and back', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  const member = group.reservations[1];
  await submitGuests(await createGuestLink(hotel, member), [
    { ...FAMILY[0], first_name: 'Katirn' },
  ]);
  await openGroup(page, hotel.session, group);

  await getButton(await openSheet(page, 'Check in', 'Check in'), /checked in online/).click();
  await getButton(page, 'Correct Katirn Krüger').click();
  await getInput(page, 'First name').fill('Katrin');
  await getButton(page, 'Save').click();
  await getButton(page, 'Accept and check in').click();

  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
  await expect(getButton(page, /Unit B.*Checked in/)).toBeVisible();
});

test('an acceptance whose response is lost lists each guest once', async ({ page, hotel }) => {
  const { reservation } = await openReview(page, hotel, FAMILY.slice(0, 2));

  await dropNextResponse(page, `/reservations/${reservation.id}/guest-submissions/accept`);
  await getButton(page, 'Accept and check in').click();
  await getButton(page, 'Open reservation').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  expect(await fetchGuestNames(hotel, reservation)).toEqual(['Katrin', 'Jonas']);
});
