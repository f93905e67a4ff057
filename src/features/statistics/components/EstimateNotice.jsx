import { useTranslation } from 'react-i18next';

import { Notice, NoticeButton } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';

export function EstimateNotice({ statistics: { estimatedRevenue, currency }, period }) {
  const { t } = useTranslation();
  const { openReservations } = useDrillDown(period);
  if (Number(estimatedRevenue) === 0) return null;

  return (
    <Notice
      tint="blue"
      icon="approximately-equal"
      title={t('statistics.estimates.title', { amount: formatMoney(estimatedRevenue, currency) })}
      message={t('statistics.estimates.message')}
    >
      <NoticeButton
        label={t('statistics.estimates.action')}
        icon="tag-edit-outline"
        color="blue"
        onPress={() =>
          openReservations(t('statistics.estimates.listTitle'), { priceEstimated: true })
        }
      />
    </Notice>
  );
}
