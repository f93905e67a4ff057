import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../components';
import { playErrorHaptic } from '../../../device/haptics';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';
import { applyBulkEdit } from '../../../services/rates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { createRateSchema, getRateValues } from '../rateForm';

/** A form that saves its changed fields as a bulk edit of `cells`. */
export function useRateForm(unit, cells, onSaved) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const form = useForm({
    resolver: zodResolver(createRateSchema(property.currency)),
    defaultValues: getRateValues(cells),
  });
  const { dirtyFields } = form.formState;
  const mutation = useIdempotentMutation({
    mutationFn: applyBulkEdit,
    onError: playErrorHaptic,
    onSuccess() {
      showSuccessToast(t('calendar.rates.saved'));
      onSaved();
    },
  });

  function saveChanges(values) {
    mutation.mutate({
      propertyId: property.id,
      unitIds: [unit.id],
      from: cells[0].date,
      to: cells.at(-1).date,
      changes: Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])),
    });
  }

  return { form, mutation, submitForm: form.handleSubmit(saveChanges, playErrorHaptic) };
}
