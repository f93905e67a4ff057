import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getBalanceState } from '../../utils/balances';
import { appendCountryFlag } from '../../utils/countries';
import { formatDateRange, formatNightCount } from '../../utils/dateFormats';
import { countDaysBetween } from '../../utils/dates';
import { formatMoney } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';
import { AccessoryRow } from '../AccessoryRow';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ReservationStatusPill } from './ReservationStatusPill';

const MIN_NAME_WIDTH = 120;

/** A reservation without a bill, such as a cancellation, is shown with its booked price. */
function describePrice(t, { billAmount, totalPrice, currency, priceEstimated }) {
  const price = formatMoney(billAmount > 0 ? billAmount : totalPrice, currency);
  return priceEstimated ? t('reservations.estimatedPrice', { price }) : price;
}

/** Returns the state of the balance, or null if a row has nothing to say about it. */
function findListedState(reservation) {
  const state = getBalanceState(reservation);
  return ['nothingDue', 'unknown'].includes(state.name) ? null : state;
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
    findListedState(reservation)?.text,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The two rows of a reservation's card. */
export function ReservationSummary({ reservation }) {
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
        <Amounts reservation={reservation} />
      </Row>
    </>
  );
}

function Amounts({ reservation }) {
  const { t } = useTranslation();
  const state = findListedState(reservation);
  const total = describePrice(t, reservation);
  const repeatsTotal =
    reservation.balance === reservation.billAmount && !reservation.priceEstimated;
  const totalTexts = { due: !repeatsTotal && t('bill.ofTotal', { total }), paid: total };
  return (
    <Column style={styles.amounts}>
      <Row gap="xs">
        {state?.name === 'paid' && <Icon name="check" size={16} color={state.color} />}
        <Text variant="title" color={state?.color ?? 'textSecondary'} isTabular>
          {state?.text ?? total}
        </Text>
      </Row>
      {Boolean(totalTexts[state?.name]) && (
        <Text variant="caption" color="textMuted" isTabular>
          {totalTexts[state.name]}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ amounts: { marginLeft: 'auto', alignItems: 'flex-end' } });
