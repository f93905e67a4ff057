import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../../components';
import { formatDateRange } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { BLOCK_REASON_ICONS } from '../../icons';

export function BlockRow({ block: { from, to, reason }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={BLOCK_REASON_ICONS[reason]} tint="purple" />}
      title={t(`blocks.reasons.${reason}`)}
      subtitle={joinDetails(
        formatDateRange(from, to, 'weekdayDayMonth'),
        t('common.nightCount', { count: countDaysBetween(from, to) + 1 }),
      )}
      onPress={onPress}
    />
  );
}
