import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { convertBlockToReservation } from '../../../services/feedEvents';
import { countDaysBetween } from '../../../utils/dates';
import { useIsOwner } from '../../properties/hooks/useCurrentProperty';
import { MAX_NIGHT_COUNT } from '../../reservations/reservationForm';
import { useFeedAction } from '../hooks/useFeedAction';

/** Explains a block that a feed maintains, and lets an owner turn it into a reservation. */
export function ChannelBlockActions({ block, onConverted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const conversion = useFeedAction({
    mutationFn: () => convertBlockToReservation(block.id),
    successMessage: t('feeds.toReservation.done'),
    onSuccess(reservation) {
      onConverted();
      navigation.navigate('ReservationDetail', { reservationId: reservation.id });
    },
  });

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('feeds.toReservation.hint', { channelName: block.channelName })}
      </Text>
      {isOwner && countDaysBetween(block.from, block.to) < MAX_NIGHT_COUNT && (
        <Button
          icon="bed-outline"
          label={t('feeds.toReservation.action')}
          variant="tinted"
          requiresConnection
          isLoading={conversion.isPending}
          onPress={() => conversion.runAction()}
        />
      )}
    </>
  );
}
