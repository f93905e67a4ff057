import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { playErrorHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { cacheReservation } from '../../../queries/reservations';
import { buildReservationUpdate } from '../../../queries/reservationWrites';
import { isUnknownOutcome } from '../../../utils/errorMessages';
import { mergeEdit } from '../editConflict';
import { createReservationSchema, getEditReservationValues } from '../reservationForm';
import { useRefusalReset } from './useRefusalReset';

/** The returned `reservation` is the version being edited. Only resolving a conflict replaces it. */
export function useEditReservationForm(initialReservation) {
  const queryClient = useQueryClient();
  const [reservation, setReservation] = useState(initialReservation);
  // `lastConflict` outlives `mutation.error`, so that the sheet keeps its content while it closes.
  const [lastConflict, setLastConflict] = useState(null);
  // After an unanswered attempt, a null `totalPrice` would keep that attempt's price.
  const [mayHaveSavedPrice, setMayHaveSavedPrice] = useState(false);
  const { form, mutation } = useMutationForm({
    // Building the schema is slow, and only a submission needs it.
    schema: z.lazy(() => createReservationSchema(reservation.currency)),
    defaultValues: getEditReservationValues(reservation),
    ...buildReservationUpdate(reservation.id),
    onSuccess: (savedReservation) => cacheReservation(queryClient, savedReservation),
    onError(error, { totalPrice }) {
      if (isUnknownOutcome(error) && totalPrice !== null) setMayHaveSavedPrice(true);
    },
  });
  useRefusalReset(form, mutation);

  function recordConflict(error) {
    // A conflict on one of `moves` has no `latestReservation`.
    if (!error.details?.latestReservation) return;
    const { latestReservation, history } = error.details;
    const merge = mergeEdit(reservation, form.getValues(), latestReservation);
    cacheReservation(queryClient, latestReservation);
    setLastConflict({ latestReservation, history, merge });
  }

  function saveChanges(requestFields) {
    function sendValues(values) {
      const totalPrice = values.totalPrice ?? (mayHaveSavedPrice ? reservation.totalPrice : null);
      mutation.mutate(
        { ...values, totalPrice, version: reservation.version, ...requestFields },
        { onError: recordConflict },
      );
    }
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  function reloadLatestVersion() {
    mutation.reset();
    setReservation(lastConflict.latestReservation);
    form.reset(getEditReservationValues(lastConflict.latestReservation));
  }

  function keepOwnChanges() {
    reloadLatestVersion();
    form.reset(lastConflict.merge.values, { keepDefaultValues: true });
  }

  return {
    form,
    mutation,
    reservation,
    lastConflict,
    hasConflict: Boolean(mutation.error?.details?.latestReservation),
    saveChanges,
    reloadLatestVersion,
    keepOwnChanges,
  };
}
