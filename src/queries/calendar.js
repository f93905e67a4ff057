import { noop, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect } from 'react';

import { buildPropertyKey } from './keys';
import { PAGED_QUERY, PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { buildWrite } from './writes';
import { CALENDAR_PAGE_DAY_COUNT } from '../config/limits';
import { fetchCalendar, fetchCalendarMonths, swapUnits } from '../services/calendar';
import { useIsOffline } from '../stores/connectionStore';
import { usePropertyId } from '../stores/currentPropertyContext';
import { shiftDate } from '../utils/dates';

// A change refetches every loaded page, so the month view ends after two years.
const MAX_MONTH_PAGE_COUNT = 12;

function getCalendarQueryKey(propertyId) {
  return buildPropertyKey(propertyId, resources.CALENDAR);
}

function buildPageQuery(propertyId, from) {
  return {
    queryKey: [...getCalendarQueryKey(propertyId), from],
    queryFn: () =>
      fetchCalendar({ propertyId, from, to: shiftDate(from, CALENDAR_PAGE_DAY_COUNT - 1) }),
    ...PERSISTED_QUERY,
  };
}

function listNeighbourStartDates(startDate) {
  return [
    shiftDate(startDate, CALENDAR_PAGE_DAY_COUNT),
    shiftDate(startDate, -CALENDAR_PAGE_DAY_COUNT),
  ];
}

/** Returns `{ startDate, data }` of each query of `resource` that has data, the newest first. */
function listCachedQueries(queryClient, propertyId, resource) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: buildPropertyKey(propertyId, resource) })
    .filter(({ state }) => state.data !== undefined)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({ startDate: queryKey.at(-1), data: state.data }));
}

/** Returns `{ startDate, data }` of the most recently loaded page that includes `date`, if any. */
function findCachedPage(queryClient, propertyId, date) {
  return listCachedQueries(queryClient, propertyId, resources.CALENDAR).find(({ data }) =>
    data.dailyOccupancy.some((day) => day.date === date),
  );
}

/**
 * Returns `startDate`, unless the app is offline without that page. It then returns the start of a
 * cached page that includes `visibleDate`: pages saved on an earlier day start on other dates.
 */
export function useAvailableStartDate(startDate, visibleDate) {
  const queryClient = useQueryClient();
  const propertyId = usePropertyId();
  const isOffline = useIsOffline();
  const { queryKey } = buildPageQuery(propertyId, startDate);
  if (!isOffline || queryClient.getQueryData(queryKey)) return startDate;
  return findCachedPage(queryClient, propertyId, visibleDate)?.startDate ?? startDate;
}

/** Loads the page at `startDate`, then prefetches the pages before and after it. */
export function useCalendarQuery({ startDate, defaultStartDate }) {
  const queryClient = useQueryClient();
  const propertyId = usePropertyId();
  const isOffline = useIsOffline();
  const getPlaceholderData = (previousData) =>
    previousData ?? findCachedPage(queryClient, propertyId, startDate)?.data;
  const pageQuery = useQuery({
    ...buildPageQuery(propertyId, startDate),
    enabled: useRetryWhileFocused(),
    placeholderData: isOffline ? undefined : getPlaceholderData,
  });
  const isLoaded = pageQuery.isSuccess && !pageQuery.isFetching && !isOffline;
  // The requests for the neighbours must not delay the page's first paint.
  const isPainted = useDeferredValue(isLoaded, false);

  useEffect(() => {
    if (!isLoaded || !isPainted) return;
    for (const date of listNeighbourStartDates(startDate)) {
      const meta = { ...PERSISTED_QUERY.meta, isSpeculative: date !== defaultStartDate };
      queryClient.query({ ...buildPageQuery(propertyId, date), meta }).catch(noop);
    }
    // A page of 200 units is about 200 kB, so browsing would soon fill the offline cache.
    const keptDates = [startDate, defaultStartDate].flatMap((date) => [
      date,
      ...listNeighbourStartDates(date),
    ]);
    queryClient.removeQueries({
      queryKey: getCalendarQueryKey(propertyId),
      predicate: ({ queryKey }) => !keptDates.includes(queryKey.at(-1)),
    });
  }, [queryClient, propertyId, startDate, defaultStartDate, isLoaded, isPainted]);

  return pageQuery;
}

/** Returns the first month of a cached query that includes `month`, if any. */
function findCachedStartMonth(queryClient, propertyId, month) {
  return listCachedQueries(queryClient, propertyId, resources.CALENDAR_MONTHS).find(({ data }) =>
    PAGED_QUERY.select(data).some(({ days }) => days[0].date === month),
  )?.startDate;
}

/**
 * Loads the months from `firstMonth` on, two per page. Offline, they can be the later part of a
 * query that was saved in an earlier month.
 */
export function useCalendarMonthsQuery(firstMonth, { enabled }) {
  const queryClient = useQueryClient();
  const propertyId = usePropertyId();
  const isOffline = useIsOffline();
  const canRetry = useRetryWhileFocused();
  const startMonth =
    (isOffline && findCachedStartMonth(queryClient, propertyId, firstMonth)) || firstMonth;
  return useInfiniteQuery({
    queryKey: buildPropertyKey(propertyId, resources.CALENDAR_MONTHS, startMonth),
    queryFn: ({ pageParam }) => fetchCalendarMonths({ propertyId, date: pageParam ?? startMonth }),
    ...PAGED_QUERY,
    select: (data) => PAGED_QUERY.select(data).filter(({ days }) => days[0].date >= firstMonth),
    getNextPageParam: ({ items }, pages) =>
      pages.length < MAX_MONTH_PAGE_COUNT ? shiftDate(items.at(-1).days.at(-1).date, 1) : null,
    enabled: (query) => enabled && canRetry(query),
    ...PERSISTED_QUERY,
  });
}

/** `query` is that of the proposal, and `moves` are its items. The write takes no values. */
export function buildSwap({ query, moves }) {
  const stays = moves.map(({ reservation: { id, version } }) => ({ reservationId: id, version }));
  const overrideRestrictions = moves.some(({ violations }) => violations.length > 0);
  const body = { ...query, stays, overrideRestrictions };
  return {
    ...buildWrite(resources.RESERVATION_VIEWS, (_, key) => swapUnits(body, key)),
    // A saved swap raises the versions, so the next proposal is a new subject.
    getSubject: () => `swap ${JSON.stringify(body)}`,
  };
}

/** Resolves when the visible page has the data of a write that has just succeeded. */
export function waitForCalendar(queryClient, propertyId) {
  const filters = { queryKey: getCalendarQueryKey(propertyId), type: 'active' };
  return queryClient.refetchQueries(filters, { cancelRefetch: false });
}
