import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { apiMock } from '../../../../jest/apiMock';
import { buildFeed } from '../../../../jest/feedFixtures';
import { AS_OWNER, AS_STAFF, PROPERTY } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { privacyPolicyUrl: 'https://keyrack.example/privacy' } },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function renderSettings({ property, availability = 'available' } = {}) {
  apiMock.onGet('/properties').reply(200, { items: [PROPERTY] });
  apiMock.onGet('/units').reply(200, { items: [{ active: true }, { active: false }] });
  apiMock.onGet('/calendar-feeds').reply(200, { items: [buildFeed()] });
  apiMock.onGet('/team').reply(200, { members: [], invites: [] });
  const biometrics = { getAvailability: async () => availability };
  await renderScreen(SettingsScreen, { property, services: { biometrics } });
  await screen.findByRole('button', { name: /Properties.*1/ });
}

test('an owner sees the number of active units', async () => {
  await renderSettings();

  expect(await screen.findByRole('button', { name: /Units.*1/ })).toBeOnTheScreen();
});

test('staff see no settings of owners', async () => {
  await renderSettings({ property: AS_STAFF });

  expect(
    screen.queryByText(/^(Property details|Units|Prices|Channels|What guests see|Team)$/),
  ).toBeNull();
});

test.each([
  ['not_enrolled', /First set up a face or fingerprint/],
  ['no_hardware', 'Not available on this phone'],
])(
  'with availability %p, biometric unlock is disabled with its reason',
  async (availability, expected) => {
    await renderSettings({ availability });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
  },
);

test('the Channels row says when the calendars were synced', async () => {
  await renderSettings({ property: AS_OWNER });

  expect(await screen.findByText('Synced 1 min ago')).toBeOnTheScreen();
});

test('the privacy policy opens at its configured address', async () => {
  await renderSettings();

  await fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openURL).toHaveBeenCalledWith('https://keyrack.example/privacy');
});

test('Guest registration is not offered outside Slovenia', async () => {
  await renderSettings({ property: { ...AS_OWNER, countryCode: 'AT' } });

  expect(screen.queryByText('Guest registration')).toBeNull();
});
