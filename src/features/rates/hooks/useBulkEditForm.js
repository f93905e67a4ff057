import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { applyBulkEdit } from '../../../services/rates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useToday } from '../../properties/hooks/useToday';
import { createBulkEditSchema, getBulkEditValues } from '../bulkEditForm';

/** Without arguments, no unit is selected and the period is the coming seven days. */
export function useBulkEditForm({ unitIds = [], from, to } = {}) {
  const property = useCurrentProperty();
  const today = useToday();
  const { form, mutation, submitForm } = useMutationForm({
    schema: createBulkEditSchema(property.currency),
    defaultValues: getBulkEditValues({ unitIds, from: from ?? today, to }),
    mutationFn: (request, idempotencyKey) =>
      applyBulkEdit({ ...request, propertyId: property.id }, idempotencyKey),
    onSuccess: () => playSuccessHaptic(),
  });

  /** Keeps the units and the period. The changes are cleared, so that none is applied twice. */
  function startNextEdit() {
    form.reset(getBulkEditValues(mutation.variables));
    mutation.reset();
  }

  return { form, mutation, submitForm, startNextEdit };
}
