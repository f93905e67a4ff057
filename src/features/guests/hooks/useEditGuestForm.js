import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSuccessToast } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildGuestUpdate } from '../../../queries/guests';
import { getStoredGuestValues, guestSchema } from '../guestForm';

const storedGuestSchema = guestSchema.extend({ version: z.number() });

function listChangedFields(before, after) {
  return Object.keys(guestSchema.shape).filter((name) => before[name] !== after[name]);
}

/** Compares the form's `values` and `latestValues` with the `baseValues` that both started from. */
function buildConflict(baseValues, values, latestValues) {
  const ownEntries = listChangedFields(baseValues, values)
    .filter((name) => values[name] !== latestValues[name])
    .map((name) => [name, values[name]]);
  return {
    latestValues,
    ownChanges: Object.fromEntries(ownEntries),
    remotelyChangedFields: listChangedFields(baseValues, latestValues),
  };
}

/** Edits the version of `guest` that the form opens with. Only resolving a conflict replaces it. */
export function useEditGuestForm(guest) {
  const { t } = useTranslation();
  // `lastConflict` outlives `mutation.error`, so that the sheet keeps its content while it closes.
  const [lastConflict, setLastConflict] = useState(null);
  const [isMergeUnsaved, setIsMergeUnsaved] = useState(false);
  const { form, mutation, submitForm } = useMutationForm({
    schema: storedGuestSchema,
    defaultValues: getStoredGuestValues(guest),
    ...buildGuestUpdate(guest.id),
    onSuccess: () => showSuccessToast(t('guestForm.saved')),
    onError: recordConflict,
  });

  function recordConflict(error) {
    if (error.code !== 'version_conflict') return;
    const latestValues = getStoredGuestValues(error.details.latestGuest);
    setLastConflict(buildConflict(form.formState.defaultValues, form.getValues(), latestValues));
  }

  function reloadLatestVersion() {
    mutation.reset();
    setIsMergeUnsaved(false);
    form.reset(lastConflict.latestValues);
  }

  function keepOwnChanges() {
    reloadLatestVersion();
    const { latestValues, ownChanges } = lastConflict;
    form.reset({ ...latestValues, ...ownChanges }, { keepDefaultValues: true });
    setIsMergeUnsaved(true);
  }

  return {
    form,
    mutation,
    submitForm,
    lastConflict,
    hasConflict: mutation.error?.code === 'version_conflict',
    isMergeUnsaved,
    reloadLatestVersion,
    keepOwnChanges,
  };
}
