import { AS_OWNER, AS_STAFF } from '../../../../jest/fixtures';
import { getNotificationTarget } from '../notificationTargets';

const OWNER = {
  property: AS_OWNER,
  routeNames: ['Channels', 'DoubleBookings', 'RegistrationSettings'],
};

test.each([
  ['cancelled', 'id-1', ['ReservationDetail', { reservationId: 'id-1' }]],
  ['double_booking', 'id-1', ['DoubleBookings']],
  ['feed_failing', null, ['Channels']],
  ['feed_empty', null, ['Channels']],
  ['import_summary', null, ['Tabs', { screen: 'Reservations' }, { pop: true }]],
  ['registration_stopped', null, ['RegistrationSettings']],
  ['unknown_kind', null, ['Inbox']],
])('a %s notification opens its screen', (kind, reservationId, expected) => {
  expect(getNotificationTarget({ kind, reservationId }, OWNER)).toEqual(expected);
});

test('staff get their inbox instead of a screen for owners', () => {
  const target = getNotificationTarget(
    { kind: 'feed_failing' },
    { property: AS_STAFF, routeNames: [] },
  );

  expect(target).toEqual(['Tabs', { screen: 'InboxTab' }, { pop: true }]);
});
