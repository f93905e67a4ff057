import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { MAX_NIGHT_COUNT } from '../../../config/limits';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildConversionToReservation } from '../../../queries/feedEvents';
import { useHasPermission } from '../../../session/currentProperty';
import { countDaysBetween } from '../../../utils/dates';

/** Explains a block that a feed maintains, and lets an owner turn it into a reservation. */
export function ChannelBlockActions({ block, onConverted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageChannels = useHasPermission('manage_channels');
  const conversion = useWriteAction({
    ...buildConversionToReservation(block.id),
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
      {canManageChannels && countDaysBetween(block.from, block.to) < MAX_NIGHT_COUNT && (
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
