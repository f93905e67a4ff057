import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowsCard } from './RowsCard';
import { Divider, Row, RowValue, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';

export function NetRevenueCard({ statistics, period }) {
  const { t } = useTranslation();
  const { openReservations } = useDrillDown(period);
  const { currency } = statistics;
  const channels = [...statistics.reservationsByChannel].sort(
    (first, second) => second.netRevenue - first.netRevenue,
  );

  return (
    <RowsCard title={t('statistics.netRevenue.title')}>
      {channels.map((channel) => (
        <Touchable
          key={channel.channelId}
          onPress={() => openReservations(channel.channelName, { channel: [channel.channelId] })}
          style={styles.row}
        >
          <NetRevenue name={channel.channelName} amounts={channel} currency={currency} />
        </Touchable>
      ))}
      <Divider />
      <View accessible style={styles.row}>
        <NetRevenue name={t('statistics.total')} amounts={statistics} currency={currency} isTotal />
      </View>
    </RowsCard>
  );
}

function NetRevenue({ name, amounts, currency, isTotal }) {
  const { t } = useTranslation();
  const calculation = t('statistics.netRevenue.calculation', {
    revenue: formatMoney(amounts.revenue, currency),
    commission: formatMoney(amounts.commission, currency),
  });
  return (
    <>
      <Row isSpread>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <RowValue value={formatMoney(amounts.netRevenue, currency)} isTotal={isTotal} />
      </Row>
      <Text variant="secondary" color="textSecondary">
        {Number(amounts.commission) > 0 ? calculation : t('statistics.netRevenue.noCommission')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
