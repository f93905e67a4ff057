import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { apiMock } from './apiMock';
import { buildReservation } from './fixtures';
import { refetchQueries } from './interactions';
import { renderScreen } from './renderScreen';

export const RESERVATION_URL = '/reservations/reservation-1';

export const STUB_ROUTES = ['GuestForm', 'NewReservation', 'ReservationDetail'].map((name) => ({
  name,
  component: RouteParamsScreen,
}));

export function buildHistoryEntry(fields) {
  return {
    id: 1,
    action: 'edited',
    userName: 'Luka Kranjc',
    version: 2,
    changes: [],
    overriddenViolations: [],
    details: {},
    createdAt: '2027-06-10T09:30:00Z',
    ...fields,
  };
}

/** The 409 body after Luka Kranjc has changed the adults of `buildReservation()`. */
export const VERSION_CONFLICT = {
  code: 'version_conflict',
  latestReservation: buildReservation({ adults: 1, version: 2 }),
  history: [buildHistoryEntry({ changes: [{ field: 'adults', before: 2, after: 1 }] })],
};

function RouteParamsScreen({ route }) {
  return <Text testID={route.name}>{JSON.stringify(route.params)}</Text>;
}

export function mockReservation(fields) {
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(fields));
  apiMock.onGet(`${RESERVATION_URL}/messages`).reply(200, { items: [] });
}

/** Refetches the reservation as `buildReservation(fields)`, as a live update does. */
export function refetchReservation(fields) {
  mockReservation(fields);
  return refetchQueries();
}

/** Renders a screen whose `reservationId` parameter is that of `buildReservation(fields)`. */
export function renderReservationScreen(component, fields, property) {
  mockReservation(fields);
  return renderScreen(component, {
    params: { reservationId: 'reservation-1' },
    property,
    routes: STUB_ROUTES,
  });
}

/** Waits until one of STUB_ROUTES is opened, and returns its parameters. */
export async function findRouteParams(routeName) {
  return JSON.parse((await screen.findByTestId(routeName)).props.children);
}
