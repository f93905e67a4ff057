import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, StatusPill } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { appendCountryFlag, getCountryName } from '../../../utils/countries';
import { formatGuestName } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { getRegistrationPill } from '../../registration/registrationStatus';
import { hasDocument } from '../guestForm';

const MIN_NAME_WIDTH = 128;

/** Shows the nationality if `guest` comes from the offline cache, which has no document fields. */
export function GuestRow({ guest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registrationEnabled } = useCurrentProperty();
  const isOffline = useIsOffline();

  function getSubtitle() {
    if (!guest.documentType) return getCountryName(guest.nationality);
    if (!hasDocument(guest)) return t('registration.documentKind.none');
    return t(`guests.maskedDocument.${guest.documentType}`, { suffix: guest.documentNumberSuffix });
  }

  function openGuestForm() {
    navigation.navigate('GuestForm', { reservationId: guest.reservationId, guestId: guest.id });
  }

  return (
    <ListRow
      title={appendCountryFlag(formatGuestName(guest), guest.nationality)}
      subtitle={joinDetails(getSubtitle(), guest.isAddedOnline && t('onlineCheckIn.addedOnline'))}
      accessory={registrationEnabled && <RegistrationPill guest={guest} />}
      minTextWidth={MIN_NAME_WIDTH}
      onPress={isOffline ? undefined : openGuestForm}
    />
  );
}

function RegistrationPill({ guest }) {
  const { t } = useTranslation();
  const { name, tint, icon } = getRegistrationPill(guest);
  return <StatusPill label={t(`registration.status.${name}`)} tint={tint} icon={icon} />;
}
