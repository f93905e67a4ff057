import { useTranslation } from 'react-i18next';

import {
  BackButton,
  EmptyState,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useFeedQuery } from '../../../queries/feeds';
import { EchoesCard } from '../components/EchoesCard';
import { EmptyCalendarQuestion } from '../components/EmptyCalendarQuestion';
import { ExportCard } from '../components/ExportCard';
import { FeedActionsCard } from '../components/FeedActionsCard';
import { ImportCard } from '../components/ImportCard';

export function FeedScreen({ route, navigation }) {
  const { t } = useTranslation();
  const feedQuery = useFeedQuery(route.params.feedId);
  const refreshControl = useRefreshControl(feedQuery.refetch);
  const now = useCurrentTime();

  function openEditForm() {
    const {
      id: feedId,
      unitName,
      channelName,
      channelSite,
      importHost,
      bookingsOnly,
    } = feedQuery.data;
    navigation.navigate('EditFeed', {
      feedId,
      unitName,
      channelName,
      channelSite,
      importHost,
      bookingsOnly,
    });
  }

  const header = (
    <ScreenHeader
      title={feedQuery.data?.channelName ?? t('feeds.title')}
      subtitle={feedQuery.data?.unitName}
      left={<BackButton />}
    />
  );
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard />
    </Skeleton>
  );

  if (feedQuery.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState icon="link-off" tint="grey" title={t('feeds.disconnect.done')} />
      </Screen>
    );
  }
  return (
    <Screen header={header} dataUpdatedAt={feedQuery.dataUpdatedAt}>
      <QueryContent query={feedQuery} skeleton={skeleton}>
        {(feed) => (
          <ScreenScrollView refreshControl={refreshControl}>
            {feed.status === 'empty' && <EmptyCalendarQuestion feed={feed} />}
            <ImportCard feed={feed} now={now} onEditPress={openEditForm} />
            <ExportCard feed={feed} now={now} />
            <Notice tint="blue" message={t('feeds.datesOnly')} />
            {feed.echoes.length > 0 && <EchoesCard feed={feed} />}
            <FeedActionsCard feed={feed} onEditPress={openEditForm} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
