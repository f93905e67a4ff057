import { useTranslation } from 'react-i18next';

import { ChannelMark, IconTile, ListRow } from '../../../../components';
import { formatDateRange } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { BLOCK_REASON_ICONS } from '../../icons';

export function BlockRow({ block, onPress }) {
  const { t } = useTranslation();
  const { from, to, reason, channelName, channelKind } = block;
  return (
    <ListRow
      leading={
        channelName ? (
          <ChannelMark kind={channelKind} name={channelName} isLarge />
        ) : (
          <IconTile icon={BLOCK_REASON_ICONS[reason]} tint="purple" />
        )
      }
      title={channelName ?? t(`blocks.reasons.${reason}`)}
      subtitle={joinDetails(
        formatDateRange(from, to, 'weekdayDayMonth'),
        t('common.nightCount', { count: countDaysBetween(from, to) + 1 }),
      )}
      onPress={onPress}
    />
  );
}
