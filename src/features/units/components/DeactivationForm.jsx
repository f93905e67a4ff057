import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  DateField,
  ErrorNotice,
  Notice,
  Row,
  showSuccessToast,
  Text,
  TextButton,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildUnitDeactivation } from '../../../queries/units';
import { formatDate } from '../../../utils/dateFormats';
import { choiceSchema } from '../../../utils/validation';

const deactivationSchema = z.object({ fromDate: choiceSchema });

export function DeactivationForm({ unitId, today, onSuccess }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: deactivationSchema,
    defaultValues: { fromDate: today },
    ...buildUnitDeactivation(unitId),
    onSuccess(unit) {
      showSuccessToast(unit.active ? t('units.deactivate.scheduled') : t('units.deactivate.done'));
      onSuccess();
    },
  });
  const earliestDate = mutation.error?.details?.earliestFromDate;

  function selectEarliestDate() {
    form.setValue('fromDate', earliestDate);
    mutation.reset();
  }

  return (
    <>
      <Text color="textSecondary">{t('units.deactivate.message')}</Text>
      <DateField
        control={form.control}
        name="fromDate"
        label={t('units.deactivate.fromDate')}
        today={today}
        minDate={today}
      />
      {earliestDate ? (
        <FutureStaysNotice earliestDate={earliestDate} onSelectDate={selectEarliestDate} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button
        label={t('units.deactivate.confirm')}
        variant="danger"
        requiresConnection
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );
}

function FutureStaysNotice({ earliestDate, onSelectDate }) {
  const { t } = useTranslation();
  const date = formatDate(earliestDate);
  return (
    <Notice tint="amber" message={t('units.deactivate.booked', { date })}>
      <Row>
        <TextButton
          icon="calendar-check-outline"
          label={t('units.deactivate.useDate', { date })}
          color="amber"
          onPress={onSelectDate}
        />
      </Row>
    </Notice>
  );
}
