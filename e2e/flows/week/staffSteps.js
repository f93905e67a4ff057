// The staff member's steps of the week. Each ends on the Dashboard.
import { getButton, getInput, getVisibleText, selectOption } from '../../support/app';
import { getSection } from '../../support/dashboard';
import { getRelativeDate, pickDateRange } from '../../support/dates';
import { expect } from '../../support/fixtures';
import { fillNewReservation } from '../../support/forms';
import { fillGuestForm } from '../../support/guests';
import { openSheet } from '../../support/reservationDetail';
import { signUpFromInvite } from '../../support/team';

function openArrival(page, guestName) {
  return getButton(getSection(page, 'Arrivals'), new RegExp(guestName)).first().click();
}

async function saveReservation(page, guestName) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: guestName })).toBeVisible();
}

async function bookTwoNightStay(page, arrivalOffset, unitName, guestName) {
  const arrival = getRelativeDate(arrivalOffset);
  const departure = getRelativeDate(arrivalOffset + 2);
  await fillNewReservation(page, { arrival, departure, guestName });
  const sheet = await openSheet(page, /^See all/, 'Unit');
  await sheet.getByRole('radio', { name: unitName }).click();
  await expect(sheet).toBeHidden();
  await saveReservation(page, guestName);
}

export async function joinTeam(page, email) {
  await signUpFromInvite(page, email);

  await expect(getVisibleText(page, '0 of 12 units occupied')).toBeVisible();
}

export async function bookWalkIn(page) {
  await getButton(page, 'New reservation').click();
  await getInput(page, 'Name').fill('Žiga Kovačič');
  await saveReservation(page, 'Žiga Kovačič');
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '1 of 12 units occupied')).toBeVisible();
}

export async function checkInFamily(page) {
  await getButton(page, 'New reservation').click();
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, getRelativeDate(0), getRelativeDate(4));
  for (let childCount = 0; childCount < 3; childCount += 1) {
    await getButton(page, 'Children: more').click();
  }
  await expect(page.getByRole('radio', { name: 'Apartment 1' })).toBeChecked();
  await getInput(page, 'Name').fill('Lena Hoffmann');
  await selectOption(page, 'Country', 'Germany');
  await saveReservation(page, 'Lena Hoffmann');
  await getButton(page, 'Back').click();

  await getButton(page, 'Check in Lena Hoffmann').click();
  await fillGuestForm(page);
  for (const [index, firstName] of ['Clara', 'Mia', 'Emma', 'Ida'].entries()) {
    await getButton(page, 'Save and add next').click();
    await expect(getVisibleText(page, `Guest ${index + 2} of 5`)).toBeVisible();
    await expect(getInput(page, 'First name')).toBeEmpty();
    await getInput(page, 'First name').fill(firstName);
    await fillGuestForm(page, { documentNumber: `L9Z558K2${index}` });
  }
  await getButton(page, 'Save').click();

  await expect(getSection(page, 'Arrivals')).toContainText('1 of 2 arrived');
}

export async function registerFamily(page) {
  await getButton(page, /^5 guests to register/).click();
  await getButton(page, 'Register').click();

  await expect(getVisibleText(page, /^Registered$/)).toHaveCount(5);
  await getButton(page, 'Back').click();
}

export async function moveFamily(page) {
  await openArrival(page, 'Lena Hoffmann');
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Apartment 2' }).click();
  await getButton(page, 'Move to Apartment 2').click();
  await getButton(page, 'Back').click();

  await expect(getSection(page, 'Arrivals')).toContainText('Apartment 2');
}

export async function resellNoShow(page) {
  await bookTwoNightStay(page, 0, 'Room 3', 'Marco Bianchi');
  await openSheet(page, 'More actions', 'Marco Bianchi');
  const sheet = await openSheet(page, 'Mark no-show', 'Mark as a no-show?');
  await sheet.getByRole('radio', { name: /^Release them/ }).click();
  await getButton(sheet, 'Mark no-show').click();
  await expect(getVisibleText(page, 'no longer holds its nights')).toBeVisible();
  await getButton(page, 'Back').click();

  await bookTwoNightStay(page, 0, 'Room 3', 'Sanne Mulder');
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '3 of 12 units occupied')).toBeVisible();
}

export async function recordDeposit(page) {
  await bookTwoNightStay(page, 7, 'Room 10', 'Erik Åström');
  await getButton(page, 'Record payment').click();
  await getInput(page, 'Amount').fill('50');
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, /^€50\.00 paid of/)).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function resolveDoubleBooking(page) {
  await getButton(page, '1 double booking to resolve').click();
  await getButton(page, 'Choose a free unit').click();
  await getButton(page, /^Room 2/).click();

  await expect(getVisibleText(page, 'No double bookings')).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function readStayOffline(page) {
  await page.context().setOffline(true);
  await openArrival(page, 'Lena Hoffmann');
  await expect(getVisibleText(page, 'Guests · 5 of 5')).toBeVisible();
  await expect(getButton(page, 'Check out')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getButton(page, 'Check out')).toBeEnabled();
  await getButton(page, 'Back').click();
}
