import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '../../../components';
import { composeEmail, composeTextMessage, startCall } from '../../../components/contactLinks';
import { useCurrentProperty } from '../../../session/currentProperty';

/** `reference` is that of the latest reservation, for the subject of an e-mail. */
export function ContactDetailsCard({ contact: { phone, email }, reference }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  if (!phone && !email) return null;
  return (
    <ListCard>
      {phone && (
        <ListRow
          leading={<IconTile icon="phone" />}
          title={t('contacts.call')}
          subtitle={phone}
          onPress={() => startCall(phone)}
        />
      )}
      {phone && (
        <ListRow
          leading={<IconTile icon="message-text" tint="blue" />}
          title={t('reservations.contact.textMessage')}
          onPress={() => composeTextMessage(phone)}
        />
      )}
      {email && (
        <ListRow
          leading={<IconTile icon="email" tint="purple" />}
          title={t('reservations.contact.email')}
          subtitle={email}
          isSubtitleSingleLine
          onPress={() => composeEmail({ email, reference }, property.name)}
        />
      )}
    </ListCard>
  );
}
