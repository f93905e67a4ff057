import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice, NoticeButton } from '../../../components';

/** Links to the edit form, because the assumed party size of 1 limits the guest list. */
export function PartySizeNotice({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { channelName } = reservation.feedLink;
  return (
    <Notice
      tint="blue"
      icon="account-multiple-outline"
      title={t('guests.partySize.title')}
      message={t('guests.partySize.message', { channelName })}
    >
      <NoticeButton
        label={t('guests.partySize.action')}
        color="blue"
        requiresConnection
        onPress={() => navigation.navigate('EditReservation', { reservationId: reservation.id })}
      />
    </Notice>
  );
}
