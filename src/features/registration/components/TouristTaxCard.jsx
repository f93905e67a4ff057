import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuestTaxRow } from './GuestTaxRow';
import { Column, ListCard, SectionHeader, Text } from '../../../components';
import { spacing } from '../../../theme';
import { countUnlistedGuests } from '../../../utils/guestList';
import { formatMoney } from '../../../utils/numberFormats';

/** The tourist tax of a ReservationDetail that has one. */
export function TouristTaxCard({ reservation }) {
  const { t } = useTranslation();
  const { touristTax, guests, currency } = reservation;
  const unlistedCount = countUnlistedGuests(reservation);
  return (
    <ListCard>
      <Column gap="xs" style={styles.row}>
        <SectionHeader
          title={t('touristTax.title')}
          action={
            <Text variant="section" isTabular>
              {formatMoney(touristTax.amount, currency)}
            </Text>
          }
        />
        <Text variant="secondary" color="textSecondary">
          {t('touristTax.includesPromotion', {
            amount: formatMoney(touristTax.promotionAmount, currency),
          })}
        </Text>
      </Column>
      {touristTax.guests.map((guestTax) => (
        <GuestTaxRow
          key={guestTax.guestId}
          guest={guests.find(({ id }) => id === guestTax.guestId)}
          guestTax={guestTax}
          currency={currency}
        />
      ))}
      {guests.length > 0 && unlistedCount > 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.row}>
          {t('touristTax.unlistedGuests', { count: unlistedCount })}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
