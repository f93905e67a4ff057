import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Chip,
  OfflineNotice,
  Row,
  Sheet,
  showSuccessToast,
  SubmitFooter,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildChargeUpdate, buildChargeVoid } from '../../../queries/bills';
import { buildPaymentVoid } from '../../../queries/payments';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { createIntegerSchema } from '../../../utils/validation';
import { describeExtraPrice } from '../../extras/extraOptions';
import { describePayment } from '../billTexts';
import { reasonSchema } from '../paymentForm';
import { ChangeNotice, mayHaveSaved, VoidNotice } from './ChangeNotices';

const voidSchema = z.object({ reason: reasonSchema });
const quantitySchema = z.object({ quantity: createIntegerSchema(1, 100_000) });

/** Changes the quantity of the charge `subject`, or voids it. */
export function ChargeSheet({ reservation, subject, isOpen, closeSheet }) {
  const { t } = useTranslation();
  if (!subject) return null;
  const charge = reservation.charges.find(({ id }) => id === subject.id) ?? subject;
  const { description, unitPrice, pricingUnit, serviceDate, isAutomatic, userName } = charge;
  const subtitle = joinDetails(
    describeExtraPrice(unitPrice, pricingUnit, reservation.currency),
    formatDate(serviceDate),
    isAutomatic ? t('extras.automatic') : userName,
  );
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={description} subtitle={subtitle}>
      <VoidableContent
        recordKind="charge"
        voidedRecord={reservation.voidedCharges.find(({ id }) => id === charge.id)}
        write={buildChargeVoid(charge.id)}
        onVoided={closeSheet}
      >
        <QuantityForm
          charge={charge}
          isFollowing={charge.followsStay && reservation.isActive}
          onSaved={closeSheet}
        />
      </VoidableContent>
    </Sheet>
  );
}

/** Opens the correction of the payment `subject`, or voids it. */
export function PaymentSheet({ reservation, subject: payment, isOpen, closeSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!payment) return null;
  const { title, subtitle } = describePayment(payment);

  function openCorrection() {
    closeSheet();
    navigation.navigate('PaymentForm', { reservationId: reservation.id, payment });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      subtitle={joinDetails(formatMoney(payment.amount, reservation.currency), subtitle)}
    >
      <VoidableContent
        recordKind={payment.kind}
        voidedRecord={reservation.voidedPayments.find(({ id }) => id === payment.id)}
        write={buildPaymentVoid(payment.id)}
        onVoided={closeSheet}
      >
        <Button
          icon="pencil-outline"
          label={t('payments.correct')}
          variant="tinted"
          requiresConnection
          onPress={openCorrection}
        />
      </VoidableContent>
    </Sheet>
  );
}

function QuantityForm({ charge, isFollowing, onSaved }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: quantitySchema,
    defaultValues: { quantity: String(charge.quantity) },
    ...buildChargeUpdate(charge.id),
    onSuccess: onSaved,
  });
  const isUnchanged =
    Number(useWatch({ control: form.control, name: 'quantity' })) === charge.quantity;
  return (
    <>
      <ChangeNotice
        value={charge.quantity}
        message={t('bill.changes.quantity', { quantity: charge.quantity })}
        mutations={[mutation]}
      />
      <TextField
        control={form.control}
        name="quantity"
        label={t('charges.quantity')}
        hint={isFollowing ? t('charges.followsStayHint') : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <SubmitFooter
        label={t('common.save')}
        mutation={mutation}
        disabled={isUnchanged && !mutation.isOutcomeUnknown}
        onPress={submitForm}
      />
    </>
  );
}

/**
 * Shows `children` above a Void button, which replaces them with a form for the reason.
 * `voidedRecord` is the record once it is voided, which a colleague can do while the sheet is open.
 */
function VoidableContent({ recordKind, voidedRecord, write, onVoided, children }) {
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  const { form, mutation, submitForm } = useMutationForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    ...write,
    onSuccess() {
      showSuccessToast(t(`bill.void.results.${recordKind}`));
      onVoided();
    },
  });
  const enteredReason = useWatch({ control: form.control, name: 'reason' });
  const label = t(`bill.void.actions.${recordKind}`);
  const reasonNames =
    recordKind === 'charge' ? ['mistake', 'unused', 'gift'] : ['mistake', 'duplicate'];

  if (voidedRecord && !mayHaveSaved(mutation)) {
    return <VoidNotice recordKind={recordKind} record={voidedRecord} />;
  }
  if (!isVoiding) {
    return (
      <>
        <OfflineNotice />
        {children}
        <Button
          icon="cancel"
          label={label}
          variant="dangerTinted"
          requiresConnection
          onPress={() => setIsVoiding(true)}
        />
      </>
    );
  }
  return (
    <>
      <TextField
        control={form.control}
        name="reason"
        label={t('bill.reason')}
        hint={t('bill.void.hint')}
      />
      <Row isWrapping>
        {reasonNames.map((name) => {
          const reason = t(`bill.void.reasons.${name}`);
          const chooseReason = () => form.setValue('reason', reason, { shouldValidate: true });
          return (
            <Chip
              key={name}
              label={reason}
              isSelected={reason === enteredReason}
              onPress={chooseReason}
            />
          );
        })}
      </Row>
      <SubmitFooter label={label} variant="danger" mutation={mutation} onPress={submitForm} />
    </>
  );
}
