import { parseISO } from 'date-fns';

import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dateFormats';
import { shiftDate, toIsoDate } from '../../utils/dates';

/** Returns the list's items: a `day` item, then a `notification` item for each of that day. */
export function buildInboxItems(notifications) {
  const dates = notifications.map(({ sentAt }) => toIsoDate(parseISO(sentAt)));
  return notifications.flatMap((notification, index) => {
    const { id } = notification;
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const item = { type: 'notification', id, notification, isFirst, isLast };
    return isFirst ? [{ type: 'day', id: `day-${id}`, date }, item] : [item];
  });
}

/** The inbox spans all properties, so its days are those of the phone's time zone. */
export function formatDayTitle(date) {
  const today = toIsoDate(new Date());
  if (date === today) return i18n.t('common.today');
  if (date === shiftDate(today, -1)) return i18n.t('notifications.yesterday');
  return formatDate(date, 'weekdayDayMonth');
}
