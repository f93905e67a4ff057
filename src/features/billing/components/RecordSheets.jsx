import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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

const voidSchema = z.object({ reason: reasonSchema });
const quantitySchema = z.object({ quantity: createIntegerSchema(1, 100_000) });

/** Changes the quantity of the charge `subject`, or voids it. */
export function ChargeSheet({ reservation, subject: charge, isOpen, closeSheet }) {
  const { t } = useTranslation();
  if (!charge) return null;
  const { description, unitPrice, pricingUnit, serviceDate, isAutomatic, userName } = charge;
  const subtitle = joinDetails(
    describeExtraPrice(unitPrice, pricingUnit, reservation.currency),
    formatDate(serviceDate),
    isAutomatic ? t('extras.automatic') : userName,
  );
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={description} subtitle={subtitle}>
      <VoidableContent recordKind="charge" write={buildChargeVoid(charge.id)} onVoided={closeSheet}>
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
  return (
    <>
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
        disabled={!form.formState.isDirty && !mutation.isOutcomeUnknown}
        onPress={submitForm}
      />
    </>
  );
}

/** Shows `children` above a Void button, which replaces them with a form for the reason. */
function VoidableContent({ recordKind, write, onVoided, children }) {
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
  const label = t(`bill.void.actions.${recordKind}`);
  const reasonNames =
    recordKind === 'charge' ? ['mistake', 'unused', 'gift'] : ['mistake', 'duplicate'];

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
          return <Chip key={name} label={reason} onPress={chooseReason} />;
        })}
      </Row>
      <SubmitFooter label={label} variant="danger" mutation={mutation} onPress={submitForm} />
    </>
  );
}
