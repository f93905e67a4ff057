import { keepPreviousData } from '@tanstack/react-query';

import { useIsOffline } from '../stores/connectionStore';

/**
 * Returns the `placeholderData` option that keeps the previous key's data while a new key loads.
 * Offline, each automatic retry would show that data again, as if it were the result.
 */
export function usePreviousDataWhileOnline() {
  return useIsOffline() ? undefined : keepPreviousData;
}
