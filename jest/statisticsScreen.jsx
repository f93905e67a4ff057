import { screen } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { renderScreen } from './renderScreen';
import { FIGURE_ROWS } from './statisticsFixtures';
import { statisticsRoutes } from '../src/features/statistics/routes';
import { StatisticsScreen } from '../src/features/statistics/screens/StatisticsScreen';

const renderOtherScreen = jest.fn(() => null);

function OtherScreen({ route }) {
  return renderOtherScreen(route.params);
}

const OTHER_ROUTES = ['BulkEdit', 'FilteredReservations', 'MonthlyReport'].map((name) => ({
  name,
  component: OtherScreen,
}));

/** `options` are those of `renderScreen`. */
export function renderStatisticsScreen(options) {
  renderOtherScreen.mockClear();
  apiMock.onGet('/stats/rows').reply(200, FIGURE_ROWS);
  const routes = [...statisticsRoutes, ...OTHER_ROUTES];
  return renderScreen(StatisticsScreen, { routes, ...options });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Returns the route parameters of the screen of another feature that was opened last. */
export function getOpenedParams() {
  return renderOtherScreen.mock.lastCall[0];
}

/** Waits for a figure's rows, and returns the parameters of their request. */
export async function findRowsRequest() {
  await findButton(/^Lena Hoffmann/);
  return apiMock.history.get.findLast(({ url }) => url === '/stats/rows').params;
}
