import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildExportUrlReplacement, buildFeedDeletion } from '../../../queries/feeds';
import { useIsOffline } from '../../../stores/connectionStore';

export function FeedActionsCard({ feed: { id, channelName, unitName }, onEditPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const replacement = useWriteAction({
    ...buildExportUrlReplacement(id),
    confirmation: {
      icon: 'lock-reset',
      title: t('feeds.replace.title'),
      message: t('feeds.replace.message', { channelName }),
      confirmLabel: t('feeds.replace.confirm'),
      isDestructive: true,
    },
    successMessage: t('feeds.replace.done'),
  });
  const disconnection = useWriteAction({
    ...buildFeedDeletion(id),
    confirmation: {
      icon: 'link-off',
      title: t('feeds.disconnect.title', { unitName, channelName }),
      message: t('feeds.disconnect.message', { channelName }),
      confirmLabel: t('feeds.disconnect.action'),
      isDestructive: true,
    },
    successMessage: t('feeds.disconnect.done'),
    onSuccess: () => navigation.goBack(),
  });
  const isDisabled = isOffline || replacement.isPending || disconnection.isPending;

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="pencil-outline" />}
        title={t('feeds.import.change', { channelName })}
        disabled={isDisabled}
        onPress={onEditPress}
      />
      <ListRow
        leading={<Icon name="lock-reset" />}
        title={t('feeds.replace.action')}
        subtitle={t('feeds.replace.hint')}
        trailing={null}
        disabled={isDisabled}
        onPress={() => replacement.runAction()}
      />
      <ListRow
        leading={<Icon name="link-off" color="red" />}
        title={t('feeds.disconnect.action')}
        titleColor="red"
        trailing={null}
        disabled={isDisabled}
        onPress={() => disconnection.runAction()}
      />
    </ListCard>
  );
}
