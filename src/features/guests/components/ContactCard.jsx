import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Column, Icon, Row, StatusPill, Text } from '../../../components';
import { spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDate } from '../../../utils/dateFormats';

export function ContactCard({ contact, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, country, stayCount, latestArrival } = contact;
  const arrivalKey = latestArrival >= today ? 'contacts.bookedArrival' : 'contacts.lastArrival';
  return (
    <Card
      onPress={() => navigation.navigate('GuestProfile', { contactId: id })}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar name={name} />
        <Column isFlexible>
          <Text variant="title" numberOfLines={1}>
            {appendCountryFlag(name, country)}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {latestArrival
              ? t(arrivalKey, { date: formatDate(latestArrival) })
              : t('contacts.noStays')}
          </Text>
        </Column>
        {stayCount > 1 ? (
          <StatusPill tint="purple" label={t('contacts.stayCount', { count: stayCount })} />
        ) : (
          <Icon name="chevron-right" size={22} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
