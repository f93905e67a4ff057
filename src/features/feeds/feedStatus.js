import { differenceInHours, differenceInMinutes, parseISO } from 'date-fns';

import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dateFormats';

export const STATUS_STYLES = {
  synced: { icon: 'check-circle-outline', tint: 'green' },
  pending: { icon: 'sync', tint: 'blue' },
  export_only: { icon: 'calendar-export', tint: 'grey' },
  empty: { icon: 'calendar-question', tint: 'amber' },
  failing: { icon: 'sync-alert', tint: 'red' },
  // The channel has never read the export. This is no `status` of the API.
  unread: { icon: 'clock-outline', tint: 'amber' },
};

export function hasProblem(feed) {
  return feed.status === 'failing' || feed.status === 'empty';
}

/** Translates the form of the text `key` that suits the age of `timestamp`. */
export function describeAge(key, timestamp, now, values) {
  if (timestamp === null) return i18n.t(`${key}.never`, values);
  const minutes = differenceInMinutes(now, parseISO(timestamp));
  const hours = differenceInHours(now, parseISO(timestamp));
  if (minutes < 1) return i18n.t(`${key}.now`, values);
  if (hours < 1) return i18n.t(`${key}.minutes`, { ...values, minutes });
  if (hours < 24) return i18n.t(`${key}.hours`, { ...values, hours });
  return i18n.t(`${key}.date`, { ...values, date: formatDate(timestamp) });
}

export function describeStatus(feed, now) {
  return feed.status === 'synced'
    ? describeAge('feeds.synced', feed.lastImportedAt, now)
    : i18n.t(`feeds.status.${feed.status}`);
}

/** Describes the number of `feeds` with a problem, or else the oldest `lastImportedAt`. */
export function describeOverallStatus(feeds, now) {
  if (feeds.length === 0) return i18n.t('feeds.notConnected');
  const problemCount = feeds.filter(hasProblem).length;
  if (problemCount > 0) return i18n.t('feeds.problemCount', { count: problemCount });
  const [oldestTimestamp = null] = feeds
    .map((feed) => feed.lastImportedAt)
    .filter(Boolean)
    .sort();
  return describeAge('feeds.synced', oldestTimestamp, now);
}
