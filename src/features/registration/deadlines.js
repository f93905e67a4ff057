import { differenceInMinutes } from 'date-fns';

import { i18n } from '../../i18n';

const MINUTES_PER_HOUR = 60;

/** `dueAt` is an ISO timestamp. The time left is rounded down. */
export function describeTimeLeft(dueAt, now) {
  const minuteCount = differenceInMinutes(dueAt, now);
  if (minuteCount < 1) return i18n.t('registration.overdue');
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('registration.minutesLeft', { count: minuteCount });
  }
  return i18n.t('registration.hoursLeft', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
}
