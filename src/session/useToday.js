import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useCurrentProperty } from './currentProperty';
import { getDateInTimeZone } from '../utils/dates';

const CHECK_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;

let lastReading = {};

// Every render reads the date, and a time zone conversion is a slow native call on Hermes.
function readDate(timeZone) {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (lastReading.minute !== minute || lastReading.timeZone !== timeZone) {
    lastReading = { minute, timeZone, date: getDateInTimeZone(new Date(), timeZone) };
  }
  return lastReading.date;
}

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
  return useSyncExternalStore(subscribeToClock, () => readDate(timeZone));
}
