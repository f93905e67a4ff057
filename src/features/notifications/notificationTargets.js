// A target is the argument list of `navigation.navigate`.
import { getKindOptions } from './notificationKinds';

function getTabTarget(screen) {
  return ['Tabs', { screen }, { pop: true }];
}

export function getInboxTarget(role) {
  return role === 'owner' ? ['Inbox'] : getTabTarget('InboxTab');
}

/** `routeNames` are the screens that `role` may open. Without one that fits, the inbox opens. */
export function getNotificationTarget({ kind, reservationId }, { role, routeNames }) {
  const { route, tab } = getKindOptions(kind);
  if (tab) return getTabTarget(tab);
  if (routeNames.includes(route)) return [route];
  return reservationId ? ['ReservationDetail', { reservationId }] : getInboxTarget(role);
}
