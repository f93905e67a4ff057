import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountField,
  Button,
  ChipField,
  ErrorNotice,
  Field,
  FieldRow,
  ListRow,
  Notice,
  SectionHeader,
  SegmentedControl,
  Stepper,
  Switch,
  TextButton,
} from '../../../../components';
import { MAX_NIGHT_COUNT } from '../../../../config/limits';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatAmountText } from '../../../../utils/amounts';
import { formatDate } from '../../../../utils/dateFormats';
import { formatMoney } from '../../../../utils/numberFormats';
import { describeRefusal } from '../../../../utils/refusalMessages';
import { joinDetails } from '../../../../utils/text';
import { useRateForm } from '../../hooks/useRateForm';

const RESTRICTION_NAMES = ['closed', 'closedToArrival', 'closedToDeparture'];

/** Edits the rate and the restrictions of `cells`. It saves only the fields that were changed. */
export function RateForm({ unit, cells, onDraftChange, onSaved }) {
  const { t } = useTranslation();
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
        <PriceField control={control} unit={unit} cells={cells} isVarying={hasVaryingPrice} />
        <MinStayField control={control} cells={cells} />
      </FieldRow>
      {hasVaryingPrice && (
        <TextButton
          label={t('calendar.rates.useBasePrice')}
          isInline
          onPress={() => form.setValue('price', '', { shouldDirty: true })}
          style={styles.basePriceButton}
        />
      )}
      <View>
        {RESTRICTION_NAMES.map((name) => (
          <RestrictionRow
            key={name}
            control={control}
            name={name}
            isMixed={defaultValues[name] === null}
          />
        ))}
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

function PriceField({ control, unit, cells, isVarying }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const prices = cells.map((cell) => Number(cell.price));
  const range = [Math.min(...prices), Math.max(...prices)].map((price) =>
    formatMoney(price, currency),
  );
  return (
    <AmountField
      control={control}
      name="price"
      currency={currency}
      label={t('calendar.rates.price')}
      placeholder={isVarying ? undefined : formatAmountText(unit.basePrice)}
      hint={
        isVarying
          ? t('calendar.rates.priceVaries', { range: range.join(' – ') })
          : t('calendar.rates.priceHint')
      }
    />
  );
}

/** While the nights differ, it offers their values, because a stepper has no start. */
function MinStayField({ control, cells }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'minStay' });
  const label = t('calendar.restrictions.minStay');
  if (field.value === null) {
    const values = [...new Set([1, ...cells.map((cell) => cell.minStay)])];
    return (
      <ChipField
        control={control}
        name="minStay"
        label={label}
        hint={t('calendar.rates.varies')}
        options={values
          .sort((first, second) => first - second)
          .map((value) => ({ value, label: String(value) }))}
      />
    );
  }
  return (
    <Field label={label}>
      <Stepper
        label={label}
        value={field.value}
        onChange={field.onChange}
        min={1}
        max={MAX_NIGHT_COUNT}
      />
    </Field>
  );
}

/** A switch, or Yes and No if the nights differ, because a switch cannot be undecided. */
function RestrictionRow({ control, name, isMixed }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`calendar.restrictions.${name}`);
  const options = [
    { value: true, label: t('calendar.rates.yes') },
    { value: false, label: t('calendar.rates.no') },
  ];
  const input = isMixed ? (
    <SegmentedControl
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      style={styles.choice}
    />
  ) : (
    <Switch label={label} value={field.value} onValueChange={field.onChange} />
  );
  return (
    <ListRow
      title={label}
      subtitle={field.value === null && t('calendar.rates.varies')}
      trailing={input}
      style={styles.restrictionRow}
    />
  );
}

const styles = StyleSheet.create({
  restrictionRow: { minHeight: 46, paddingVertical: 4 },
  choice: { width: 112 },
  basePriceButton: { alignSelf: 'flex-start' },
});
