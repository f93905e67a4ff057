import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnitField } from './UnitField';
import { Card, DateRangeField, FieldRow, Notice, StepperField } from '../../../../components';
import { MAX_GUESTS_PER_UNIT } from '../../../../config/limits';
import { useToday } from '../../../../session/useToday';
import { formatDate } from '../../../../utils/dateFormats';

/** `reservation` is the stored reservation when one is edited. */
export function StayFields({ control, reservation }) {
  const { t } = useTranslation();
  const today = useToday();
  const arrival = useWatch({ control, name: 'arrival' });
  return (
    <Card title={t('reservationForm.stay')}>
      <DateRangeField
        control={control}
        startName="arrival"
        endName="departure"
        label={t('reservationForm.dates')}
        kind="stay"
        today={today}
      />
      {arrival < today && arrival !== reservation?.arrival && (
        <Notice tint="amber" icon="history" message={t('reservationForm.pastArrival')} />
      )}
      <FieldRow>
        <StepperField
          control={control}
          name="adults"
          label={t('reservationForm.adults')}
          min={1}
          max={MAX_GUESTS_PER_UNIT}
        />
        <StepperField
          control={control}
          name="children"
          label={t('reservationForm.children')}
          min={0}
          max={MAX_GUESTS_PER_UNIT}
        />
      </FieldRow>
      <UnitField control={control} reservation={reservation} />
      {reservation?.segments.length > 1 && (
        <Notice
          tint="blue"
          icon="swap-horizontal"
          message={t('reservationForm.movedStay', {
            date: formatDate(reservation.segments.at(-1).arrival),
          })}
        />
      )}
    </Card>
  );
}
