import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  DateField,
  Notice,
  QueryContent,
  Skeleton,
  SkeletonBlock,
} from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { radii } from '../../../../theme';
import { describeViolations } from '../../../../utils/refusalMessages';
import { getLastNight } from '../../moveForm';
import { ReplacedUnitNotice } from '../form/QuoteNotices';
import { UnitPicker } from '../form/UnitPicker';

export function DestinationCard({ control, reservation, selection }) {
  const { t } = useTranslation();
  const today = useToday();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'unitId' });
  const { query, quotes, selectedQuote, fromDate } = selection;
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={78} radius={radii.control} />
    </Skeleton>
  );

  return (
    <Card title={t('reservations.move.destination')}>
      <DateField
        control={control}
        name="fromDate"
        label={t('reservations.move.fromDate')}
        hint={fromDate > reservation.arrival && t('reservations.move.fromDateHint')}
        today={today}
        minDate={reservation.arrival}
        maxDate={getLastNight(reservation)}
      />
      {fromDate < today && <Notice tint="amber" message={t('reservations.move.pastDate')} />}
      <QueryContent query={query} skeleton={skeleton}>
        {() =>
          quotes.some((quote) => quote.isBookable) ? (
            <UnitPicker
              ref={ref}
              quotes={quotes}
              selectedUnitId={selectedQuote?.unitId}
              onChange={field.onChange}
              error={fieldState.error}
            />
          ) : (
            <Notice tint="amber" message={t('reservations.move.noFreeUnit')} />
          )
        }
      </QueryContent>
      <ReplacedUnitNotice selection={selection} />
      {selectedQuote?.isBookable && selectedQuote.violations.length > 0 && (
        <Notice tint="amber" message={describeViolations(selectedQuote.violations)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
