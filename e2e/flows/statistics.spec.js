import { format, parseISO } from 'date-fns';
import { readFile } from 'node:fs/promises';

import { getButton, getVisibleText, openApp, openDemoApp, openTab } from '../support/app';
import { getDateThisYear, getRelativeDate, pickDateRange } from '../support/dates';
import { connectFeed } from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { createHotelWithSlowDates, getOutlookMonth, openView } from '../support/statistics';

function getDateThisMonth(dayOfMonth) {
  return `${getRelativeDate(0).slice(0, 8)}${String(dayOfMonth).padStart(2, '0')}`;
}

function bookStayThisMonth(hotel, arrivalDay, departureDay, fields) {
  return hotel.createReservation({
    arrival: getDateThisMonth(arrivalDay),
    departure: getDateThisMonth(departureDay),
    ...fields,
  });
}

test('acceptance check 8: Occupancy', async ({ page, hotel }) => {
  const arrival = getDateThisYear('06-01');
  await hotel.createReservation({ arrival, departure: getDateThisYear('06-11') });
  await hotel.createReservation({
    unitId: hotel.units[1].id,
    arrival,
    departure: getDateThisYear('06-06'),
  });
  await openApp(page, hotel.session);

  await openTab(page, 'Statistics');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickDateRange(page, arrival, getDateThisYear('06-30'));

  await expect(getButton(page, /^Occupancy,/)).toContainText('25.0%');
});

test('a unit opens the stays that add up to its revenue', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await openView(page, 'Breakdown');
  const unit = getButton(page, /^Chalet/);
  const [revenueText] = (await unit.getAttribute('aria-label')).match(/€[\d,]+\.\d\d/);

  await unit.click();

  await expect(getVisibleText(page, 'Accommodation in this period')).toBeVisible();
  const labels = await getButton(page, /, €.* · Chalet, /).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel),
  );
  const parseCents = (text) => Number(text.match(/€([\d,.]+\d)/)[1].replace(/\D/g, ''));
  expect(labels.reduce((sum, label) => sum + parseCents(label), 0)).toBe(parseCents(revenueText));
});

test('dates that are behind open Bulk edit with those dates', async ({ page }) => {
  const { hotel, range } = await createHotelWithSlowDates();
  await openApp(page, hotel.session, '/statistics');
  await openView(page, 'Outlook');
  await getOutlookMonth(page, 2).click();
  await expect(getVisibleText(page, '4 dates selected')).toBeVisible();

  await getButton(page, 'Change prices').click();

  const month = format(parseISO(range.from), 'MMM');
  await expect(getVisibleText(page, new RegExp(`^21 – 24 ${month}`))).toBeVisible();
});

test('dragging along the line shows the value of a day', async ({ page, hotel }) => {
  await bookStayThisMonth(hotel, 1, 2);
  await openApp(page, hotel.session, '/statistics');
  const chart = page.getByRole('img', { name: 'Daily occupancy chart' });
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });

  await expect(getButton(page, /^\w+ 1 \w+ 1 of 2 units/)).toBeVisible();
});

test('tapping a slice shows its group in the centre of the donut', async ({ page, hotel }) => {
  await bookStayThisMonth(hotel, 1, 2, { guestCountry: 'DE' });
  await bookStayThisMonth(hotel, 2, 3, { guestCountry: 'IT' });
  await openApp(page, hotel.session, '/statistics');
  await openView(page, 'Breakdown');
  const donut = page.getByRole('img', { name: 'Reservations by country chart' });
  const { height } = await donut.boundingBox();

  await donut.click({ position: { x: 12, y: height / 2 } });

  await expect(donut).toContainText('Italy');
});

test('an estimated price is confirmed from the notice about estimates', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', [[0, 1, 'Reserved - Ana']]);
  await bookStayThisMonth(hotel, 1, 2, { unitId: hotel.units[1].id });
  await openApp(page, hotel.session, '/statistics');

  await getButton(page, 'Review prices').click();
  await getButton(page, /about €100\.00/).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Confirm this price').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No reservations here')).toBeVisible();
});

test('the exported file is UTF-8 with a byte order mark', async ({ page, hotel }) => {
  await bookStayThisMonth(hotel, 1, 2, { mainGuestName: 'Žiga Kovačič' });
  await openApp(page, hotel.session, '/statistics');
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Export').click();
  await getButton(page.getByRole('dialog'), /^Nights/).click();

  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'utf8');
  expect(content).toMatch(/^\uFEFFDate,Unit,/);
  expect(content).toContain('Žiga Kovačič');
});

test('the accountant’s workbook is an .xlsx file', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, /Accountant’s workbook/).click();

  const content = await readFile(await (await downloadEvent).path(), 'latin1');
  expect(content).toMatch(/^PK.*xl\/workbook\.xml/s);
});

test('staff have no Statistics tab', async ({ page }) => {
  await openDemoApp(page, 'staff');

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Statistics' })).toBeHidden();
});
