import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChannelCard } from './ChannelCard';
import { Button, Notice, Text } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

export function ChannelList({ channels, feeds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <>
      {feeds.length === 0 && (
        <Notice
          tint="blue"
          icon="calendar-sync-outline"
          title={t('feeds.emptyTitle')}
          message={t('feeds.emptyMessage')}
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {t('channels.introduction')}
      </Text>
      {channels.map((channel) => (
        <ChannelCard
          key={channel.id}
          channel={channel}
          feeds={feeds.filter((feed) => feed.channelId === channel.id)}
          now={now}
        />
      ))}
      <Button
        label={t('channels.add')}
        icon="plus"
        variant="tinted"
        requiresConnection
        onPress={() => navigation.navigate('ChannelForm')}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('feeds.datesOnly')}
      </Text>
    </>
  );
}
