/** Opens the item's only stay, or the list of its stays. */
function openStays(navigation, item, date) {
  if (item.stays.length === 1)
    navigation.navigate('ReservationDetail', { reservationId: item.stays[0].id });
  else navigation.navigate('DashboardList', { date, listName: item.kind });
}

function createRouteOpener(routeName) {
  return (navigation) => navigation.navigate(routeName);
}

/**
 * The kinds of AttentionItem that the app shows. A kind's texts are `dashboard.attention.<kind>`
 * and, if it lists stays, `dashboard.titles.<kind>`.
 */
export const ATTENTION_KINDS = {
  double_booking: {
    icon: 'calendar-alert',
    tint: 'red',
    openItem: createRouteOpener('DoubleBookings'),
  },
  booking_request: { icon: 'message-question-outline', openItem: openStays },
  blocked_stay: { icon: 'calendar-remove-outline', openItem: openStays },
  online_check_in: { icon: 'account-check-outline', openItem: openStays },
  feed_problem: { icon: 'sync-alert', openItem: createRouteOpener('Channels') },
  extended_stay: { icon: 'account-question-outline', openItem: openStays },
  rescheduled_stay: { icon: 'calendar-sync-outline', openItem: openStays },
  overdue_arrival: { icon: 'account-clock-outline', openItem: openStays },
  overdue_departure: { icon: 'clock-alert-outline', openItem: openStays },
  ending_option: { icon: 'timer-sand', openItem: openStays },
  balance_due: { icon: 'cash-clock', openItem: openStays },
  refund_due: { icon: 'cash-refund', openItem: openStays },
  failed_registration: { icon: 'shield-alert-outline', tint: 'red', openItem: openStays },
  unregistered_guest: { icon: 'shield-account-outline', openItem: openStays },
  waiting_cancellation: { icon: 'shield-sync-outline', openItem: openStays },
  registration_stopped: {
    icon: 'shield-off-outline',
    tint: 'red',
    openItem: createRouteOpener('RegistrationSettings'),
  },
  monthly_report_due: { icon: 'file-clock-outline', openItem: createRouteOpener('MonthlyReport') },
  certificate_expiring: {
    icon: 'certificate-outline',
    openItem: createRouteOpener('RegistrationSettings'),
  },
  guest_data_expired: { icon: 'delete-clock-outline', openItem: createRouteOpener('GuestBook') },
};
