import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow } from '../../../../components';
import { useCurrentProperty } from '../../../properties/hooks/useCurrentProperty';
import { composeEmail, composeTextMessage } from '../../contactLinks';

export function MessageOptions({ reservation, onClose }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { phone, email } = reservation;
  return (
    <View>
      <ListRow
        leading={<IconTile icon="message-text" tint="blue" />}
        title={t('reservations.contact.textMessage')}
        subtitle={phone ?? t('reservations.contact.noPhone')}
        disabled={!phone}
        onPress={() => composeTextMessage(phone).then(onClose)}
      />
      <ListRow
        leading={<IconTile icon="email" tint="purple" />}
        title={t('reservations.contact.email')}
        subtitle={email ?? t('reservations.contact.noEmail')}
        isSubtitleSingleLine={Boolean(email)}
        disabled={!email}
        onPress={() => composeEmail(reservation, property.name).then(onClose)}
      />
    </View>
  );
}
