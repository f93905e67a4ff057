import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Button,
  ButtonRow,
  Card,
  HeaderButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
  SkeletonValueRow,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useReservationQuery } from '../../../queries/reservations';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describeBillLine, describePayment, describeVoid } from '../billTexts';
import { AddChargeSheet, ExtraShortcuts } from '../components/AddChargeSheet';
import { EstimatedPriceNotice } from '../components/BalanceRows';
import { BalanceSummary } from '../components/BalanceSummary';
import { BillActions } from '../components/BillActions';
import { BillLines } from '../components/BillLines';
import { BillRow } from '../components/BillRow';
import { ChargeSheet, PaymentSheet } from '../components/RecordSheets';
import { getBalancingPayment } from '../paymentForm';

const SCREENS_BY_LINE_KIND = { discount: 'DiscountForm', fee: 'FeeForm' };

/** The route parameter `isAddingCharge` opens the sheet of extras at once. */
export function BillScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { reservationId, isAddingCharge } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const refreshControl = useRefreshControl(reservationQuery.refetch);
  const extrasSheet = useSheetState();
  const chargeSheet = useSheetState();
  const paymentSheet = useSheetState();
  const { openSheet: openExtras } = extrasSheet;
  useRefetchOnFocus(reservationQuery);
  useEffect(() => {
    if (isAddingCharge) openExtras(null);
  }, [isAddingCharge, openExtras]);

  function renderBill(reservation) {
    function openLine({ kind, chargeId }) {
      if (kind === 'extra')
        chargeSheet.openSheet(reservation.charges.find(({ id }) => id === chargeId));
      else navigation.navigate(SCREENS_BY_LINE_KIND[kind], { reservationId });
    }

    return (
      <>
        <ScreenScrollView refreshControl={refreshControl}>
          <BalanceHeader reservation={reservation} />
          <EstimatedPriceNotice reservation={reservation} />
          <Card style={styles.lines}>
            <BillLines
              reservation={reservation}
              onLinePress={openLine}
              onPaymentPress={paymentSheet.openSheet}
            />
          </Card>
          {!reservation.isCancelled && (
            <ExtraShortcuts reservationId={reservationId} onPress={openExtras} />
          )}
          <BillActions reservation={reservation} />
          <VoidedRecords reservation={reservation} />
        </ScreenScrollView>
        <AddChargeSheet reservation={reservation} {...extrasSheet} />
        <ChargeSheet reservation={reservation} {...chargeSheet} />
        <PaymentSheet reservation={reservation} {...paymentSheet} />
      </>
    );
  }

  const { mainGuestName, unitName } = reservationQuery.data ?? {};
  const header = (
    <ScreenHeader
      title={t('bill.title')}
      subtitle={joinDetails(mainGuestName, unitName) || undefined}
      left={<BackButton />}
      right={
        reservationQuery.data?.isCancelled === false && (
          <HeaderButton
            icon="cart-plus"
            label={t('charges.add')}
            onPress={() => openExtras(null)}
          />
        )
      }
    />
  );
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={2} RowComponent={SkeletonValueRow} />
      <SkeletonCard rowCount={5} RowComponent={SkeletonValueRow} />
    </Skeleton>
  );

  return (
    <Screen header={header} dataUpdatedAt={reservationQuery.dataUpdatedAt}>
      <QueryContent query={reservationQuery} skeleton={skeleton}>
        {renderBill}
      </QueryContent>
    </Screen>
  );
}

function BalanceHeader({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balancingPayment = getBalancingPayment(reservation.balance);
  return (
    <Card>
      <BalanceSummary reservation={reservation} />
      <ButtonRow>
        <Button
          icon="share-variant-outline"
          label={t('billPdf.share')}
          variant="tinted"
          requiresConnection
          onPress={() => navigation.navigate('BillPdf', { reservationId: reservation.id })}
        />
        <Button
          label={t('payments.record', { context: balancingPayment?.kind })}
          variant={balancingPayment ? 'primary' : 'neutral'}
          requiresConnection
          onPress={() => navigation.navigate('PaymentForm', { reservationId: reservation.id })}
        />
      </ButtonRow>
    </Card>
  );
}

function VoidedRecords({ reservation }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  const { voidedCharges, voidedPayments, currency } = reservation;
  const records = [
    ...voidedCharges.map((charge) => ({ ...charge, ...describeBillLine(charge, reservation) })),
    ...voidedPayments.map((payment) => ({ ...payment, ...describePayment(payment) })),
  ];
  if (records.length === 0) return null;
  return (
    <SettingsGroup title={t('bill.voided')}>
      {records.map((record) => (
        <BillRow
          key={record.id}
          title={record.title}
          subtitle={describeVoid(record, timeZone)}
          amount={record.amount}
          currency={currency}
          isVoided
        />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: spacing.sm } });
