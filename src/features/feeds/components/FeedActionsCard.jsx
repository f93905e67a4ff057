import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisconnectSheet } from './DisconnectSheet';
import { Icon, ListCard, ListRow } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildExportUrlReplacement } from '../../../queries/feeds';
import { useIsOffline } from '../../../stores/connectionStore';

export function FeedActionsCard({ feed, onEditPress }) {
  const { t } = useTranslation();
  const { id, channelName } = feed;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
  const isDisabled = isOffline || replacement.isPending;

  return (
    <>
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
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <DisconnectSheet feed={feed} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
