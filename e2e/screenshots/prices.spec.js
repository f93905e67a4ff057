import { englishTexts } from '../../src/i18n/en';
import { slovenianTexts } from '../../src/i18n/sl';
import { addStaffMember, createHotel } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  openApp,
  restoreApiRequests,
  waitForSheet,
} from '../support/app';
import { editRates } from '../support/bulkEdit';
import { getRelativeDate } from '../support/dates';
import { buildStay, createFragmentedHotel } from '../support/enquiries';
import { test } from '../support/fixtures';
import { setUpRegistration } from '../support/registration';
import { captureScreen, emulatePhone } from '../support/screenshots';

const LANGUAGES = [
  { prefix: '', locale: 'en-GB', texts: englishTexts },
  { prefix: 'slovenian-', locale: 'sl-SI', texts: slovenianTexts },
];

test.beforeEach(emulatePhone);

/** Creates a property with every kind of price, a gap, and three edits, of which one is undone. */
async function createPricedHotel() {
  const hotel = await createHotel();
  const { sendRequest, units } = hotel;
  const propertyId = hotel.property.id;
  const partyPrices = { includedGuests: 2, extraAdultPrice: '20', extraChildPrice: '10' };
  const cleaning = {
    name: 'Final cleaning',
    price: '40',
    pricingUnit: 'per_stay',
    category: 'cleaning',
  };
  const items = [
    { minNights: 3, pct: '5' },
    { minNights: 7, pct: '10' },
  ];
  await setUpRegistration(hotel);
  await sendRequest('PUT', `/units/${units[1].id}`, partyPrices);
  await sendRequest('PUT', '/stay-discounts', { propertyId, items });
  await sendRequest('POST', '/extras', { propertyId, ...cleaning, isAutomatic: true });
  await hotel.createReservation(buildStay(units[0], [9, 12], 'Marco Rossi'));
  await hotel.createReservation(buildStay(units[0], [14, 18], 'Emma Baker'));
  await editRates(hotel, getRelativeDate(20), getRelativeDate(80), {
    priceChangePct: '45',
    roundTo: 1,
  });
  const edit = await editRates(hotel, getRelativeDate(4), getRelativeDate(5), { open: false });
  await sendRequest('POST', `/bulk-edit/${edit.id}/undo`);
  await editRates(hotel, getRelativeDate(9), getRelativeDate(30), { minStay: 3 });
  return hotel;
}

function pressStartingWith(page, text) {
  return getButton(page, new RegExp(`^${text.split('{{')[0]}`))
    .first()
    .click();
}

for (const { prefix, locale, texts } of LANGUAGES) {
  const { bulkEdit, common, rateEdits, reservationForm, reservations } = texts;
  const capture = (page, name) => captureScreen(page, prefix + name);
  const addGuest = (page, field) =>
    getButton(page, common.increase.replace('{{label}}', reservationForm[field])).click();

  async function captureSheet(page, name) {
    const sheet = page.getByRole('dialog');
    await waitForSheet(sheet);
    await capture(page, name);
    await getButton(sheet, common.close).click();
    await sheet.waitFor({ state: 'hidden' });
  }

  test.describe(locale, () => {
    test.use({ locale });

    test('Prices', async ({ page }) => {
      test.slow();
      const hotel = await createPricedHotel();
      await openApp(page, hotel.session, '/prices');
      await getButton(page, new RegExp(`^${bulkEdit.copyLastYear}`)).waitFor();
      await capture(page, 'prices');

      await pressStartingWith(page, texts.stayDiscounts.title);
      await capture(page, 'stay-discounts');
      await getButton(page, common.close).click();

      await pressStartingWith(page, texts.gaps.title);
      await capture(page, 'gaps');
      await getButton(page, common.back).click();

      await pressStartingWith(page, rateEdits.title);
      await capture(page, 'rate-edits');
      await getButton(page, new RegExp(`^${rateEdits.undo}:`))
        .last()
        .click();
      await getButton(page, rateEdits.undoConfirm).click();
      await getButton(page, rateEdits.acknowledge).waitFor();
      await capture(page, 'rate-edits-skipped');
      await getButton(page, rateEdits.acknowledge).click();
      await getButton(page, common.back).click();

      await pressStartingWith(page, bulkEdit.copyLastYear);
      await page.getByRole('heading', { name: bulkEdit.preview }).waitFor();
      await capture(page, 'bulk-edit-last-year');
      await getButton(page, common.close).click();

      await pressStartingWith(page, texts.prices.unitPrices);
      await getButton(page, /Unit B/).click();
      await getInput(page, texts.units.party.extraChildPrice).scrollIntoViewIfNeeded();
      await capture(page, 'unit-party-prices');
    });

    test('Quotes for staff', async ({ page, context }) => {
      test.slow();
      const hotel = await createPricedHotel();
      await openApp(page, await addStaffMember(hotel));
      await getButton(page, reservations.add).click();
      await addGuest(page, 'adults');
      await addGuest(page, 'children');
      await capture(page, 'new-reservation-party');
      await pressStartingWith(page, reservationForm.totalForNights_one);
      await captureSheet(page, 'new-reservation-quote');

      await getButton(page, texts.groups.bookSeveral).click();
      await page.getByRole('checkbox', { name: 'Unit A' }).click();
      await page.getByRole('checkbox', { name: 'Unit B' }).click();
      await capture(page, 'new-reservation-room-prices');

      await context.setOffline(true);
      await page.getByRole('switch', { name: reservations.option.toggle }).click();
      await getInput(page, reservations.option.deposit).scrollIntoViewIfNeeded();
      await capture(page, 'new-reservation-option-offline');
    });

    test('Moves around a new stay', async ({ page }) => {
      const hotel = await createFragmentedHotel();
      const stay = await hotel.createReservation(buildStay(hotel.units[0], [1, 2], 'Ana Novak'));
      await openApp(page, await addStaffMember(hotel), `/reservations/${stay.id}`);
      await getButton(page, /^\+1/).click();
      await getButton(page, reservations.addNight.otherWays).click();
      await page.getByRole('radio', { name: /Rossi/ }).click();
      await page.getByText(reservationForm.alternatives.keepsDates).scrollIntoViewIfNeeded();
      await capture(page, 'edit-reservation-moves');
    });

    test('A changed stay for staff', async ({ page }) => {
      test.slow();
      const hotel = await createPricedHotel();
      const stay = await hotel.createReservation(buildStay(hotel.units[1], [1, 4], 'Ana Novak'));
      const session = await addStaffMember(hotel);
      await openApp(page, session, `/reservations/${stay.id}`);
      await getButton(page, reservations.actions.edit).click();
      await addGuest(page, 'adults');
      await getButton(page, reservationForm.proposal.details).waitFor();
      await capture(page, 'edit-reservation-party');
      await getButton(page, reservationForm.proposal.details).click();
      await captureSheet(page, 'edit-reservation-quote');

      await failApiRequests(page, '/availability');
      await addGuest(page, 'children');
      await getButton(page, reservationForm.quote.reload).waitFor();
      await capture(page, 'edit-reservation-no-quote');

      await restoreApiRequests(page);
      await page.goto(`/reservations/${stay.id}`);
      await getButton(page, reservations.actions.move).click();
      await getButton(page, reservationForm.proposal.details).waitFor();
      await capture(page, 'move-proposal');
    });
  });
}
