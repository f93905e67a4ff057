import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { appendCountryFlag, getCountryName } from '../../../utils/countries';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { RegistrationPill } from '../../registration/components/RegistrationPill';
import { formatGuestName } from '../guestList';

const MIN_NAME_WIDTH = 128;

/** The offline cache holds no document data, so a cached guest shows the nationality instead. */
export function GuestRow({ guest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registrationEnabled } = useCurrentProperty();
  const isOffline = useIsOffline();
  const subtitle = guest.documentType
    ? t(`guests.maskedDocument.${guest.documentType}`, { suffix: guest.documentNumberSuffix })
    : getCountryName(guest.nationality);

  function openGuestForm() {
    navigation.navigate('GuestForm', { reservationId: guest.reservationId, guestId: guest.id });
  }

  return (
    <ListRow
      title={appendCountryFlag(formatGuestName(guest), guest.nationality)}
      subtitle={subtitle}
      accessory={registrationEnabled && <RegistrationPill guest={guest} />}
      minTextWidth={MIN_NAME_WIDTH}
      onPress={isOffline ? undefined : openGuestForm}
    />
  );
}
