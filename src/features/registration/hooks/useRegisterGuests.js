import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildGuestRegistration } from '../../../queries/registration';
import { invalidateReservation } from '../../../queries/reservations';
import { registerGuest } from '../../../services/registration';
import { isAccountProblem } from '../problems';
import { isRegistered } from '../registrationStatus';

/** Sends the unregistered guests of `reservation` in turn, and shows each result as it arrives. */
export function useRegisterGuests(reservation) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  async function registerGuests() {
    const results = [];
    for (const guest of reservation.guests.filter((guest) => !isRegistered(guest))) {
      const result = await registerGuest(guest.id);
      results.push(result);
      await invalidateReservation(queryClient, reservation);
      // More attempts with a wrong password could lock the AJPES account.
      if (isAccountProblem(result.registrationProblem)) break;
    }
    return results;
  }

  return useWrite({
    ...buildGuestRegistration(registerGuests),
    onSuccess(results) {
      if (results.every(isRegistered)) {
        showSuccessToast(t('registration.registered', { count: results.length }));
      } else if (results.some((guest) => guest.registrationStatus === 'failed')) {
        showErrorToast(t('registration.notAllRegistered'));
      }
    },
    onError: showToastForError,
  });
}
