import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { buildNotification } from '../../../../jest/pushService';
import { renderScreen } from '../../../../jest/renderScreen';
import { Text } from '../../../components';
import { usePropertiesQuery } from '../../../queries/properties';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { NotificationOpener } from '../components/NotificationOpener';
import { openNotification } from '../openedNotificationStore';

const SECOND_PROPERTY = { ...PROPERTY, id: 'property-2', name: 'Hotel Planina' };
const NOTIFICATION = buildNotification({
  propertyId: SECOND_PROPERTY.id,
  propertyName: SECOND_PROPERTY.name,
});

// The property is switched only while the route `Tabs` is open.
function TabsRedirect({ navigation }) {
  useEffect(() => navigation.replace('Tabs'), [navigation]);
  return null;
}

function TabsScreen() {
  if (!usePropertiesQuery().data) return null;
  return (
    <>
      <Text>Loaded</Text>
      <NotificationOpener />
    </>
  );
}

/** The app loads PROPERTY alone. Later requests return `currentProperties`. */
async function renderOpener(currentProperties) {
  apiMock.onGet('/properties').replyOnce(200, { items: [PROPERTY] });
  apiMock.onGet('/properties').reply(200, { items: currentProperties });
  await renderScreen(TabsRedirect, { routes: [{ name: 'Tabs', component: TabsScreen }] });
  await screen.findByText('Loaded');
}

test('a tap switches to a property that the user joined after the list was loaded', async () => {
  await renderOpener([PROPERTY, SECOND_PROPERTY]);

  await act(() => openNotification(NOTIFICATION));

  await waitFor(() =>
    expect(usePreferencesStore.getState().selectedPropertyId).toBe(SECOND_PROPERTY.id),
  );
});

test('a tap for a property that the user has left says so', async () => {
  await renderOpener([PROPERTY]);

  await act(() => openNotification(NOTIFICATION));

  expect(await screen.findByText('You no longer have access to Hotel Planina')).toBeOnTheScreen();
});
