import { addStaffMember } from '../support/api';
import { getButton, getInput, getVisibleText, openApp, openTab } from '../support/app';
import { getDateThisYear, getRelativeDate, pickDateRange } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { fillNewReservation } from '../support/forms';
import { openConnectedApp } from '../support/notifications';

test.describe('with unit A booked on 10–12 June', () => {
  test.beforeEach(async ({ page, hotel }) => {
    await hotel.createReservation({
      arrival: getDateThisYear('06-10'),
      departure: getDateThisYear('06-12'),
    });
    await openApp(page, hotel.session);
  });

  async function saveStayInUnitA(page, arrivalDay, departureDay) {
    await fillNewReservation(page, {
      arrival: getDateThisYear(arrivalDay),
      departure: getDateThisYear(departureDay),
      unitName: 'Unit A',
      guestName: 'Marco Bianchi',
    });
    await getButton(page, 'Save').click();
  }

  test('acceptance check 2: Overlapping stay', async ({ page, hotel }) => {
    await saveStayInUnitA(page, '06-11', '06-13');

    await expect(page.getByRole('alert')).toContainText('These dates overlap another stay');
    await expect(page.getByRole('alert')).toContainText('Lena Hoffmann has this unit, 10 – 12 Jun');
    expect(await hotel.listReservations()).toHaveLength(1);
  });

  test('acceptance check 3: Back-to-back stay', async ({ page, hotel }) => {
    await saveStayInUnitA(page, '06-12', '06-14');

    await expect(page.getByRole('heading', { name: 'Marco Bianchi' })).toBeVisible();
    expect(await hotel.listReservations()).toHaveLength(2);
  });

  test('the overlap message is cleared when the dates change', async ({ page }) => {
    await saveStayInUnitA(page, '06-11', '06-13');
    await expect(page.getByRole('alert')).toBeVisible();

    await getButton(page, /^Dates:/).click();
    await pickDateRange(page, getDateThisYear('06-12'), getDateThisYear('06-14'));

    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test.describe('New reservation for tonight', () => {
  test.beforeEach(async ({ page, hotel }) => {
    await openApp(page, hotel.session);
    await getButton(page, 'New reservation').click();
    await getInput(page, 'Name').fill('Žiga Kovačič');
  });

  test('the saved stay appears on the Dashboard', async ({ page }) => {
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('radio', { name: 'Arrivals: 1' })).toBeVisible();
  });

  test('the saved stay appears in the list', async ({ page }) => {
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await openTab(page, 'Reservations');

    await expect(getButton(page, /Žiga Kovačič, Confirmed, Unit A.*€100\.00/)).toBeVisible();
  });

  test('closing the form asks before discarding the input', async ({ page }) => {
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();

    await expect(getInput(page, 'Name')).toHaveValue('Žiga Kovačič');
  });
});

test('a unit that a colleague books meanwhile is replaced by choice', async ({ page, hotel }) => {
  await openConnectedApp(page, await addStaffMember(hotel));
  await getButton(page, 'New reservation').click();
  await expect(page.getByRole('radio', { name: 'Unit A' })).toBeChecked();
  await getInput(page, 'Name').fill('Marco Bianchi');
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(1) });

  await getButton(page, 'Use Unit B for €150.00').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Marco Bianchi' })).toBeVisible();
  const [reservation] = await hotel.listReservations();
  expect(reservation).toMatchObject({ unitName: 'Unit B', totalPrice: '150.00' });
});

test('a walk-in for one adult is booked in five taps plus the name', async ({ page, hotel }) => {
  await openApp(page, hotel.session);

  await getButton(page, 'New reservation').click();
  await getButton(page, 'Adults: fewer').click();
  await page.getByRole('radio', { name: 'Unit B' }).click();
  await getInput(page, 'Name').click();
  await page.keyboard.type('Ana Novak');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ana Novak' })).toBeVisible();
});

test('the form scrolls to a field error that is out of view', async ({ page, hotel }) => {
  await openApp(page, hotel.session);
  await getButton(page, 'New reservation').click();
  await page.getByRole('radio', { name: 'Unit A' }).click();
  await getButton(page, 'Adults: more').click();
  await getInput(page, 'Name').fill('Ana Novak');
  await getInput(page, 'Note').click();
  await expect(getButton(page, 'Adults: more')).not.toBeInViewport();

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'That’s more guests than this unit sleeps')).toBeInViewport();
});
