import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceSummary } from './BalanceSummary';
import { PaymentRow } from './PaymentRow';
import { Card, Divider, Notice, TextButton } from '../../../components';
import { getSettlement } from '../balance';

export function BalanceCard({ reservation, onRecordPress }) {
  const { t } = useTranslation();
  const { priceEstimated, payments, balance, currency } = reservation;
  return (
    <Card style={styles.card}>
      <BalanceSummary reservation={reservation} />
      {priceEstimated && (
        <Notice
          tint="blue"
          icon="approximately-equal"
          title={t('payments.estimated')}
          message={t('payments.estimatedHint')}
        />
      )}
      <View>
        <Divider />
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} currency={currency} />
        ))}
        <TextButton
          icon="plus"
          label={t('payments.record', { context: getSettlement(balance)?.kind })}
          requiresConnection
          onPress={onRecordPress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
