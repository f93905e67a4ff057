import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../../components';
import { formatDateRange } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { getBlockIcon } from '../../icons';

export function BlockRow({ block, onPress }) {
  const { t } = useTranslation();
  const { from, to, reason, channelName } = block;
  return (
    <ListRow
      leading={<IconTile icon={getBlockIcon(block)} tint="purple" />}
      title={channelName ?? t(`blocks.reasons.${reason}`)}
      subtitle={joinDetails(
        formatDateRange(from, to, 'weekdayDayMonth'),
        t('common.nightCount', { count: countDaysBetween(from, to) + 1 }),
      )}
      onPress={onPress}
    />
  );
}
