import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showErrorToast, TextButton } from '../../../components';
import { useCurrentProperty, useHasPermission } from '../../../session/currentProperty';
import { useRegisterGuests } from '../hooks/useRegisterGuests';

/** Registers the guests of a ReservationDetail, or leads to what is missing for that. */
export function RegisterRow({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registrationEnabled } = useCurrentProperty();
  const canManageRegistration = useHasPermission('manage_registration');
  const mutation = useRegisterGuests(reservation);
  const hasFailed = reservation.guests.some((guest) => guest.registrationStatus === 'failed');
  const idleLabel = hasFailed ? t('registration.retry') : t('registration.register');

  function handlePress() {
    if (!registrationEnabled && canManageRegistration) navigation.navigate('RegistrationSettings');
    else if (!registrationEnabled) showErrorToast(t('errors.registration_not_set_up'));
    else if (reservation.guests.length > 0) mutation.mutate();
    else navigation.navigate('GuestForm', { reservationId: reservation.id });
  }

  return (
    <TextButton
      icon={hasFailed ? 'refresh' : 'shield-check-outline'}
      label={mutation.isPending ? t('registration.registering') : idleLabel}
      aria-busy={mutation.isPending}
      disabled={mutation.isPending}
      requiresConnection
      onPress={handlePress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 } });
