import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StaySegments } from './StaySegments';
import {
  Avatar,
  Card,
  Column,
  DateRangeSummary,
  Divider,
  IconLabel,
  ReservationStatusPill,
  Row,
  Text,
  TextButton,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { getCountryFlag, getCountryName } from '../../../../utils/countries';
import { formatTimeOfDay } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { BalanceRow } from '../../../billing/components/BalanceRows';
import { MainGuestRow } from '../../../guests/components/MainGuestRow';

export function StayCard({ reservation, actions }) {
  const { t } = useTranslation();
  const { guestCountry, adults, children, segments } = reservation;
  const isSplit = segments.length > 1;
  const country = guestCountry && `${getCountryFlag(guestCountry)} ${getCountryName(guestCountry)}`;
  const subtitle = joinDetails(country, !reservation.isUnnamed && reservation.channelName);
  const party = [t('reservations.detail.adultCount', { count: adults })];
  if (children > 0) party.push(t('reservations.detail.childCount', { count: children }));

  return (
    <Card>
      <Row gap="md">
        <Avatar name={reservation.mainGuestName} />
        <Row isFlexible isSpread isWrapping style={styles.wrappingRow}>
          <Column style={styles.guest}>
            <Text role="heading" variant="section">
              {reservation.mainGuestName}
            </Text>
            {subtitle !== '' && (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          <ReservationStatusPill status={reservation.status} />
        </Row>
      </Row>
      <DateRangeSummary
        kind="stay"
        startDate={reservation.arrival}
        endDate={reservation.departure}
      />
      {isSplit && <StaySegments segments={segments} />}
      <Row isSpread isWrapping style={styles.wrappingRow}>
        {!isSplit && <IconLabel icon="door" text={reservation.unitName} />}
        <IconLabel icon="account-multiple-outline" text={party.join(', ')} />
        {reservation.isActive && (
          <TextButton
            label={t('reservations.actions.add_night')}
            isInline
            requiresConnection
            onPress={() => actions.runAction('add_night', reservation)}
          />
        )}
      </Row>
      {reservation.arrivalTime && reservation.isActive && reservation.status !== 'checked_in' && (
        <IconLabel
          icon="clock-outline"
          text={t('reservations.detail.arrivalTime', {
            time: formatTimeOfDay(reservation.arrivalTime),
          })}
        />
      )}
      <MainGuestRow reservation={reservation} />
      <Divider />
      <BalanceRow reservation={reservation} />
    </Card>
  );
}

// The status moves below a name that would otherwise have to wrap beside it.
const styles = StyleSheet.create({
  wrappingRow: { rowGap: spacing.xs },
  guest: { maxWidth: '100%' },
});
