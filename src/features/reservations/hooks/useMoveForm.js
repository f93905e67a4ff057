import { useQueryClient } from '@tanstack/react-query';

import { cacheReservation } from './useReservationQuery';
import { playErrorHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { moveReservation } from '../../../services/reservationActions';
import { useToday } from '../../properties/hooks/useToday';
import { createMoveSchema, getNewMoveValues } from '../moveForm';

/** The form keeps the version that it loaded until `acceptLatestVersion` follows a conflict. */
export function useMoveForm(reservation) {
  const queryClient = useQueryClient();
  const today = useToday();
  const { form, mutation } = useMutationForm({
    schema: createMoveSchema(reservation.currency),
    defaultValues: getNewMoveValues(reservation, today),
    mutationFn: (data) => moveReservation(reservation.id, data),
    onSuccess: (movedReservation) => cacheReservation(queryClient, movedReservation),
  });

  function saveMove(unitId, overrideRestrictions) {
    const sendValues = (values) => mutation.mutate({ ...values, unitId, overrideRestrictions });
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  function acceptLatestVersion() {
    form.setValue('version', mutation.error.details.latestReservation.version);
    queryClient.invalidateQueries();
    mutation.reset();
  }

  return { form, mutation, saveMove, acceptLatestVersion };
}
