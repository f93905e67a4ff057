import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFeedsQuery } from '../../../queries/feeds';
import { describeOverallStatus, hasProblem, STATUS_STYLES } from '../feedStatus';

/** The row of Settings that opens Channels. */
export function ChannelsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: feeds } = useFeedsQuery();
  const now = useCurrentTime();
  const tileProps = feeds?.some(hasProblem) ? STATUS_STYLES.failing : { icon: 'sync' };
  return (
    <ListRow
      leading={<IconTile {...tileProps} />}
      title={t('channels.title')}
      value={feeds && describeOverallStatus(feeds, now)}
      onPress={() => navigation.navigate('Channels')}
    />
  );
}
