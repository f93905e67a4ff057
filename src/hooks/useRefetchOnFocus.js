import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Refetches a stale query when its screen regains focus. A tab stays mounted while hidden. */
export function useRefetchOnFocus({ isStale, refetch }) {
  const navigation = useNavigation();
  const refetchIfStale = useEffectEvent(() => {
    if (isStale) refetch({ cancelRefetch: false });
  });

  useEffect(() => navigation.addListener('focus', () => refetchIfStale()), [navigation]);
}
