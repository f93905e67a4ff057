import { useTranslation } from 'react-i18next';

import { Card, Column, IconLabel, Notice } from '../../../../components';
import { formatDateRange, formatNightCount } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { ReservationStatusPill } from '../ReservationStatusPill';

/** Replaces StayFields for a cancelled or no-show reservation. */
export function ReadOnlyStay({ reservation }) {
  const { t } = useTranslation();
  const { arrival, departure, adults, children, status } = reservation;
  return (
    <Card title={t('reservationForm.stay')} action={<ReservationStatusPill status={status} />}>
      <Column gap="sm">
        <IconLabel
          icon="calendar-range"
          text={joinDetails(
            formatDateRange(arrival, departure, 'weekdayDayMonth'),
            formatNightCount(arrival, departure),
          )}
        />
        <IconLabel icon="bed-outline" text={reservation.unitName} />
        <IconLabel
          icon="account-multiple-outline"
          text={t('common.guestCount', { count: adults + children })}
        />
      </Column>
      <Notice tint="grey" icon="lock-outline" message={t(`reservationForm.finalStay.${status}`)} />
    </Card>
  );
}
