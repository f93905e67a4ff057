import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReplacedUnitNotice } from './QuoteNotices';
import { useStayQuote } from './StayQuoteProvider';
import { UnitPicker } from './UnitPicker';
import { Notice, QueryContent, Skeleton, SkeletonBlock, SwitchField } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { radii } from '../../../../theme';
import { describeViolations } from '../../../../utils/refusalMessages';
import { isAvailable } from '../../reservationForm';

function hasPastNightsInUnit(reservation, today) {
  return reservation?.status === 'checked_in' && reservation.segments.at(-1).arrival < today;
}

export function UnitField({ control, reservation }) {
  const { t } = useTranslation();
  const today = useToday();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'unitId' });
  const selection = useStayQuote();
  const { query, quotes, selectedQuote, isTooLong } = selection;
  if (isTooLong) return <Notice tint="amber" message={t('fieldErrors.invalid_night_count')} />;

  return (
    <QueryContent query={query} skeleton={<UnitFieldSkeleton />}>
      {() => (
        <>
          <UnitPicker
            ref={ref}
            quotes={quotes}
            selectedUnitId={selectedQuote?.unitId}
            onChange={field.onChange}
            error={fieldState.error}
          />
          <ReplacedUnitNotice selection={selection} />
          {hasPastNightsInUnit(reservation, today) && field.value !== reservation.unitId && (
            <Notice
              tint="amber"
              icon="history"
              message={t('reservationForm.movesPastNights', { unitName: reservation.unitName })}
            />
          )}
          {!quotes.some(isAvailable) && !selection.alternativeParams && (
            <Notice tint="amber" message={t('reservationForm.noFreeUnit')} />
          )}

          {selectedQuote?.isBookable && selectedQuote.violations.length > 0 && (
            <Notice tint="amber" message={describeViolations(selectedQuote.violations)} />
          )}
          {selectedQuote?.unitGroupId && (
            <SwitchField
              control={control}
              name="isPinned"
              label={t('reservationForm.isPinned')}
              hint={t('reservationForm.isPinnedHint')}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

function UnitFieldSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={90} height={12} />
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} height={40} radius={radii.control} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
