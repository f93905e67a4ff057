import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import {
  answerEmptyCalendar,
  createFeed,
  deleteFeed,
  fetchFeed,
  fetchFeeds,
  refreshStaleFeeds,
  replaceExportUrl,
  syncFeed,
  updateFeed,
} from '../services/feeds';
import { usePropertyId } from '../stores/currentPropertyContext';

const HEALTH_REFETCH_INTERVAL_MS = 60_000;

const CONNECTION_VIEWS = [resources.DASHBOARD, resources.FEED, resources.FEEDS];
const SYNCED_VIEWS = [resources.FEEDS, ...resources.RESERVATION_VIEWS];

/**
 * Returns a `refetchInterval`, because a poll that only updates `lastImportedAt` sends no live
 * update.
 */
function useHealthRefetchInterval() {
  return useIsFocused() && HEALTH_REFETCH_INTERVAL_MS;
}

export function useFeedsQuery() {
  const propertyId = usePropertyId();
  const query = useQuery({
    queryKey: buildPropertyKey(propertyId, resources.FEEDS),
    queryFn: () => fetchFeeds(propertyId),
    refetchInterval: useHealthRefetchInterval(),
    ...PERSISTED_QUERY,
  });
  useRefetchOnFocus(query);
  return query;
}

/** The response holds the secret `exportUrl`, so it is not persisted and `gcTime` is 0. */
export function useFeedQuery(feedId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.FEED, feedId),
    queryFn: () => fetchFeed(feedId),
    refetchInterval: useHealthRefetchInterval(),
    gcTime: 0,
  });
}

/** Requests a poll of the property's stale feeds. Their changes arrive as a live update. */
export function useStaleFeedRefresh() {
  const propertyId = usePropertyId();
  useEffect(() => {
    // After a failure, the scheduled poll still follows within minutes.
    refreshStaleFeeds(propertyId).catch(() => {});
  }, [propertyId]);
}

export function buildFeedCreation() {
  return buildCreation([resources.CHANNELS, ...CONNECTION_VIEWS], createFeed);
}

/** An empty `importUrl` keeps the stored one, which the server never returns. */
export function buildFeedUpdate(feedId) {
  return buildEdit(CONNECTION_VIEWS, (values, key) =>
    updateFeed(feedId, { ...values, importUrl: values.importUrl || undefined }, key),
  );
}

export function buildExportUrlReplacement(feedId) {
  return buildWrite(CONNECTION_VIEWS, (_, key) => replaceExportUrl(feedId, key));
}

/** The write takes `{ removeStays }`. */
export function buildFeedDeletion(feedId) {
  return {
    ...buildWrite(SYNCED_VIEWS, (options, key) => deleteFeed(feedId, options, key)),
    // A second request would not find the feed.
    keepsFirstResult: () => true,
  };
}

export function buildFeedSync(feedId) {
  return buildWrite(SYNCED_VIEWS, () => syncFeed(feedId));
}

export function buildEmptyCalendarAnswer(feedId, answer) {
  return buildWrite(SYNCED_VIEWS, (_, key) => answerEmptyCalendar(feedId, answer, key));
}
