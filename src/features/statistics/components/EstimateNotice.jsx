import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';

export function EstimateNotice({ statistics: { estimatedRevenue, currency } }) {
  const { t } = useTranslation();
  return Number(estimatedRevenue) > 0 ? (
    <Notice
      tint="blue"
      icon="approximately-equal"
      title={t('feeds.estimate.title', { amount: formatMoney(estimatedRevenue, currency) })}
      message={t('feeds.estimate.message')}
    />
  ) : null;
}
