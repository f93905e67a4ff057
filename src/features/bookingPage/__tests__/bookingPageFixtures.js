import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';

const PAGE_URL = 'https://keyrack.example/book/vila-jezero';

export function buildPhoto(id) {
  return { id, url: `https://keyrack.example/${id}`, smallUrl: `https://keyrack.example/${id}` };
}

export function mockBookingPage(fields) {
  const page = {
    propertyId: PROPERTY.id,
    isEnabled: false,
    slug: 'vila-jezero',
    url: PAGE_URL,
    previewUrl: 'https://keyrack.example/book/preview.token',
    qrCodeUri: 'data:image/png;base64,AQID',
    headline: { en: 'By the lake' },
    description: {},
    terms: {},
    confirmsInstantly: false,
    depositPct: '0.00',
    noticeDays: 0,
    freeCancellationDays: null,
    hiddenExtraIds: [],
    optionalExtraIds: [],
    photos: [],
    listings: [],
    openSteps: [],
    ...fields,
  };
  apiMock.onGet('/booking-page').reply(200, page);
  apiMock.onPut('/booking-page').reply(200, page);
}
