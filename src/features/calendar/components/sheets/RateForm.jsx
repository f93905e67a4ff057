import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountField,
  Button,
  ErrorNotice,
  Field,
  FieldRow,
  ListRow,
  Notice,
  SectionHeader,
  Stepper,
  Switch,
} from '../../../../components';
import { MAX_NIGHT_COUNT } from '../../../../config/limits';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatAmountText } from '../../../../utils/amounts';
import { formatDate } from '../../../../utils/dateFormats';
import { describeRefusal } from '../../../../utils/refusalMessages';
import { joinDetails } from '../../../../utils/text';
import { useRateForm } from '../../hooks/useRateForm';

/** Edits the rate and the restrictions of `cells`. It saves only the fields that were changed. */
export function RateForm({ unit, cells, onDraftChange, onSaved }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { form, mutation, submitForm } = useRateForm(unit, cells, onSaved);
  const { control } = form;
  const { error, isOutcomeUnknown } = mutation;
  const { isDirty, dirtyFields, defaultValues } = form.formState;
  const hasVaryingPrice = defaultValues.price === null && !dirtyFields.price;

  useEffect(() => {
    onDraftChange({ isDirty, isOutcomeUnknown });
  }, [isDirty, isOutcomeUnknown, onDraftChange]);

  return (
    <>
      <SectionHeader title={t('calendar.rates.title')} />
      <FieldRow>
        <AmountField
          control={control}
          name="price"
          currency={currency}
          label={t('calendar.rates.price')}
          placeholder={hasVaryingPrice ? undefined : formatAmountText(unit.basePrice)}
          hint={hasVaryingPrice ? t('calendar.rates.varies') : t('calendar.rates.priceHint')}
        />
        <MinStayField control={control} />
      </FieldRow>
      <View>
        <SwitchRow control={control} name="open" label={t('calendar.rates.open')} />
        <SwitchRow
          control={control}
          name="closedToArrival"
          label={t('calendar.restrictions.closedToArrival')}
        />
        <SwitchRow
          control={control}
          name="closedToDeparture"
          label={t('calendar.restrictions.closedToDeparture')}
        />
      </View>
      {error && <ErrorNotice error={error} message={describeRefusal(error)} />}
      {mutation.data?.failedUnitDayCount > 0 && <FailureNotice result={mutation.data} />}
      <Button
        label={t('common.save')}
        requiresConnection
        disabled={!isDirty && !isOutcomeUnknown}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );
}

/** Lists the nights that a save has skipped, each with its reason. */
function FailureNotice({ result: { dayResults, unitDayCount, failedUnitDayCount } }) {
  const { t } = useTranslation();
  const lines = dayResults.flatMap(({ date, failures }) =>
    failures.map(({ reason }) =>
      joinDetails(formatDate(date, 'weekdayDayMonth'), t(`bulkEdit.failureReasons.${reason}`)),
    ),
  );
  if (unitDayCount > 0) lines.push(t('calendar.rates.restSaved'));
  return (
    <Notice
      tint="amber"
      role="alert"
      title={t('calendar.rates.failedCount', { count: failedUnitDayCount })}
      message={lines.join('\n')}
    />
  );
}

function MinStayField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'minStay' });
  const label = t('calendar.restrictions.minStay');
  return (
    <Field label={label} hint={field.value === null && t('calendar.rates.varies')}>
      <Stepper
        label={label}
        value={field.value ?? 1}
        onChange={field.onChange}
        min={1}
        max={MAX_NIGHT_COUNT}
      />
    </Field>
  );
}

function SwitchRow({ control, name, label }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={field.value === null && t('calendar.rates.varies')}
      trailing={
        <Switch label={label} value={field.value ?? false} onValueChange={field.onChange} />
      }
      style={styles.switchRow}
    />
  );
}

const styles = StyleSheet.create({ switchRow: { minHeight: 46, paddingVertical: 4 } });
