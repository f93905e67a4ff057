import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Column, IconLabel, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { appendCountryFlag } from '../../../../utils/countries';
import { formatDateRange } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { ReservationStatusPill } from '../ReservationStatusPill';

/** `onLongPress` is optional, and is called with the reservation. */
export function ReservationCard({ reservation, onLongPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = formatDateRange(reservation.arrival, reservation.departure);
  const nightCount = countDaysBetween(reservation.arrival, reservation.departure);
  const guestCount = reservation.adults + reservation.children;
  const price = formatMoney(reservation.totalPrice, reservation.currency);
  const label = [
    reservation.mainGuestName,
    t(`reservations.status.${reservation.status}`),
    reservation.unitName,
    dates,
    t('common.nightCount', { count: nightCount }),
    t('common.guestCount', { count: guestCount }),
    price,
  ].join(', ');

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: reservation.id })}
      onLongPress={onLongPress && (() => onLongPress(reservation))}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar name={reservation.mainGuestName} />
        <Column isFlexible>
          <Text variant="title" numberOfLines={1}>
            {appendCountryFlag(reservation.mainGuestName, reservation.guestCountry)}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinDetails(reservation.unitName, reservation.channelName)}
          </Text>
        </Column>
        <ReservationStatusPill status={reservation.status} />
      </Row>
      <Row>
        <Row gap="md" isFlexible isWrapping>
          <IconLabel icon="calendar-range" text={dates} />
          <IconLabel icon="weather-night" text={nightCount} />
          <IconLabel icon="account-multiple-outline" text={guestCount} />
        </Row>
        <Text variant="section" isTabular>
          {price}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: 14, gap: 10 },
});
