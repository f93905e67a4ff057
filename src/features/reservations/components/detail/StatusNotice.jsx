import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BookingRequestNotice } from './BookingRequest';
import { Notice, NoticeButton } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { formatDate, formatDateTime } from '../../../../utils/dateFormats';
import { formatMoney } from '../../../../utils/numberFormats';
import { isRegistrationSetUp } from '../../../registration/registrationStatus';

/** As on the Dashboard, an ended stay needs one only to register its guests or take their money. */
function needsLateCheckIn({ departure, channelCollects }, property, today) {
  return departure > today || !channelCollects || isRegistrationSetUp(property);
}

/** Points out an overdue stay, and says whether a cancellation or a no-show holds its nights. */
export function StatusNotice({ reservation, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const today = useToday();

  const { status, arrival, departure, nightsReleased } = reservation;

  function renderActionButton(actionName) {
    return (
      <NoticeButton
        label={t(`reservations.actions.${actionName}`)}
        color="amber"
        requiresConnection
        onPress={() => actions.runAction(actionName, reservation)}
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
    // A cancelled reservation keeps `holdUntil` only if it was never confirmed.
    const context = reservation.holdUntil ? 'option' : undefined;
    return <Notice tint="grey" message={t('reservations.detail.nightsReleased', { context })} />;
  }
  if (reservation.isBookingRequest) return <BookingRequestNotice reservation={reservation} />;
  if (status === 'tentative') {
    return (
      <OptionNotice
        option={reservation}
        isGroupMember={Boolean(reservation.groupId)}
        onExtend={() => actions.runAction('extend_hold', reservation)}
      />
    );
  }
  if (status === 'no_show') {
    return (
      <Notice tint="amber" message={t('reservations.detail.nightsHeld')}>
        {renderActionButton('release_nights')}
      </Notice>
    );
  }
  if (status === 'confirmed' && arrival < today && needsLateCheckIn(reservation, property, today)) {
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

/** `option` has `holdUntil`, `requestedDeposit` and `currency`. */
export function OptionNotice({ option, isGroupMember = false, onExtend }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  const { holdUntil, requestedDeposit, currency } = option;
  const sentences = [
    requestedDeposit > 0 &&
      t('reservations.option.depositRequested', {
        amount: formatMoney(requestedDeposit, currency),
      }),
    t(isGroupMember ? 'reservations.option.memberHint' : 'reservations.option.noticeHint'),
  ];
  return (
    <Notice
      tint="purple"
      icon="timer-sand"
      title={t('reservations.option.notice', { time: formatDateTime(holdUntil, timeZone) })}
      message={sentences.filter(Boolean).join(' ')}
    >
      <NoticeButton
        label={t('reservations.actions.extend_hold')}
        color="purple"
        requiresConnection
        onPress={onExtend}
      />
    </Notice>
  );
}
