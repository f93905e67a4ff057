import { getButton, getInput } from '../support/app';
import { expect, test } from '../support/fixtures';
import { bookStay, openDetail } from '../support/reservationDetail';

// About the height that a small phone has above its keyboard.
test.use({ viewport: { width: 390, height: 380 } });

test.beforeEach(async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0));
  await getButton(page, 'Add guest').last().click();
});

/** A dispatched click leaves the focus in the input, as a tap on a phone does. */
async function saveFromFormEnd(page) {
  await getButton(page, /^Country of/).scrollIntoViewIfNeeded();
  await getButton(page, 'Save').dispatchEvent('click');
}

test('a form scrolls to the error of a picker', async ({ page }) => {
  await getInput(page, 'Date of birth').pressSequentially('14031988');
  await getInput(page, 'Document number').fill('C01X00T47');

  await saveFromFormEnd(page);

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a form scrolls to the first error, also in the input that has the focus', async ({
  page,
}) => {
  await getInput(page, 'Last name').clear();

  await saveFromFormEnd(page);

  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});
