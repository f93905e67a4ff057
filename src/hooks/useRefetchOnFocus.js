import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Refetches a stale or failed query when its screen regains focus. A hidden tab stays mounted. */
export function useRefetchOnFocus({ isStale, isError, refetch }) {
  const navigation = useNavigation();
  const refetchIfNeeded = useEffectEvent(() => {
    if (isStale || isError) refetch({ cancelRefetch: false });
  });

  useEffect(() => navigation.addListener('focus', () => refetchIfNeeded()), [navigation]);
}
