import { useQueryClient } from '@tanstack/react-query';

import { playErrorHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { cacheReservation } from '../../../queries/reservations';
import { buildReservationMove } from '../../../queries/reservationWrites';
import { useToday } from '../../../session/useToday';
import { createMoveSchema, getNewMoveValues } from '../moveForm';

/** The form keeps the version that it loaded until `acceptLatestVersion` follows a conflict. */
export function useMoveForm(reservation) {
  const queryClient = useQueryClient();
  const today = useToday();
  const { form, mutation } = useMutationForm({
    schema: createMoveSchema(reservation.currency),
    defaultValues: getNewMoveValues(reservation, today),
    ...buildReservationMove(reservation.id),
    onSuccess: (movedReservation) => cacheReservation(queryClient, movedReservation),
  });

  function saveMove(unitId, overrideRestrictions) {
    const sendValues = (values) => mutation.mutate({ ...values, unitId, overrideRestrictions });
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  function acceptLatestVersion() {
    form.setValue('version', mutation.error.details.latestReservation.version);
    mutation.reset();
  }

  return { form, mutation, saveMove, acceptLatestVersion };
}
