import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  confirmAction,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildPaymentDeletion } from '../../../queries/payments';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { ICONS_BY_METHOD } from '../paymentMethods';

export function PaymentRow({ payment, currency }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { kind, method } = payment;
  const isRefund = kind === 'refund';
  const amount = formatMoney(payment.amount, currency);
  const date = formatDate(payment.date);
  const removal = useWrite({
    ...buildPaymentDeletion(payment.id),
    onSuccess: () => showSuccessToast(t('payments.removed', { context: kind })),
    onError: showToastForError,
  });

  async function removePayment() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('payments.removalTitle', { context: kind }),
      message: t('payments.removalMessage', { amount, date }),
      confirmLabel: t('payments.removalConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={ICONS_BY_METHOD[method]} tint={isRefund ? 'amber' : 'green'} />}
        title={isRefund ? t('payments.refundedAmount', { amount }) : amount}
        subtitle={joinDetails(t(`payments.methods.${method}`), date)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            size={20}
            label={t('payments.remove', { context: kind, amount })}
            disabled={isOffline || removal.isPending || removal.isSuccess}
            onPress={removePayment}
            style={styles.removeButton}
          />
        }
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
