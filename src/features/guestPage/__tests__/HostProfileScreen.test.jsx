import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { HostProfileScreen } from '../screens/HostProfileScreen';

const PROFILE = { brandColor: '#17455c', address: 'Jezerska pot 12', directions: '', phone: '' };

beforeEach(async () => {
  apiMock.onGet('/host-profile').reply(200, PROFILE);
  apiMock.onGet('/billing-profile').reply(200, { logoUri: null });
  apiMock.onPut('/host-profile').reply(204);
  await openScreen(HostProfileScreen);
});

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Guest’s page saved');
  return listRequestBodies('put', '/host-profile');
}

test('only the chosen colour is sent', async () => {
  await pressControl('radio', 'Terracotta');

  expect(await saveProfile()).toEqual([{ propertyId: PROPERTY.id, brandColor: '#a8431f' }]);
});

test('a colour code can be typed without its hash', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Colour code'), '7C2D12');

  expect((await saveProfile())[0].brandColor).toBe('#7c2d12');
});

test('text that is no colour code is refused at its field', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Colour code'), 'blue');

  await pressButton('Save');

  expect(await screen.findByText('Enter a code such as #17455c.')).toBeOnTheScreen();
});
