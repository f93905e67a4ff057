import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components';
import { formatExactPercentage } from '../../../utils/numberFormats';

function describeCommission(t, commissionPct) {
  if (Number(commissionPct) === 0) return t('channels.noCommission');
  return t('channels.commissionValue', { percentage: formatExactPercentage(commissionPct) });
}

export function ChannelRow({ channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={channel.name} size={38} />}
      title={channel.name}
      subtitle={describeCommission(t, channel.commissionPct)}
      value={channel.isDefault ? t('channels.default') : undefined}
      onPress={() => navigation.navigate('ChannelForm', { channel })}
    />
  );
}
