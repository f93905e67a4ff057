import { API_URL } from './addresses';

/** Makes the Dashboard's response one that its screen cannot render. */
export function corruptDashboardResponse(page) {
  return page.route(`${API_URL}/dashboard?*`, async (route) => {
    await route.fulfill({ response: await route.fetch(), json: {} });
  });
}
