import { getKindOptions } from './notificationKinds';
import { hasPermission } from '../../session/currentProperty';

// A target is the argument list of `navigation.navigate`.

function getTabTarget(screen) {
  return ['Tabs', { screen }, { pop: true }];
}

/** A member without the Statistics tab has the inbox as that tab. */
export function getInboxTarget(property) {
  return hasPermission(property, 'view_revenue') ? ['Inbox'] : getTabTarget('InboxTab');
}

/** `routeNames` are the screens that the user may open. If none fits, the inbox opens. */
export function getNotificationTarget({ kind, reservationId }, { property, routeNames }) {
  const { route, tab } = getKindOptions(kind);
  if (tab) return getTabTarget(tab);
  if (routeNames.includes(route)) return [route];
  return reservationId ? ['ReservationDetail', { reservationId }] : getInboxTarget(property);
}
