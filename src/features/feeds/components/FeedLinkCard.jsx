import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildConversionToBlock } from '../../../queries/feedEvents';
import { useHasPermission } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { appendCancellationWarning } from '../../registration/cancellationTexts';

/** Says that `reservation` follows a channel's calendar. It renders nothing for any other. */
export function FeedLinkCard({ reservation }) {
  const { t } = useTranslation();
  const canManageChannels = useHasPermission('manage_channels');
  const isOffline = useIsOffline();
  const conversion = useWriteAction({
    ...buildConversionToBlock(reservation),
    confirmation: {
      icon: 'calendar-lock-outline',
      title: t('feeds.toBlock.title'),
      message: appendCancellationWarning(t('feeds.toBlock.message'), reservation.guests),
      confirmLabel: t('feeds.toBlock.confirm'),
    },
    successMessage: t('feeds.toBlock.done'),
  });
  if (!reservation.feedLink || reservation.feedLink.isUnlisted) return null;

  const { channelName } = reservation.feedLink;
  return (
    <ListCard>
      <ListRow
        leading={<Icon name="sync" />}
        title={t('feeds.link.title', { channelName })}
        subtitle={t('feeds.link.hint', { channelName })}
      />
      {canManageChannels && reservation.allowedActions.includes('cancel') && (
        <ListRow
          leading={<Icon name="calendar-lock-outline" />}
          title={t('feeds.toBlock.action')}
          subtitle={t('feeds.toBlock.hint', { channelName })}
          disabled={isOffline || conversion.isPending}
          onPress={() => conversion.runAction()}
        />
      )}
    </ListCard>
  );
}
