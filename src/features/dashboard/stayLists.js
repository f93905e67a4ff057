// A list name is "arrivals", "departures", "inHouse", "newestReservations" or an attention kind.
import { i18n } from '../../i18n';
import { formatDate, formatNightCount, formatTimeOfDay } from '../../utils/dateFormats';
import { getDateTimeInTimeZone } from '../../utils/dates';
import { describeReadiness } from '../cleaning/readiness';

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

function getArrivalTime(stay, property) {
  return stay.arrivalTime ?? property.checkInTime;
}

/** Equal stays keep the server's order, which is by name. */
function sortStays(stays, listName, property) {
  const getKey = {
    arrivals: (stay) => getArrivalTime(stay, property),
    departures: (stay) => stay.checkedOutAt ?? '',
    inHouse: (stay) => stay.departure,
  }[listName];
  return getKey
    ? [...stays].sort((first, second) => getKey(first).localeCompare(getKey(second)))
    : stays;
}

/**
 * Returns `{ name, stays, count, arrivals }`. Arrivals and departures add `completedCount` and list
 * the completed stays last. An attention kind adds the other fields of its item.
 */
export function getStayList(dashboard, name, property) {
  const list = { name, arrivals: dashboard.arrivals, stays: [], count: 0 };
  if (!dashboard[name]) {
    const item = dashboard.attentionItems.find(({ kind }) => kind === name);
    return item ? { ...list, ...item, count: item.stayCount ?? item.count } : list;
  }
  const stays = sortStays(dashboard[name], name, property);
  const statuses = COMPLETED_STATUSES[name];
  if (!statuses) return { ...list, stays, count: stays.length };

  const completedStays = stays.filter(({ status }) => statuses.includes(status));
  const pendingStays = stays.filter(({ status }) => !statuses.includes(status));
  return {
    ...list,
    stays: [...pendingStays, ...completedStays],
    count: stays.length,
    completedCount: completedStays.length,
  };
}

/** Returns "check_in" or "check_out" if the row of `stay` has that button, and otherwise null. */
export function getRowAction(stay, listName) {
  return stay.dueAction === ROW_ACTIONS[listName] ? stay.dueAction : null;
}

/** Returns the first column of a row: a time or a date, and a caption. */
export function describeSchedule(stay, listName, property) {
  const nights = formatNightCount(stay.arrival, stay.actualDeparture ?? stay.departure);
  switch (listName) {
    case 'arrivals':
      return [formatTimeOfDay(getArrivalTime(stay, property)), nights];
    case 'departures':
      return [
        stay.checkedOutAt
          ? formatDate(getDateTimeInTimeZone(stay.checkedOutAt, property.timeZone), 'time')
          : formatTimeOfDay(property.checkOutTime),
        nights,
      ];
    case 'inHouse':
    case 'overdue_departure':
      return [formatDate(stay.departure), i18n.t('dashboard.departureCaption')];
    default:
      return [formatDate(stay.arrival), nights];
  }
}

/** Like `describeReadiness`. A departure's unit is due by the arrival of its next guests. */
export function describeUnit(stay, list, property) {
  if (!ROW_ACTIONS[list.name]) return null;
  const readiness = describeReadiness(stay, property);
  if (!readiness || list.name !== 'departures' || stay.unitReadiness !== 'dirty') return readiness;
  const nextStay = list.arrivals.find(
    ({ unitId, status }) => unitId === stay.unitId && status === 'confirmed',
  );
  if (!nextStay) return readiness;
  const time = formatTimeOfDay(getArrivalTime(nextStay, property));
  return { ...readiness, text: i18n.t('cleaning.dirtyUntil', { time }) };
}

export function describeEmptyList(listName, isToday) {
  const group = isToday ? 'emptyToday' : 'emptyOnDate';
  return i18n.t([`dashboard.${group}.${listName}`, 'dashboard.attentionResolved']);
}
