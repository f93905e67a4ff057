import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChannelMark,
  getChannelKind,
  IconTile,
  ListCard,
  ListRow,
  TextButton,
} from '../../../components';
import { formatExactPercentage } from '../../../utils/numberFormats';
import { describeStatus, hasProblem, STATUS_STYLES } from '../../feeds/feedStatus';

const COLLAPSED_FEED_COUNT = 5;

/** A channel and its connected units, those with a problem first. */
export function ChannelCard({ channel, feeds, now }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedFeeds = [...feeds.filter(hasProblem), ...feeds.filter((feed) => !hasProblem(feed))];
  const visibleFeeds = isExpanded ? sortedFeeds : sortedFeeds.slice(0, COLLAPSED_FEED_COUNT);
  return (
    <ListCard>
      <ChannelRow channel={channel} />
      {visibleFeeds.map((feed) => (
        <FeedRow key={feed.id} feed={feed} now={now} />
      ))}
      {visibleFeeds.length < feeds.length && (
        <TextButton
          label={t('feeds.showAll', { unitCount: feeds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

function describeCommission(t, commissionPct) {
  if (Number(commissionPct) === 0) return t('channels.noCommission');
  return t('channels.commissionValue', { percentage: formatExactPercentage(commissionPct) });
}

function ChannelRow({ channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ChannelMark kind={getChannelKind(channel)} name={channel.name} isLarge />}
      title={channel.name}
      subtitle={describeCommission(t, channel.commissionPct)}
      value={channel.isDefault ? t('channels.default') : undefined}
      onPress={() => navigation.navigate('ChannelForm', { channel })}
    />
  );
}

function FeedRow({ feed, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Until the channel reads the export, it can sell the nights that are taken here.
  const isUnread = feed.lastExportedAt === null && !hasProblem(feed);
  const status = describeStatus(feed, now);
  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[isUnread ? 'unread' : feed.status]} />}
      title={feed.unitName}
      subtitle={isUnread ? `${status}\n${t('feeds.unreadExport', feed)}` : status}
      onPress={() => navigation.navigate('Feed', { feedId: feed.id })}
    />
  );
}
