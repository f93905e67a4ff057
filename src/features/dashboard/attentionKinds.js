/** Opens the item's only stay, or the list of its stays. */
function openStays(navigation, item, date) {
  if (item.count === 1)
    navigation.navigate('ReservationDetail', { reservationId: item.stays[0].id });
  else navigation.navigate('DashboardList', { date, listName: item.kind });
}

/**
 * The kinds of AttentionItem that the app shows. A kind's texts are `dashboard.attention.<kind>`
 * and, if it lists stays, `dashboard.titles.<kind>`.
 */
export const ATTENTION_KINDS = {
  overdue_arrival: { icon: 'account-clock-outline', openItem: openStays },
  overdue_departure: { icon: 'clock-alert-outline', openItem: openStays },
  balance_due: { icon: 'cash-clock', openItem: openStays },
};
