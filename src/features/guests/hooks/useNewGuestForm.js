import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { addGuest } from '../../../services/guests';
import { checkInReservation } from '../../../services/reservationActions';
import { buildReservationQuery } from '../../reservations/hooks/useReservationQuery';
import { guestSchema } from '../guestForm';

/**
 * Adds a guest to `reservation`. With `isCheckingIn`, it then checks the reservation in. Saving
 * lasts until the optional `onAdded(savedGuest)` resolves.
 */
export function useNewGuestForm({ reservation, defaultValues, isCheckingIn, onAdded }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const checkInMutation = useMutation({
    mutationFn: () => checkInReservation(reservation.id, { version: reservation.version }),
  });

  // A failed check-in must not fail the form: its guest is stored, and would be added twice.
  async function completeCheckIn() {
    try {
      await checkInMutation.mutateAsync();
      showSuccessToast(t('guestForm.checkedIn'));
    } catch {
      showErrorToast(t('guestForm.checkInFailed'));
    }
  }

  function waitForGuestList() {
    const { queryKey } = buildReservationQuery(reservation.propertyId, reservation.id);
    return queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }

  return useMutationForm({
    schema: guestSchema,
    defaultValues,
    mutationFn: (values, idempotencyKey) =>
      addGuest({ ...values, reservationId: reservation.id }, idempotencyKey),
    async onSuccess(guest) {
      if (isCheckingIn) await completeCheckIn();
      else showSuccessToast(t('guestForm.added'));
      await onAdded?.(guest);
      await waitForGuestList();
    },
  });
}
