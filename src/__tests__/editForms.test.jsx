import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../jest/apiMock';
import { PROPERTY } from '../../jest/fixtures';
import { pressButton, pressControl } from '../../jest/interactions';
import { openScreen } from '../../jest/renderScreen';
import { BlockFormScreen } from '../features/calendar/screens/BlockFormScreen';
import { ChannelFormScreen } from '../features/channels/screens/ChannelFormScreen';
import { EditFeedScreen } from '../features/feeds/screens/EditFeedScreen';
import { EditPropertyScreen } from '../features/properties/screens/EditPropertyScreen';
import { AccountFormScreen } from '../features/registration/screens/AccountFormScreen';
import { TaxRateFormScreen } from '../features/registration/screens/TaxRateFormScreen';
import { UnitFacilityFormScreen } from '../features/registration/screens/UnitFacilityFormScreen';
import { EditUnitScreen } from '../features/units/screens/EditUnitScreen';
import { i18n } from '../i18n';

const UNIT = {
  id: 'unit-1',
  name: 'Room 1',
  type: 'room',
  maxGuests: 2,
  basePrice: '200.00',
  active: true,
  firstServiceDate: null,
  deactivationDate: null,
};
const BLOCK_PARAMS = { blockId: 'block-1', unitId: UNIT.id, from: '2027-06-10', to: '2027-06-11' };
const FACILITY = { facilityId: 4711, nextSerialNumber: 18 };

const EDITS = [
  {
    url: '/units/unit-1',
    component: EditUnitScreen,
    params: { unitId: UNIT.id },
    input: ['Unit name', 'Loft'],
    expectedBody: { name: 'Loft' },
  },
  {
    url: `/properties/${PROPERTY.id}`,
    component: EditPropertyScreen,
    params: { propertyId: PROPERTY.id },
    input: ['Property name', 'Vila Gora'],
    expectedBody: { name: 'Vila Gora' },
  },
  {
    url: '/channels/channel-1',
    component: ChannelFormScreen,
    params: { channel: { id: 'channel-1', name: 'Airbnb', site: 'airbnb', commissionPct: '3.00' } },
    input: ['Commission', '15'],
    expectedBody: { commissionPct: '15' },
  },
  {
    url: '/blocks/block-1',
    component: BlockFormScreen,
    params: BLOCK_PARAMS,
    input: [/^Note/, 'Boiler'],
    expectedBody: { note: 'Boiler' },
  },
  {
    url: '/calendar-feeds/feed-1',
    component: EditFeedScreen,
    params: { feedId: 'feed-1', channelName: 'Airbnb', channelSite: 'airbnb', bookingsOnly: false },
    input: [/address/, 'https://example.com/1.ics'],
    expectedBody: { importUrl: 'https://example.com/1.ics' },
  },
  {
    url: '/tax-rates/rate-1',
    component: TaxRateFormScreen,
    params: { rate: { id: 'rate-1', validFrom: '2027-01-01', amount: '2.50', partialPct: 50 } },
    input: [/Rate per person and night/, '2.60'],
    expectedBody: { amount: '2.60' },
  },
  {
    url: '/units/unit-1/facility',
    component: UnitFacilityFormScreen,
    params: { facility: { unitId: UNIT.id, ...FACILITY } },
    input: ['Next serial number', '57'],
    expectedBody: { nextSerialNumber: 57 },
  },
];

beforeEach(() => {
  apiMock.onGet('/units').reply(200, { items: [UNIT] });
  apiMock.onGet(`/properties/${PROPERTY.id}`).reply(200, PROPERTY);
  apiMock.onGet('/locale-options').reply(200, { currencies: [], timeZones: [] });
  apiMock.onGet('/blocks/affected-reservations').reply(200, { items: [] });
});

async function saveText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl('button', 'Save');
}

test.each(EDITS)('an edit of $url sends only the changed field', async (edit) => {
  apiMock.onPut().reply(200, {});
  await openScreen(edit.component, { params: edit.params });

  await saveText(...edit.input);

  await screen.findByText(/ saved$/);
  expect(listRequestBodies('put', edit.url)).toEqual([edit.expectedBody]);
});

test('an edit of the registration account sends only the changed field', async () => {
  apiMock.onPut().reply(200, {});
  const account = { username: 'vila', certificateExpiresAt: '2030-03-15T12:00:00Z', ...FACILITY };
  await openScreen(AccountFormScreen, { params: { account } });

  await saveText('Next serial number', '57');

  await screen.findByText('Registration settings saved');
  expect([...apiMock.history.put[0].data.keys()]).toEqual(['propertyId', 'nextSerialNumber']);
});

test('a new last night of a block is sent with its first night', async () => {
  apiMock.onPut().reply(200, {});
  await openScreen(BlockFormScreen, { params: BLOCK_PARAMS });
  await pressButton(/Blocked nights/);
  await pressControl('checkbox', /10 June 2027/);
  await pressControl('checkbox', /12 June 2027/);
  await pressButton('Done');

  await pressButton('Save');

  await screen.findByText(/ saved$/);
  expect(listRequestBodies('put', '/blocks/block-1')).toEqual([
    { from: '2027-06-10', to: '2027-06-12' },
  ]);
});

test('a change that is undone after a lost response is sent', async () => {
  apiMock.onPut().networkErrorOnce().onPut().reply(200, UNIT);
  await openScreen(EditUnitScreen, { params: { unitId: UNIT.id } });
  await saveText('Unit name', 'Loft');
  await screen.findByText(i18n.t('errors.outcome_unknown'));

  await saveText('Unit name', 'Room 1');

  await screen.findByText('Unit saved');
  expect(listRequestBodies('put', '/units/unit-1')).toEqual([{ name: 'Loft' }, { name: 'Room 1' }]);
});

test('closing a form that was restored after a lost response warns of the attempt', async () => {
  apiMock.onPut().networkErrorOnce();
  await openScreen(EditUnitScreen, { params: { unitId: UNIT.id } });
  await saveText('Unit name', 'Loft');
  await screen.findByText(i18n.t('errors.outcome_unknown'));
  await fireEvent.changeText(screen.getByLabelText('Unit name'), 'Room 1');

  await pressButton('Close');

  expect(await screen.findByText(i18n.t('discard.unknownOutcomeMessage'))).toBeOnTheScreen();
});
