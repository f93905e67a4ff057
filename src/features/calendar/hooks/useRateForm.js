import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSuccessToast } from '../../../components';
import { playErrorHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { buildRateUpdate } from '../../../queries/rates';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatAmountText } from '../../../utils/amounts';
import { createAmountSchema } from '../../../utils/validation';

// In the form, null stands for a field that varies between the nights and has not been set. The
// form's `closed` is the API's `open`, inverted so that each switch turns a restriction on.

const RATE_FIELD_NAMES = ['price', 'closed', 'minStay', 'closedToArrival', 'closedToDeparture'];

/** A form that saves its changed fields as a bulk edit of `cells`. */
export function useRateForm(unit, cells, onSaved) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const form = useForm({
    resolver: zodResolver(createRateSchema(property.currency)),
    defaultValues: getRateValues(cells),
  });
  const { dirtyFields } = form.formState;
  const mutation = useWrite({
    ...buildRateUpdate(property.id),
    onError: playErrorHaptic,
    onSuccess({ unitDayCount, failedUnitDayCount }) {
      if (failedUnitDayCount > 0) {
        playErrorHaptic();
        // The sheet stays open with the failures. The form shows what is stored, and is not dirty.
        form.reset(unitDayCount > 0 ? form.getValues() : undefined);
        return;
      }
      showSuccessToast(t('calendar.rates.saved'));
      onSaved();
    },
  });

  function saveChanges({ closed, ...otherValues }) {
    const values = { ...otherValues, open: !closed };
    // An unanswered request can have saved a field that now has its initial value again.
    const failedChanges = mutation.isError ? mutation.variables.changes : {};
    const dirtyChanges = { ...dirtyFields, open: dirtyFields.closed };
    const isChanged = ([name]) => dirtyChanges[name] || name in failedChanges;
    mutation.mutate({
      unitIds: [unit.id],
      from: cells[0].date,
      to: cells.at(-1).date,
      changes: Object.fromEntries(Object.entries(values).filter(isChanged)),
    });
  }

  return { form, mutation, submitForm: form.handleSubmit(saveChanges, playErrorHaptic) };
}

/** An emptied price becomes null, which returns the nights to the base price. */
function createRateSchema(currency) {
  return z.looseObject({
    price: z.preprocess((text) => text?.trim() || null, createAmountSchema(currency).nullable()),
  });
}

function getRateValues(cells) {
  const nights = cells.map((cell) => ({ ...cell, closed: !cell.open }));
  const values = Object.fromEntries(
    RATE_FIELD_NAMES.map((name) => {
      const isShared = nights.every((night) => night[name] === nights[0][name]);
      return [name, isShared ? nights[0][name] : null];
    }),
  );
  return { ...values, price: values.price && formatAmountText(values.price) };
}
