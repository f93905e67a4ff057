import { sendRequest } from './apiClient';

function fetchReport(url, propertyId, { startDate, endDate }, params) {
  return sendRequest({ url, params: { propertyId, from: startDate, to: endDate, ...params } });
}

/** @returns {Promise<import('./schema').StatisticsResponse>} */
export function fetchStatistics(propertyId, period) {
  return fetchReport('/stats', propertyId, period);
}

/** @returns {Promise<import('./schema').BreakdownResponse>} */
export function fetchBreakdown(propertyId, period, filters) {
  return fetchReport('/stats/breakdown', propertyId, period, filters);
}

/** @returns {Promise<import('./schema').FigureRowPage>} */
export function fetchFigureRows(propertyId, period, filters, cursor) {
  return fetchReport('/stats/rows', propertyId, period, { ...filters, cursor });
}

/** @returns {Promise<import('./schema').PropertyTotals>} */
export function fetchPropertyTotals(propertyId, period) {
  return fetchReport('/stats/properties', propertyId, period);
}

/** @returns {Promise<import('./schema').PaceResponse>} */
export function fetchPace(propertyId, period) {
  return fetchReport('/stats/pace', propertyId, period);
}

/** @returns {Promise<import('./schema').OutlookResponse>} */
export function fetchOutlook(propertyId) {
  return sendRequest({ url: '/stats/outlook', params: { propertyId } });
}
