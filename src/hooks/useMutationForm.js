import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useWrite } from './useWrite';
import { playErrorHaptic } from '../device/haptics';
import { getIsOffline } from '../stores/connectionStore';
import { applyFieldErrors, isUnknownOutcome } from '../utils/errorMessages';

/**
 * A form that `schema` validates and a write saves. The other options are those of `useWrite`. The
 * server's field errors appear under their fields, and the typed values are kept.
 *
 * The keyboard's enter key cannot be disabled, so `submitForm` itself sends nothing during a request
 * or, with `requiresConnection`, while offline.
 */
export function useMutationForm({
  schema,
  defaultValues,
  requiresConnection = false,
  editOptions,
  onError,
  ...write
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const mutation = useWrite({
    ...write,
    onError(error, body) {
      playErrorHaptic();
      applyFieldErrors(form, error);
      // DiscardGuard reads this error, which the next submission clears.
      if (isUnknownOutcome(error)) form.setError('root.unknownOutcome', { type: error.code });
      onError?.(error, body);
    },
  });

  function isFieldChanged(name) {
    // An attempt whose response was lost can have saved a change that the user has since undone.
    const wasSent = mutation.variables?.[name] !== undefined;
    // The form holds a copy of an array, so identity would count it as changed.
    const defaultValue = form.formState.defaultValues[name];
    return wasSent || JSON.stringify(form.getValues(name)) !== JSON.stringify(defaultValue);
  }

  function pickChanges(values) {
    const { alwaysSentFields, linkedFields } = editOptions;
    const names = [...Object.keys(values).filter(isFieldChanged), ...alwaysSentFields];
    if (linkedFields.some(isFieldChanged)) names.push(...linkedFields);
    return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
  }

  function sendValues(values) {
    if (mutation.isPending || (requiresConnection && getIsOffline())) return;
    mutation.mutate(editOptions ? pickChanges(values) : values);
  }

  const submitForm = form.handleSubmit(sendValues, playErrorHaptic);
  return { form, mutation, submitForm };
}
