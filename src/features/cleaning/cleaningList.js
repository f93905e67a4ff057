import { i18n } from '../../i18n';
import { formatDate, formatTimeOfDay } from '../../utils/dateFormats';
import { shiftDate } from '../../utils/dates';
import { formatParty } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';

/**
 * Returns the two days of a HousekeepingResponse, each as `{ date, isCurrent, tasks, cleanedItems,
 * idleItems, cleanUnitIds }`. Only the day that `isCurrent` has a status that can be changed.
 */
export function listDays({ date, items, todayTasks, tomorrowTasks }) {
  const busyUnitIds = new Set(todayTasks.map((task) => task.unitId));
  const otherItems = items.filter((item) => !busyUnitIds.has(item.unitId));
  const cleanedItems = otherItems
    .filter((item) => item.cleaning)
    .sort((first, second) => second.cleaning.cleanedAt.localeCompare(first.cleaning.cleanedAt));
  const idleItems = otherItems.filter((item) => !item.cleaning);
  const cleanUnitIds = new Set(
    items.filter(({ status }) => status === 'clean').map(({ unitId }) => unitId),
  );
  return [
    { date, isCurrent: true, tasks: todayTasks, cleanedItems, idleItems, cleanUnitIds },
    {
      date: shiftDate(date, 1),
      isCurrent: false,
      tasks: tomorrowTasks,
      cleanedItems: [],
      idleItems: [],
      cleanUnitIds,
    },
  ];
}

/** Returns the sections that have tasks, as `{ name, title, tasks }`. */
export function groupTasks(tasks) {
  const urgentTasks = tasks.filter((task) => task.urgency === 'arrival');
  const otherTasks = tasks.filter((task) => task.urgency !== 'arrival');
  const sections = [
    { name: 'first', tasks: urgentTasks },
    { name: urgentTasks.length > 0 ? 'then' : 'all', tasks: otherTasks },
  ];
  return sections
    .filter((section) => section.tasks.length > 0)
    .map((section) => ({ ...section, title: i18n.t(`cleaning.sections.${section.name}`) }));
}

/** Returns the props of a StatusPill, or null if the task's day has not begun and it can wait. */
export function getTaskStatus({ presence, urgency, arrivingParty }, day) {
  if (presence === 'staying')
    return { label: i18n.t('cleaning.presence.staying'), tint: 'green', icon: 'bed' };
  if (presence === 'departing' && day.isCurrent)
    return { label: i18n.t('cleaning.presence.departing'), tint: 'amber', icon: 'bed' };
  if (urgency === 'arrival') {
    const label = i18n.t('cleaning.dueBy', { time: formatTimeOfDay(arrivingParty.time) });
    return { label, tint: 'red', icon: 'clock-outline' };
  }
  if (!day.isCurrent) return null;
  return { label: i18n.t('cleaning.presence.empty'), tint: 'grey', icon: 'door-open' };
}

function describeDeparture(task, day, { checkOutTime }) {
  const { unitId, departure, presence, departingParty } = task;
  // A clean unit is listed for its next guests' cleaning note.
  if (!departure) return day.cleanUnitIds.has(unitId) ? i18n.t('cleaning.alreadyClean') : null;
  const isAwaited = presence === 'departing';
  const values = { time: formatTimeOfDay(checkOutTime), date: formatDate(departure) };
  const key = isAwaited ? 'cleaning.leaving' : 'cleaning.left';
  const text = i18n.t(key, { ...values, context: departure === day.date ? 'sameDay' : undefined });
  return departingParty?.cleaningNote ? `${text} (${departingParty.cleaningNote})` : text;
}

function describeArrival({ arrivingParty: party }, day) {
  const when =
    party.date === day.date ? formatTimeOfDay(party.time) : formatDate(party.date, 'weekday');
  const count = party.adults + party.children;
  const text = i18n.t('cleaning.arriving', { party: formatParty(party), when, count });
  return joinDetails(text, party.cleaningNote);
}

function describeStay({ stayingParty: { adults, children, spentNightCount, cleaningNote } }) {
  return joinDetails(
    i18n.t('common.guestCount', { count: adults + children }),
    spentNightCount > 0 && i18n.t('cleaning.afterNights', { count: spentNightCount }),
    cleaningNote,
  );
}

/** Returns `[departureText, guestsText]`: who has left the unit, and whom it is cleaned for. */
export function describeTask(task, day, property) {
  if (task.stayingParty) return [null, describeStay(task)];
  return [describeDeparture(task, day, property), task.arrivingParty && describeArrival(task, day)];
}

/** Returns the open tasks of `day` as a message. Like the list, it names no guest. */
export function buildListText(day, property) {
  const title = i18n.t('cleaning.sharedTitle', {
    propertyName: property.name,
    date: formatDate(day.date, 'weekdayDayMonth'),
  });
  const describeLine = (task) => {
    const details = joinDetails(
      getTaskStatus(task, day)?.label,
      ...describeTask(task, day, property),
    );
    return `• ${task.unitName}: ${details}`;
  };
  const sections = groupTasks(day.tasks).map((section) =>
    [section.title, ...section.tasks.map(describeLine)].join('\n'),
  );
  return [title, ...sections].join('\n\n');
}
