import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PAGED_QUERY, PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import {
  fetchBreakdown,
  fetchFigureRows,
  fetchOutlook,
  fetchPace,
  fetchPropertyTotals,
  fetchStatistics,
} from '../services/statistics';
import { usePropertyId } from '../stores/currentPropertyContext';
import { countDaysBetween } from '../utils/dates';

// The daily values of longer periods would fill the offline cache.
const MAX_PERSISTED_DAY_COUNT = 366;

const VIEW_REPORTS = {
  overview: (period) => ({
    keyParts: [period],
    fetchReport: (propertyId) => fetchStatistics(propertyId, period),
    isPersisted: countDaysBetween(period.startDate, period.endDate) < MAX_PERSISTED_DAY_COUNT,
  }),
  outlook: () => ({ keyParts: ['outlook'], fetchReport: fetchOutlook, isPersisted: true }),
  breakdown: (period, filters) => ({
    keyParts: ['breakdown', period, filters],
    fetchReport: (propertyId) => fetchBreakdown(propertyId, period, filters),
    isPersisted: Object.values(filters).flat().length === 0,
  }),
};

function useReportQuery({ keyParts, fetchReport, isPersisted = false }) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.STATISTICS, ...keyParts),
    queryFn: () => fetchReport(propertyId),
    enabled: useRetryWhileFocused(),
    ...(isPersisted ? PERSISTED_QUERY : {}),
  });
}

/**
 * @param {'overview' | 'outlook' | 'breakdown'} view
 * @param filters The breakdown's lists of ids for `unit`, `unitGroup` and `channel`.
 */
export function useStatisticsViewQuery(view, period, filters) {
  return useReportQuery(VIEW_REPORTS[view](period, filters));
}

export function usePropertyTotalsQuery(period) {
  return useReportQuery({
    keyParts: ['properties', period],
    fetchReport: (propertyId) => fetchPropertyTotals(propertyId, period),
  });
}

export function usePaceQuery(period) {
  return useReportQuery({
    keyParts: ['pace', period],
    fetchReport: (propertyId) => fetchPace(propertyId, period),
    isPersisted: true,
  });
}

function mergePages(data) {
  return { ...data.pages[0], items: PAGED_QUERY.select(data) };
}

/** The data is one FigureRowPage with the items of all loaded pages. */
export function useFigureRowsQuery(period, filters) {
  const propertyId = usePropertyId();
  return useInfiniteQuery({
    queryKey: buildPropertyKey(propertyId, resources.STATISTICS, 'rows', period, filters),
    queryFn: ({ pageParam }) => fetchFigureRows(propertyId, period, filters, pageParam),
    ...PAGED_QUERY,
    select: mergePages,
  });
}
