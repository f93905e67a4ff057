import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow } from '../../../components';
import { describeStatus, STATUS_STYLES } from '../feedStatus';

export function FeedRow({ feed, now }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[feed.status]} />}
      title={feed.unitName}
      subtitle={describeStatus(feed, now)}
      onPress={() => navigation.navigate('Feed', { feedId: feed.id })}
    />
  );
}
