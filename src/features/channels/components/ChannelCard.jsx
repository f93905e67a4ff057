import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelRow } from './ChannelRow';
import { ListCard, TextButton } from '../../../components';
import { FeedRow } from '../../feeds/components/FeedRow';
import { hasProblem } from '../../feeds/feedStatus';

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
