import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChannelMark,
  Column,
  ListRow,
  Notice,
  Text,
  TextButton,
} from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildDoubleBookingDismissal } from '../../../queries/feedEvents';
import { formatDateRange, formatNightCount } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';

export function describeDates({ arrival, departure }) {
  return joinDetails(formatDateRange(arrival, departure), formatNightCount(arrival, departure));
}

export function DoubleBookingCard({ doubleBooking, onAssignPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { channelName, guestName, externalReference, conflictingReservations } = doubleBooking;
  const dismissal = useWriteAction({
    ...buildDoubleBookingDismissal(doubleBooking.id),
    confirmation: {
      icon: 'check-circle-outline',
      title: t('doubleBookings.dismiss.title'),
      message: t('doubleBookings.dismiss.message', { channelName }),
      confirmLabel: t('doubleBookings.dismiss.confirm'),
    },
    successMessage: t('doubleBookings.resolved'),
  });

  return (
    <Card title={doubleBooking.unitName}>
      <Column>
        <Text variant="captionStrong" color="red">
          {doubleBooking.reservationId
            ? t('doubleBookings.changed', { channelName })
            : t('doubleBookings.incoming', { channelName })}
        </Text>
        <ListRow
          leading={<ChannelMark kind={doubleBooking.channelKind} name={channelName} isLarge />}
          title={guestName ?? t('doubleBookings.unnamedGuest', { channelName })}
          subtitle={joinDetails(describeDates(doubleBooking), externalReference)}
        />
      </Column>
      {conflictingReservations.length === 0 ? (
        <Notice tint="amber" message={t('doubleBookings.noOverlap')} />
      ) : (
        <Column>
          <Text variant="captionStrong" color="textSecondary">
            {t('doubleBookings.existing')}
          </Text>
          {conflictingReservations.map((reservation) => (
            <ListRow
              key={reservation.id}
              leading={
                <ChannelMark
                  kind={reservation.channelKind}
                  name={reservation.channelName}
                  isLarge
                />
              }
              title={reservation.mainGuestName}
              subtitle={joinDetails(describeDates(reservation), reservation.channelName)}
              onPress={() =>
                navigation.navigate('ReservationDetail', { reservationId: reservation.id })
              }
            />
          ))}
        </Column>
      )}
      <Column gap="xs">
        <Button
          label={t('doubleBookings.assign')}
          icon="swap-horizontal"
          requiresConnection
          onPress={onAssignPress}
        />
        <TextButton
          label={t('doubleBookings.dismiss.action')}
          requiresConnection
          disabled={dismissal.isPending}
          onPress={() => dismissal.runAction()}
        />
      </Column>
    </Card>
  );
}
