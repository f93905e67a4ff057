import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuestTaxRow } from './GuestTaxRow';
import { Column, ListCard, SectionHeader, Text, ValueRow } from '../../../components';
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
      {touristTax.unlistedAmount > 0 && (
        <ValueRow
          title={
            touristTax.isEstimate
              ? t('touristTax.unlistedGuests', { count: unlistedCount })
              : t('touristTax.otherGuests')
          }
          subtitle={touristTax.isEstimate && t('touristTax.estimateHint')}
          value={formatMoney(touristTax.unlistedAmount, currency)}
        />
      )}
      {!reservation.isActive && (
        <Text variant="secondary" color="textSecondary" style={styles.row}>
          {t('touristTax.storedHint')}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
