import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PartyFields } from './PartyFields';
import { RoomList } from './RoomList';
import { UnitField } from './UnitField';
import { Card, DateRangeField, MonthGrid, Notice } from '../../../../components';
import { useFullNightsQuery } from '../../../../queries/availability';
import { useToday } from '../../../../session/useToday';
import { formatDate } from '../../../../utils/dateFormats';
import { findLastKeptSegment } from '../../reservationForm';

/** `reservation` is the stored reservation when one is edited. */
export const StayFields = memo(function StayFields({ control, reservation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [arrival, rooms] = useWatch({ control, name: ['arrival', 'rooms'] });
  return (
    <Card title={t('reservationForm.stay')}>
      <DateRangeField
        control={control}
        startName="arrival"
        endName="departure"
        label={t('reservationForm.dates')}
        kind="stay"
        today={today}
        renderMonth={
          reservation ? undefined : (props) => <StayMonth control={control} {...props} />
        }
      />
      {arrival < today && arrival !== reservation?.arrival && (
        <Notice tint="amber" icon="history" message={t('reservationForm.pastArrival')} />
      )}
      {rooms ? (
        <RoomList control={control} />
      ) : (
        <>
          <PartyFields control={control} />
          <UnitField control={control} reservation={reservation} />
        </>
      )}
      {reservation?.segments.length > 1 && (
        <MovedStayNotice control={control} reservation={reservation} />
      )}
    </Card>
  );
});

/** Marks the nights on which no unit for the form's party is free. */
function StayMonth({ control, ...gridProps }) {
  const [adults, children, rooms] = useWatch({ control, name: ['adults', 'children', 'rooms'] });
  const { data: fullDates } = useFullNightsQuery(gridProps.month, rooms ? 1 : adults + children);
  return <MonthGrid {...gridProps} fullDates={fullDates} />;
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
