import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnitField } from './UnitField';
import { Card, DateRangeField, FieldRow, Notice, StepperField } from '../../../../components';
import { MAX_GUESTS_PER_UNIT } from '../../../../config/limits';
import { useToday } from '../../../../session/useToday';
import { formatDate } from '../../../../utils/dateFormats';
import { findLastKeptSegment } from '../../reservationForm';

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
        <MovedStayNotice control={control} reservation={reservation} />
      )}
    </Card>
  );
}

/** Says to which nights of a stay in several units the chosen unit applies. */
function MovedStayNotice({ control, reservation }) {
  const { t } = useTranslation();
  const [arrival, departure] = useWatch({ control, name: ['arrival', 'departure'] });
  const { segments, unitName } = reservation;
  const segment = findLastKeptSegment(reservation, departure);
  if (!segment) return null;

  const hasEarlierUnit = segment !== segments[0] && arrival < segment.arrival;
  const sentences = [
    hasEarlierUnit && t('reservationForm.movedStay', { date: formatDate(segment.arrival) }),
    segment !== segments.at(-1) && t('reservationForm.endsBeforeMove', { unitName }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Notice tint="blue" icon="swap-horizontal" message={sentences.join(' ')} />;
}
