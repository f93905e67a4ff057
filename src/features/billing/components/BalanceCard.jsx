import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Notice, Row, TextButton } from '../../../components';
import { getBalancingPayment } from '../paymentForm';
import { BalanceSummary } from './BalanceSummary';

/** The balance on a reservation's detail, with the ways to its bill. */
export function BalanceCard({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { reservationId: reservation.id };
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <BalanceSummary reservation={reservation} />
        <TextButton
          icon="receipt-text-outline"
          label={t('bill.open')}
          onPress={() => navigation.navigate('Bill', params)}
        />
      </Row>
      <EstimatedPriceNotice reservation={reservation} />
      <View>
        <Divider />
        <Row isWrapping style={styles.actions}>
          {reservation.isSold && (
            <TextButton
              icon="cart-plus"
              label={t('charges.add')}
              requiresConnection
              onPress={() => navigation.navigate('Bill', { ...params, isAddingCharge: true })}
            />
          )}
          <TextButton
            icon="cash-plus"
            label={t('payments.record', {
              context: getBalancingPayment(reservation.balance)?.kind,
            })}
            requiresConnection
            onPress={() => navigation.navigate('PaymentForm', params)}
          />
        </Row>
      </View>
    </Card>
  );
}

export function EstimatedPriceNotice({ reservation }) {
  const { t } = useTranslation();
  if (!reservation.priceEstimated || !reservation.isSold) return null;
  return (
    <Notice
      tint="blue"
      icon="approximately-equal"
      title={t('payments.estimated')}
      message={t('payments.estimatedHint')}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  actions: { justifyContent: 'space-around', rowGap: 0 },
});
