import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { Text } from '../../../components';
import { shiftDate } from '../../../utils/dates';
import { dashboardRoutes } from '../routes';
import { DashboardScreen } from '../screens/DashboardScreen';

export const ARRIVING_STAY = buildReservation({ dueAction: 'check_in', guestCountry: null });

function OpenedScreen({ route }) {
  return <Text>{`${route.name} ${Object.values(route.params ?? {}).join(' ')}`.trim()}</Text>;
}

export function buildStays(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...ARRIVING_STAY,
    id: `stay-${index}`,
    mainGuestName: `Guest ${index}`,
  }));
}

function buildDashboard(date, fields) {
  return {
    date,
    dailyOccupancy: Array.from({ length: 7 }, (_, index) => ({
      date: shiftDate('2027-06-10', index),
      soldUnitCount: index,
      activeUnitCount: 10,
      occupancyPct: index * 10,
    })),
    freeUnits: [],
    unavailableUnits: [],
    arrivals: [],
    departures: [],
    inHouse: [],
    newestReservations: [],
    nextArrival: null,
    attentionItems: [],
    hasPayments: false,
    firstSteps: [],
    ...fields,
  };
}

/** Each screen that the Dashboard opens shows its name and its parameters' values. */
export async function renderDashboard(fields, property) {
  apiMock.onGet('/dashboard').reply(({ params }) => [200, buildDashboard(params.date, fields)]);
  const routeNames = ['ReservationDetail', 'NewReservation', 'RegistrationSettings'];
  const routes = [
    ...dashboardRoutes,
    ...routeNames.map((name) => ({ name, component: OpenedScreen })),
  ];
  await renderScreen(DashboardScreen, { routes, property });
  await screen.findByText('0 of 10 units occupied');
}
