import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components';

/** `arrival` defaults to today. */
export function NewReservationButton({ arrival }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      label={t('reservations.add')}
      onPress={() => navigation.navigate('NewReservation', { arrival })}
    />
  );
}
