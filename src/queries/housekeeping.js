import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { buildWrite } from './writes';
import {
  fetchHousekeeping,
  setCleaningNote,
  setCleaningStatus,
  undoCleaning,
} from '../services/housekeeping';
import { usePropertyId } from '../stores/currentPropertyContext';

// The check-out time and midnight change the list without a write, and so without a live update.
const REFETCH_INTERVAL_MS = 60_000;

const CLEANING_VIEWS = [resources.HOUSEKEEPING, ...resources.DETAIL_VIEWS];

export function buildHousekeepingQuery(propertyId) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.HOUSEKEEPING),
    queryFn: () => fetchHousekeeping(propertyId),
    ...PERSISTED_QUERY,
  };
}

export function useHousekeepingQuery() {
  return useQuery({
    ...buildHousekeepingQuery(usePropertyId()),
    enabled: useRetryWhileFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Shows the HousekeepingItem of a unit that was just cleaned, before the list is refetched. */
export function cacheCleanedUnit(queryClient, propertyId, cleanedItem) {
  const isOtherUnit = ({ unitId }) => unitId !== cleanedItem.unitId;
  queryClient.setQueryData(
    buildHousekeepingQuery(propertyId).queryKey,
    (list) =>
      list && {
        ...list,
        items: list.items.map((item) => (isOtherUnit(item) ? item : cleanedItem)),
        todayTasks: list.todayTasks.filter(isOtherUnit),
      },
  );
}

/**
 * The write takes `{ unitId, status, coversDeparture }`. It sends no idempotency key: a repetition
 * is harmless, and a key that outlived a lost response would suppress the unit's next cleaning.
 */
export function buildCleaningStatusChange() {
  return buildWrite(CLEANING_VIEWS, ({ unitId, ...body }) => setCleaningStatus(unitId, body));
}

/** The write takes a HousekeepingItem that has a `cleaning`. */
export function buildCleaningUndo() {
  return {
    ...buildWrite(CLEANING_VIEWS, ({ cleaning }, key) => undoCleaning(cleaning.id, key)),
    getSubject: ({ cleaning }) => `undo cleaning ${cleaning.id}`,
  };
}

export function buildCleaningNoteUpdate(reservationId) {
  return buildWrite(CLEANING_VIEWS, (values, key) => setCleaningNote(reservationId, values, key));
}
