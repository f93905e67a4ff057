import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../jest/apiMock';
import {
  AS_CLEANER,
  buildReservation,
  CHANNELS,
  createMemoryTokenStorage,
  PROPERTY,
  SESSION,
} from '../../../jest/fixtures';
import { pressControl, refetchQueries } from '../../../jest/interactions';
import { buildNotification, createTestPushService } from '../../../jest/pushService';
import { RESERVATION_URL } from '../../../jest/reservationDetail';
import { AppProviders } from '../../AppProviders';
import { openNotification } from '../../features/notifications/openedNotificationStore';
import { buildQuote } from '../../features/reservations/__tests__/quoteFixtures';
import { restoreSession } from '../../services/session';
import { selectProperty } from '../../stores/preferencesStore';
import { linking } from '../linking';
import { RootNavigator } from '../RootNavigator';

jest.mock('expo-linking', () => ({
  createURL: () => 'keyrack://',
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));

const SECOND_PROPERTY = { ...PROPERTY, id: 'property-2', name: 'Hotel Planina' };
const SECOND_RESERVATION = buildReservation({ propertyId: SECOND_PROPERTY.id });

const subscribeToLinks = jest.fn();

function runPendingTimers() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function refetchProperties(properties) {
  apiMock.onGet('/properties').reply(200, { items: properties });
  await refetchQueries();
}

/** Presses Save, and returns the request's `unitId`. */
async function saveForm() {
  await pressControl('button', 'Save');
  await screen.findByRole('button', { busy: true });
  return listRequestBodies('post', '/reservations')[0].unitId;
}

// A member of two properties types a booking for the first.
beforeEach(async () => {
  apiMock.onGet('/properties').reply(200, { items: [PROPERTY, SECOND_PROPERTY] });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  apiMock
    .onGet('/availability')
    .reply(({ params }) => [200, { items: [buildQuote({ unitId: `${params.propertyId}-unit` })] }]);
  apiMock.onGet(RESERVATION_URL).reply(200, SECOND_RESERVATION);
  apiMock.onAny().reply(createPendingReply);
  const tokenStorage = createMemoryTokenStorage(SESSION);
  await restoreSession(tokenStorage);
  selectProperty(null);
  await render(
    <AppProviders
      services={{ tokenStorage, pushService: createTestPushService() }}
      linking={{ ...linking, subscribe: subscribeToLinks }}
    >
      <RootNavigator />
    </AppProviders>,
  );
  await pressControl('button', 'New reservation');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Marco Bianchi');
});

test('a form closes when the user is removed from its property', async () => {
  await refetchProperties([SECOND_PROPERTY]);

  expect(await screen.findByRole('button', { name: /Hotel Planina/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a form keeps its property when another one becomes the first of the list', async () => {
  await refetchProperties([SECOND_PROPERTY, PROPERTY]);

  expect(await saveForm()).toBe('property-1-unit');
});

test('a form keeps its property after a link has opened another one above it', async () => {
  const [openLink] = subscribeToLinks.mock.lastCall;
  await act(() => openLink('keyrack://reservations/reservation-1'));
  await screen.findAllByText(SECOND_RESERVATION.reference);

  await pressControl('button', 'Back');

  expect(await saveForm()).toBe('property-1-unit');
});

describe('a tapped push of another property', () => {
  beforeEach(() =>
    act(() => openNotification(buildNotification({ propertyId: SECOND_PROPERTY.id }))),
  );

  test('opens once the form is discarded', async () => {
    await pressControl('button', 'Discard');

    expect(await screen.findByRole('heading', { name: /Lena Hoffmann/ })).toBeOnTheScreen();
  });

  test('does not open later if the user keeps editing', async () => {
    await pressControl('button', 'Keep editing');

    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');
    await runPendingTimers();

    expect(screen.getByRole('button', { name: /Vila Jezero/ })).toBeOnTheScreen();
  });
});

test('a member who becomes a cleaner has only two tabs', async () => {
  await refetchProperties([{ ...PROPERTY, ...AS_CLEANER }]);

  const tabs = screen.getAllByRole('tab', { includeHiddenElements: true });

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(['Rooms', 'Settings']);
});
