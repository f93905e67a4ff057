import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';

import { getBalanceState } from '../../utils/balances';
import { appendCountryFlag } from '../../utils/countries';
import { formatDateRange, formatDateTime, formatNightCount } from '../../utils/dateFormats';
import { formatMoney, formatParty } from '../../utils/numberFormats';
import { AccessoryRow } from '../AccessoryRow';
import { ChannelMark } from '../ChannelMark';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ReservationStatusPill } from './ReservationStatusPill';
import { typography } from '../../theme';

const MIN_NAME_WIDTH = 140;
const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
const SEPARATOR = `${NO_BREAK_SPACE}· `;

/** A reservation without a bill, such as a cancellation, is shown with its booked price. */
function describePrice(t, { billAmount, totalPrice, currency, priceEstimated }) {
  const price = formatMoney(billAmount > 0 ? billAmount : totalPrice, currency);
  return priceEstimated ? t('reservations.estimatedPrice', { price }) : price;
}

/** Returns the state of the balance, or null if a row has nothing to say about it. */
function findListedState(reservation) {
  if (reservation.status === 'tentative') return null;
  const state = getBalanceState(reservation);
  return ['nothingDue', 'unknown'].includes(state.name) ? null : state;
}

function describeHold(t, { status, holdUntil }, timeZone) {
  if (status !== 'tentative' || !timeZone) return null;
  return t('reservations.option.ends', { time: formatDateTime(holdUntil, timeZone) });
}

function preventWrapping(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace('–', `–${WORD_JOINER}`);
}

/** Returns the content of ReservationSummary as one label for screen readers. */
export function describeReservation(t, reservation, timeZone) {
  const { arrival, departure, adults, children } = reservation;
  return [
    reservation.mainGuestName,
    t(`reservations.status.${reservation.status}`),
    reservation.unitName,
    reservation.groupId && t('groups.membership'),
    reservation.channelName,
    formatDateRange(arrival, departure),
    formatNightCount(arrival, departure),
    t('common.guestCount', { count: adults + children }),
    describePrice(t, reservation),
    findListedState(reservation)?.text,
    describeHold(t, reservation, timeZone),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A reservation as a compact row. With `timeZone`, an option shows when it ends. */
export function ReservationSummary({ reservation, timeZone }) {
  const { t } = useTranslation();
  const { status, arrival, departure } = reservation;
  const holdText = describeHold(t, reservation, timeZone);
  return (
    <AccessoryRow accessory={<Amounts reservation={reservation} />} minTextWidth={MIN_NAME_WIDTH}>
      <Row isWrapping style={styles.line}>
        <Text variant="title" numberOfLines={3}>
          {appendCountryFlag(reservation.mainGuestName, reservation.guestCountry)}
        </Text>
        {reservation.groupId && <Icon name="link-variant" size={15} color="blue" />}
        {status !== 'confirmed' && <ReservationStatusPill status={status} isCompact />}
      </Row>
      <Row style={styles.facts}>
        <ChannelMark kind={reservation.channelKind} name={reservation.channelName} />
        <Text variant="secondary" color="textSecondary">
          <NativeText style={styles.unitName}>{reservation.unitName}</NativeText>
          {`${SEPARATOR}${preventWrapping(formatDateRange(arrival, departure))}${SEPARATOR}`}
          <Icon name="account-outline" size={14} />
          {preventWrapping(` ${formatParty(reservation)}`)}
        </Text>
      </Row>
      {holdText && (
        <Text variant="captionStrong" color="purple">
          {holdText}
        </Text>
      )}
    </AccessoryRow>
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
        {state?.name === 'paid' && <Icon name="check" size={14} color={state.color} />}
        <Text variant="label" color={state?.color ?? 'textSecondary'} isTabular>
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

const styles = StyleSheet.create({
  line: { columnGap: 6, rowGap: 0, marginVertical: 1 },
  facts: { columnGap: 6, marginVertical: 1, alignItems: 'flex-start' },
  unitName: { fontFamily: typography.label.fontFamily },
  amounts: { marginLeft: 'auto', alignItems: 'flex-end' },
});
