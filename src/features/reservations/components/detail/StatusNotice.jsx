import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingRequestNotice } from './BookingRequest';
import { Notice, NoticeButton, TextButton } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { spacing } from '../../../../theme';
import { formatDate, formatDateTime } from '../../../../utils/dateFormats';
import { formatMoney } from '../../../../utils/numberFormats';

/** Points out an overdue stay, and says whether a cancellation or a no-show holds its nights. */
export function StatusNotice({ reservation, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useCurrentProperty();
  const { status, arrival, departure, nightsReleased } = reservation;

  function renderActionButton(actionName, color = 'amber') {
    return (
      <TextButton
        label={t(`reservations.actions.${actionName}`)}
        color={color}
        requiresConnection
        onPress={() => actions.runAction(actionName, reservation)}
        style={styles.button}
      />
    );
  }

  if (reservation.rebookedAsId) {
    return (
      <Notice
        tint="blue"
        icon="calendar-refresh-outline"
        message={t('reservations.detail.rebooked')}
      >
        <NoticeButton
          label={t('reservations.detail.openRebooked')}
          color="blue"
          onPress={() =>
            navigation.push('ReservationDetail', { reservationId: reservation.rebookedAsId })
          }
        />
      </Notice>
    );
  }
  if (nightsReleased) {
    return <Notice tint="grey" message={t('reservations.detail.nightsReleased')} />;
  }
  if (reservation.isBookingRequest) return <BookingRequestNotice reservation={reservation} />;
  if (status === 'tentative') {
    const { holdUntil, requestedDeposit, currency } = reservation;
    return (
      <Notice
        tint="purple"
        icon="timer-sand"
        title={t('reservations.option.notice', { time: formatDateTime(holdUntil, timeZone) })}
        message={t('reservations.option.noticeHint', {
          context: requestedDeposit ? 'deposit' : undefined,
          amount: formatMoney(requestedDeposit, currency),
        })}
      >
        {renderActionButton('extend_hold', 'purple')}
      </Notice>
    );
  }
  if (status === 'no_show') {
    return (
      <Notice tint="amber" message={t('reservations.detail.nightsHeld')}>
        {renderActionButton('release_nights')}
      </Notice>
    );
  }
  if (status === 'confirmed' && arrival < today) {
    const message = t('reservations.detail.arrivalOverdue', { date: formatDate(arrival) });
    return (
      <Notice tint="amber" message={message}>
        {renderActionButton('no_show')}
      </Notice>
    );
  }
  if (status === 'checked_in' && departure < today) {
    const message = t('reservations.detail.departureOverdue', { date: formatDate(departure) });
    return <Notice tint="amber" message={message} />;
  }
  return null;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
