import { useTranslation } from 'react-i18next';

import { RowsCard } from './RowsCard';
import { ValueRow } from './ValueRow';
import { Divider } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';

export function NetRevenueCard({ statistics, period }) {
  const { t } = useTranslation();
  const { openReservations } = useDrillDown(period);
  const { currency } = statistics;
  const channels = [...statistics.reservationsByChannel].sort(
    (first, second) => second.netRevenue - first.netRevenue,
  );

  function describeCommission({ revenue, commission }) {
    if (Number(commission) === 0) return t('statistics.netRevenue.noCommission');
    return t('statistics.netRevenue.calculation', {
      revenue: formatMoney(revenue, currency),
      commission: formatMoney(commission, currency),
    });
  }

  return (
    <RowsCard title={t('statistics.netRevenue.title')}>
      {channels.map((channel) => (
        <ValueRow
          key={channel.channelId}
          title={channel.channelName}
          subtitle={describeCommission(channel)}
          value={formatMoney(channel.netRevenue, currency)}
          onPress={() => openReservations(channel.channelName, { channel: [channel.channelId] })}
        />
      ))}
      <Divider />
      <ValueRow
        title={t('statistics.total')}
        subtitle={describeCommission(statistics)}
        value={formatMoney(statistics.netRevenue, currency)}
        isTotal
      />
    </RowsCard>
  );
}
