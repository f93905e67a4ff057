import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCurrentProperty } from './useCurrentProperty';
import { getDateInTimeZone } from '../../../utils/dates';

const CHECK_INTERVAL_MS = 10_000;

/** Returns the current date at the property. It changes at the property's midnight. */
export function useToday() {
  const { timeZone } = useCurrentProperty();
  const [today, setToday] = useState(() => getDateInTimeZone(new Date(), timeZone));

  useEffect(() => {
    const updateToday = () => setToday(getDateInTimeZone(new Date(), timeZone));
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [timeZone]);

  return today;
}
