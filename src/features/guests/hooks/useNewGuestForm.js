import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCheckInCompletion } from './useCheckInCompletion';
import { showSuccessToast } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildGuestCreation } from '../../../queries/guests';
import { waitForReservation } from '../../../queries/reservations';
import { guestSchema } from '../guestForm';

/**
 * Adds a guest to `reservation`. With `isCheckingIn`, it then checks the reservation in. Saving
 * lasts until the optional `onAdded(savedGuest)` resolves.
 */
export function useNewGuestForm({ reservation, defaultValues, isCheckingIn, onAdded }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const completeCheckIn = useCheckInCompletion(reservation, 'guestForm');

  return useMutationForm({
    schema: guestSchema,
    defaultValues,
    ...buildGuestCreation(reservation.id),
    async onSuccess(guest) {
      if (isCheckingIn) await completeCheckIn();
      else showSuccessToast(t('guestForm.added'));
      await onAdded?.(guest);
      await waitForReservation(queryClient, reservation);
    },
  });
}
