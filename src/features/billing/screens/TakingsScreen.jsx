import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DateStepper,
  EmptyState,
  Icon,
  IconTile,
  ListCard,
  QueryContent,
  Row,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
  SkeletonValueRow,
  Text,
  ValueRow,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useTakingsQuery } from '../../../queries/payments';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { useToday } from '../../../session/useToday';
import { spacing } from '../../../theme';
import { sumAmounts } from '../../../utils/amounts';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { getSignedAmount } from '../billTexts';
import { BillRow } from '../components/BillRow';
import { ICONS_BY_METHOD } from '../paymentMethods';

const MIN_NAME_WIDTH = 88;

/** One day's payments, starting with the route parameter `date`. */
export function TakingsScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(route.params.date);
  const takingsQuery = useTakingsQuery(date);
  const refreshControl = useRefreshControl(takingsQuery.refetch);
  useRefetchOnFocus(takingsQuery);
  const skeleton = (
    <Skeleton style={styles.content}>
      <SkeletonCard rowCount={3} RowComponent={SkeletonValueRow} />
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );

  return (
    <PropertyScreen title={t('takings.title')} dataUpdatedAt={takingsQuery.dataUpdatedAt}>
      <View style={styles.stepper}>
        <DateStepper date={date} today={today} maxDate={today} onChange={setDate} />
      </View>
      <QueryContent query={takingsQuery} skeleton={skeleton}>
        {(takings) => (
          <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
            {takings.payments.length > 0 ? (
              <TakingsTotals takings={takings} />
            ) : (
              <EmptyState
                icon="cash-register"
                title={t('takings.emptyTitle')}
                message={t('takings.emptyMessage')}
              />
            )}
            <PaymentList
              title={t('takings.payments')}
              payments={mergeGroupShares(takings.payments)}
              currency={takings.currency}
            />
            <PaymentList
              title={t('takings.voided')}
              payments={takings.voidedPayments}
              currency={takings.currency}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </PropertyScreen>
  );
}

function TakingsTotals({ takings: { amount: total, methods, users, currency } }) {
  const { t } = useTranslation();
  const describeMethod = ({ method, amount }) =>
    `${t(`payments.methods.${method}`)} ${formatMoney(amount, currency)}`;
  return (
    <>
      <ListCard>
        <Row accessible isSpread isWrapping style={styles.total}>
          <Text variant="section">{t('bill.total')}</Text>
          <Text variant="figure" isTabular>
            {formatMoney(total, currency)}
          </Text>
        </Row>
        {methods.map(({ method, amount }) => (
          <ValueRow
            key={method}
            leading={<IconTile icon={ICONS_BY_METHOD[method]} size={32} />}
            title={t(`payments.methods.${method}`)}
            value={formatMoney(amount, currency)}
          />
        ))}
      </ListCard>
      {users.length > 1 && (
        <SettingsGroup title={t('takings.byPerson')}>
          {users.map((user) => (
            <ValueRow
              key={String(user.userId)}
              title={user.userName ?? t('takings.unknownPerson')}
              subtitle={joinDetails(...user.methods.map(describeMethod))}
              value={formatMoney(user.amount, currency)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}

/** Replaces the shares of each group payment with their sum, which has a `shareCount`. */
function mergeGroupShares(payments) {
  const sharesByKey = new Map();
  for (const payment of payments) {
    const { id, groupId, createdAt, kind, method } = payment;
    const key = groupId ? [groupId, createdAt, kind, method].join() : id;
    sharesByKey.set(key, [...(sharesByKey.get(key) ?? []), payment]);
  }
  return [...sharesByKey.values()].map((shares) =>
    shares.length === 1
      ? shares[0]
      : {
          ...shares[0],
          amount: sumAmounts(shares.map(({ amount }) => amount)),
          shareCount: shares.length,
        },
  );
}

function PaymentList({ title, payments, currency }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (payments.length === 0) return null;

  function openPayer({ shareCount, groupId, reservationId }) {
    if (shareCount) navigation.navigate('Group', { groupId });
    else navigation.navigate('ReservationDetail', { reservationId });
  }

  return (
    <SettingsGroup title={title}>
      {payments.map((payment) => (
        <BillRow
          key={payment.id}
          title={payment.shareCount ? payment.groupName : payment.mainGuestName}
          subtitle={joinDetails(
            payment.kind === 'refund' && t('payments.kinds.refund'),
            t(`payments.methods.${payment.method}`),
            payment.shareCount && t('groups.unitCount', { count: payment.shareCount }),
            payment.userName,
            payment.voidReason || payment.note,
          )}
          amount={getSignedAmount(payment)}
          currency={currency}
          color="text"
          isVoided={Boolean(payment.voidedAt)}
          minTextWidth={MIN_NAME_WIDTH}
          style={styles.payment}
          trailing={<Icon name="chevron-right" size={22} />}
          onPress={() => openPayer(payment)}
        />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: spacing.sm },
  content: { paddingTop: 0 },
  payment: { paddingVertical: spacing.md },
  total: { paddingVertical: spacing.lg },
});
