import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useCurrentProperty } from './currentProperty';
import { getDateInTimeZone } from '../utils/dates';

const CHECK_INTERVAL_MS = 10_000;

// Timers stop while the app is in the background, so the date is also read when it returns.
function subscribeToClock(onTick) {
  const interval = setInterval(onTick, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the current date at the property. It changes at the property's midnight. */
export function useToday() {
  const { timeZone } = useCurrentProperty();
  return useSyncExternalStore(subscribeToClock, () => getDateInTimeZone(new Date(), timeZone));
}
