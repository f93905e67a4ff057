import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';

/** A tab's header button that opens the reservation list with its search field focused. */
export function SearchReservationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="magnify"
      label={t('common.search')}
      onPress={() => navigation.navigate('Reservations', { shouldFocusSearch: true })}
    />
  );
}
