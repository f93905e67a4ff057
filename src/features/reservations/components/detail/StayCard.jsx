import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StayDates, StayDatesButton } from './StayDates';
import { StaySegments } from './StaySegments';
import {
  Card,
  ChannelMark,
  Column,
  Divider,
  IconLabel,
  ReservationStatusPill,
  Row,
  Text,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { getCountryFlag, getCountryName } from '../../../../utils/countries';
import { formatMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { BalanceRow } from '../../../billing/components/BalanceRows';
import { MainGuestHeading } from '../../../guests/components/MainGuestHeading';
import { MainGuestRow } from '../../../guests/components/MainGuestRow';
import { useAddedNightQuote } from '../../hooks/useAddedNightQuote';

export function StayCard({ reservation, actions }) {
  const { t } = useTranslation();
  const { guestCountry, channelName, adults, children, segments } = reservation;
  const isSplit = segments.length > 1;
  const country = guestCountry && `${getCountryFlag(guestCountry)} ${getCountryName(guestCountry)}`;
  const party = [t('reservations.detail.adultCount', { count: adults })];
  if (children > 0) party.push(t('reservations.detail.childCount', { count: children }));

  return (
    <Card>
      <Column gap="xs">
        <Row isSpread isWrapping style={styles.wrappingRow}>
          <MainGuestHeading reservation={reservation} />
          <ReservationStatusPill status={reservation.status} />
        </Row>
        <Row>
          <ChannelMark kind={reservation.channelKind} name={channelName} />
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              reservation.isUnnamed ? t('reservations.detail.unnamed') : channelName,
              country,
            )}
          </Text>
        </Row>
        <Row isWrapping style={styles.facts}>
          {!isSplit && <IconLabel icon="door" text={reservation.unitName} />}
          <IconLabel icon="account-multiple-outline" text={party.join(', ')} />
        </Row>
      </Column>
      <StayDates reservation={reservation}>
        {reservation.isActive && <AddNightButton reservation={reservation} actions={actions} />}
      </StayDates>
      {isSplit && <StaySegments segments={segments} />}
      <MainGuestRow reservation={reservation} />
      <Divider />
      <BalanceRow reservation={reservation} />
    </Card>
  );
}

function AddNightButton({ reservation, actions }) {
  const { t } = useTranslation();
  const { data: quote } = useAddedNightQuote(reservation);
  return (
    <StayDatesButton
      label={t('reservations.actions.add_night')}
      price={quote ? formatMoney(quote.addedAmount, reservation.currency) : undefined}
      onPress={() => actions.runAction('add_night', reservation)}
    />
  );
}

const styles = StyleSheet.create({
  wrappingRow: { rowGap: spacing.xs },
  facts: { rowGap: spacing.xs, columnGap: spacing.lg },
});
