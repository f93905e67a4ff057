import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { MAX_DATA_AGE_MS } from '../services/offlineCacheFormat';
import { useIsOffline } from '../stores/connectionStore';

/** Spread into the options of an infinite query whose pages are `{ items, nextCursor }`. */
export const PAGED_QUERY = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};
/** Spread into a query's options to keep the fields in `offlineCacheFields.js` readable offline. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: MAX_DATA_AGE_MS };

/**
 * Returns the `placeholderData` option that keeps the previous key's data while a new key loads.
 * Offline, each automatic retry would show that data again, as if it were the result.
 */
export function usePreviousDataWhileOnline() {
  return useIsOffline() ? undefined : keepPreviousData;
}

/**
 * Returns the `enabled` option for a tab's query. A tab stays mounted while hidden, where repeating
 * a request that always fails would keep the whole app offline. `useRefetchOnFocus` resumes it.
 */
export function useRetryWhileFocused() {
  const navigation = useNavigation();
  return (query) => !query.state.error?.isUnreachable || navigation.isFocused();
}
