import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, ListRow, StatusPill, useCardRowStyle } from '../../../components';
import { spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDate } from '../../../utils/dateFormats';

/** The rows of the directory form a card, whose corners belong to the `isFirst` and `isLast` rows. */
export function ContactRow({ contact, today, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardStyle = useCardRowStyle({ isFirst, isLast });
  const { id, name, country, stayCount, latestArrival } = contact;
  const arrivalKey = latestArrival >= today ? 'contacts.bookedArrival' : 'contacts.lastArrival';
  return (
    <ListRow
      title={appendCountryFlag(name, country)}
      subtitle={
        latestArrival ? t(arrivalKey, { date: formatDate(latestArrival) }) : t('contacts.noStays')
      }
      accessory={
        stayCount > 1 && (
          <StatusPill
            tint="purple"
            icon="star"
            label={t('contacts.stayCount', { count: stayCount })}
          />
        )
      }
      trailing={<Icon name="chevron-right" size={22} />}
      onPress={() => navigation.navigate('GuestProfile', { contactId: id })}
      style={[cardStyle, styles.row]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm, gap: spacing.xs },
});
