import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useIdempotentMutation } from './useIdempotentMutation';
import { playErrorHaptic } from '../device/haptics';
import { applyFieldErrors } from '../utils/errorMessages';

/**
 * A form that `schema` validates and `mutationFn(values, idempotencyKey)` saves. The server's field
 * errors appear under their fields, and the typed values are kept.
 */
export function useMutationForm({ schema, defaultValues, mutationFn, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const mutation = useIdempotentMutation({
    mutationFn,
    onSuccess,
    onError(error) {
      playErrorHaptic();
      applyFieldErrors(form, error);
    },
  });
  const submitForm = form.handleSubmit((values) => mutation.mutate(values), playErrorHaptic);
  return { form, mutation, submitForm };
}
