import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { appendCountryFlag } from '../../utils/countries';
import { formatDateRange, formatNightCount } from '../../utils/dateFormats';
import { countDaysBetween } from '../../utils/dates';
import { formatMoney } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';
import { AccessoryRow } from '../AccessoryRow';
import { Avatar } from '../Avatar';
import { IconLabel } from '../IconLabel';
import { Row } from '../Layout';
import { Text } from '../Text';
import { ReservationStatusPill } from './ReservationStatusPill';

const MIN_NAME_WIDTH = 120;

function describePrice(t, { totalPrice, currency, priceEstimated }) {
  const price = formatMoney(totalPrice, currency);
  return priceEstimated ? t('reservations.estimatedPrice', { price }) : price;
}

/** Returns the content of ReservationSummary as one label for screen readers. */
export function describeReservation(t, reservation) {
  const { arrival, departure, adults, children } = reservation;
  return [
    reservation.mainGuestName,
    t(`reservations.status.${reservation.status}`),
    reservation.unitName,
    reservation.channelName,
    formatDateRange(arrival, departure),
    formatNightCount(arrival, departure),
    t('common.guestCount', { count: adults + children }),
    describePrice(t, reservation),
  ].join(', ');
}

/** The two rows of a reservation's card. */
export function ReservationSummary({ reservation }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { arrival, departure, adults, children } = reservation;
  return (
    <>
      <Row gap="md">
        {!isCompact && <Avatar name={reservation.mainGuestName} />}
        <AccessoryRow
          isFlexible
          accessory={<ReservationStatusPill status={reservation.status} />}
          minTextWidth={MIN_NAME_WIDTH}
        >
          <Text variant="title" numberOfLines={3}>
            {appendCountryFlag(reservation.mainGuestName, reservation.guestCountry)}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinDetails(reservation.unitName, reservation.channelName)}
          </Text>
        </AccessoryRow>
      </Row>
      <Row gap="md" isWrapping>
        <IconLabel icon="calendar-range" text={formatDateRange(arrival, departure)} />
        <IconLabel icon="weather-night" text={countDaysBetween(arrival, departure)} />
        <IconLabel icon="account-multiple-outline" text={adults + children} />
        <Text variant="section" isTabular style={styles.price}>
          {describePrice(t, reservation)}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ price: { marginLeft: 'auto' } });
