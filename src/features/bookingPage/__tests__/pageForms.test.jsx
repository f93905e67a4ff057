import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto, mockBookingPage } from './bookingPageFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { BookingRulesScreen } from '../screens/BookingRulesScreen';
import { PageContentScreen } from '../screens/PageContentScreen';
import { PageExtrasScreen } from '../screens/PageExtrasScreen';

const PHOTOS_URL = '/booking-page/photos';
const FILES = ['a', 'b', 'c'].map((name) => ({ uri: `file:///${name}.jpg`, name }));

/** Returns the request's body without `propertyId`. */
async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Booking page saved');
  const { propertyId, ...body } = listRequestBodies('put', '/booking-page').at(-1);
  expect(propertyId).toBe(PROPERTY.id);
  return body;
}

async function openContent(fields) {
  const imagePicker = { pickImages: jest.fn().mockResolvedValue(FILES) };
  mockBookingPage(fields);
  await openScreen(PageContentScreen, { services: { imagePicker } });
  await screen.findByLabelText('Headline');
  return imagePicker;
}

test('only the changed language is sent, also after switching to another', async () => {
  await openContent();

  await pressControl('radio', 'German');
  await fireEvent.changeText(screen.getByLabelText('Headline'), 'Am See');
  await pressControl('radio', 'English');

  expect(await saveForm()).toEqual({ headline: { de: 'Am See' } });
});

test('an address that another property has is shown at its field', async () => {
  await openContent();
  apiMock.onPut('/booking-page').reply(422, {
    code: 'validation_error',
    fieldErrors: [{ field: 'slug', code: 'slug_taken' }],
  });

  await fireEvent.changeText(screen.getByLabelText('Web address'), 'bled');
  await pressButton('Save');

  expect(await screen.findByText('Another property has this address')).toBeOnTheScreen();
});

test('changing the address of a published page warns that old links stop working', async () => {
  await openContent({ isEnabled: true });

  await fireEvent.changeText(screen.getByLabelText('Web address'), 'bled');

  expect(screen.getByText(/old address will stop working/)).toBeOnTheScreen();
});

test('the picker allows only as many photos as still fit', async () => {
  const imagePicker = await openContent({ photos: [buildPhoto('1'), buildPhoto('2')] });
  imagePicker.pickImages.mockResolvedValue([]);

  await pressButton('Add photos');

  expect(imagePicker.pickImages).toHaveBeenCalledWith(10);
});

test('a refused photo stops the upload and says why', async () => {
  await openContent();
  apiMock.onPost(PHOTOS_URL).replyOnce(201, buildPhoto('1'));
  apiMock.onPost(PHOTOS_URL).reply(422, { code: 'photo_limit_reached' });

  await pressButton('Add photos');

  expect(await screen.findByText(/no room for more photos/)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(2);
});

test('another photo becomes the cover', async () => {
  await openContent({ photos: [buildPhoto('1'), buildPhoto('2')] });
  apiMock.onPost(`${PHOTOS_URL}/2/cover`).reply(204);

  await pressButton('Photo 2');
  await pressButton('Make it the cover');

  expect(await screen.findByText('Cover changed')).toBeOnTheScreen();
});

test('the rules send instant confirmation and the deposit', async () => {
  mockBookingPage();
  await openScreen(BookingRulesScreen);

  await pressControl('radio', /Confirmed instantly/);
  await fireEvent.changeText(screen.getByLabelText('Deposit'), '12,5');

  expect(await saveForm()).toEqual({ confirmsInstantly: true, depositPct: '12.5' });
});

test('an extra is hidden with its switch', async () => {
  const extra = {
    id: 'extra-1',
    name: 'Damage',
    icon: 'tag',
    price: '50',
    pricingUnit: 'per_item',
  };
  apiMock.onGet('/extras').reply(200, { items: [extra] });
  mockBookingPage({ optionalExtraIds: [extra.id] });
  await openScreen(PageExtrasScreen);

  await pressControl('switch', 'Damage');

  expect(await saveForm()).toEqual({ hiddenExtraIds: [extra.id] });
});
