import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChecklistRow, showErrorToast, TextButton } from '../../../components';
import { useCurrentProperty, useHasPermission } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { getPartySize } from '../../../utils/guestList';
import { useRegisterGuests } from '../hooks/useRegisterGuests';
import { isRegistered } from '../registrationStatus';

/** Registers the guests of a ReservationDetail, or leads to what is missing for that. */
export function RegisterRow({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registrationEnabled } = useCurrentProperty();
  const canManageRegistration = useHasPermission('manage_registration');
  const isTooEarly = reservation.arrival > useToday() && registrationEnabled;
  const mutation = useRegisterGuests(reservation);
  const hasFailed = reservation.guests.some((guest) => guest.registrationStatus === 'failed');
  const idleLabel = hasFailed ? t('registration.retry') : t('registration.register');

  function startRegistration() {
    if (!registrationEnabled && canManageRegistration) navigation.navigate('RegistrationSettings');
    else if (!registrationEnabled) showErrorToast(t('errors.registration_not_set_up'));
    else mutation.mutate();
  }

  const registeredCount = reservation.guests.filter(isRegistered).length;
  const partySize = getPartySize(reservation);
  return (
    <ChecklistRow
      progress={registeredCount / partySize}
      title={t('registration.progress', { registeredCount, partySize })}
      subtitle={isTooEarly ? t('registration.fromArrival') : undefined}
      accessory={
        !isTooEarly &&
        registeredCount < reservation.guests.length && (
          <TextButton
            label={mutation.isPending ? t('registration.registering') : idleLabel}
            aria-busy={mutation.isPending}
            disabled={mutation.isPending}
            isInline
            requiresConnection
            onPress={startRegistration}
          />
        )
      }
    />
  );
}
