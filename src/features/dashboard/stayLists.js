// A list name is "arrivals", "departures", "inHouse", "newestReservations" or an attention kind.
import { i18n } from '../../i18n';
import { formatDate, formatDateRange, formatNightCount } from '../../utils/dateFormats';

const ROW_ACTIONS = {
  arrivals: 'check_in',
  departures: 'check_out',
  overdue_arrival: 'check_in',
  overdue_departure: 'check_out',
};

const COMPLETED_STATUSES = {
  arrivals: ['checked_in', 'checked_out'],
  departures: ['checked_out'],
};

/**
 * Returns `{ stays, count }`. Arrivals and departures add `completedCount` and list the completed
 * stays last. An attention kind adds the other fields of its item.
 */
export function getStayList(dashboard, listName) {
  const stays = dashboard[listName];
  if (!stays) {
    const item = dashboard.attentionItems.find(({ kind }) => kind === listName);
    return item ? { ...item, count: item.stayCount ?? item.count } : { stays: [], count: 0 };
  }
  const statuses = COMPLETED_STATUSES[listName];
  if (!statuses) return { stays, count: stays.length };

  const completedStays = stays.filter(({ status }) => statuses.includes(status));
  const pendingStays = stays.filter(({ status }) => !statuses.includes(status));
  return {
    stays: [...pendingStays, ...completedStays],
    count: stays.length,
    completedCount: completedStays.length,
  };
}

/** Returns "check_in" or "check_out" if the row of `stay` has that button, and otherwise null. */
export function getRowAction(stay, listName) {
  return stay.dueAction === ROW_ACTIONS[listName] ? stay.dueAction : null;
}

export function describeStayDates({ arrival, departure }, listName) {
  switch (listName) {
    case 'arrivals':
    case 'departures':
      return formatNightCount(arrival, departure);
    case 'inHouse':
      return i18n.t('dashboard.untilDate', { date: formatDate(departure) });
    default:
      return formatDateRange(arrival, departure);
  }
}

export function describeEmptyList(listName, isToday) {
  const group = isToday ? 'emptyToday' : 'emptyOnDate';
  return i18n.t([`dashboard.${group}.${listName}`, 'dashboard.attentionResolved']);
}
