import { useTranslation } from 'react-i18next';

import {
  BackButton,
  BottomBar,
  Button,
  Column,
  ListCard,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { ChannelRow } from '../components/ChannelRow';
import { useChannelsQuery } from '../hooks/useChannelsQuery';

export function ChannelsScreen({ navigation }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const channelsQuery = useChannelsQuery();
  const refreshControl = useRefreshControl(channelsQuery.refetch);
  return (
    <Screen
      header={
        <ScreenHeader title={t('channels.title')} subtitle={property.name} left={<BackButton />} />
      }
      dataUpdatedAt={channelsQuery.dataUpdatedAt}
    >
      <Column isFlexible>
        <QueryContent
          query={channelsQuery}
          skeleton={
            <Skeleton>
              <SkeletonCard />
            </Skeleton>
          }
        >
          {(channels) => (
            <ScreenScrollView refreshControl={refreshControl}>
              <Text variant="secondary" color="textSecondary">
                {t('channels.introduction')}
              </Text>
              <ListCard>
                {channels.map((channel) => (
                  <ChannelRow key={channel.id} channel={channel} />
                ))}
              </ListCard>
            </ScreenScrollView>
          )}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          label={t('channels.add')}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('ChannelForm')}
        />
      </BottomBar>
    </Screen>
  );
}
