import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Column,
  QueryContent,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useChannelsQuery } from '../../../queries/channels';
import { useFeedsQuery } from '../../../queries/feeds';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { ChannelList } from '../components/ChannelList';

export function ChannelsScreen({ navigation }) {
  const { t } = useTranslation();
  const channelsQuery = useChannelsQuery();
  const feedsQuery = useFeedsQuery();
  const refreshControl = useRefreshControl(() =>
    Promise.all([channelsQuery.refetch(), feedsQuery.refetch()]),
  );
  const skeleton = (
    <Skeleton>
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );

  return (
    <PropertyScreen title={t('channels.title')} dataUpdatedAt={feedsQuery.dataUpdatedAt}>
      <Column isFlexible>
        <QueryContent query={channelsQuery} skeleton={skeleton}>
          {(channels) => (
            <QueryContent query={feedsQuery} skeleton={skeleton}>
              {(feeds) => (
                <ScreenScrollView refreshControl={refreshControl}>
                  <ChannelList channels={channels} feeds={feeds} />
                </ScreenScrollView>
              )}
            </QueryContent>
          )}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          label={t('feeds.connect')}
          icon="link-plus"
          requiresConnection
          onPress={() => navigation.navigate('NewFeed')}
        />
      </BottomBar>
    </PropertyScreen>
  );
}
