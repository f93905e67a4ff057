import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow, StatusPill } from '../../../components';
import { spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDate } from '../../../utils/dateFormats';

export function ContactCard({ contact, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, country, stayCount, latestArrival } = contact;
  const arrivalKey = latestArrival >= today ? 'contacts.bookedArrival' : 'contacts.lastArrival';
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={appendCountryFlag(name, country)}
        subtitle={
          latestArrival ? t(arrivalKey, { date: formatDate(latestArrival) }) : t('contacts.noStays')
        }
        accessory={
          stayCount > 1 && (
            <StatusPill tint="purple" label={t('contacts.stayCount', { count: stayCount })} />
          )
        }
        onPress={() => navigation.navigate('GuestProfile', { contactId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: 2 },
});
