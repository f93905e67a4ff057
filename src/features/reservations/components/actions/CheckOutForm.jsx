import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Field,
  FieldRow,
  Notice,
  QueryContent,
  RadioCards,
  SegmentedControl,
  SheetFooter,
  Skeleton,
  SkeletonCard,
  SkeletonValueRow,
  Stepper,
  TextButton,
} from '../../../../components';
import { useCheckOutPreviewQuery } from '../../../../queries/bills';
import { useToday } from '../../../../session/useToday';
import { spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { countUnlistedGuests } from '../../../../utils/guestList';
import { formatMoney } from '../../../../utils/numberFormats';
import { CLOSING_PAYMENT_VALUES, confirmClosingPayments } from '../../../billing/closingPayments';
import { BillLines } from '../../../billing/components/BillLines';
import { ClosingPaymentFields } from '../../../billing/components/ClosingPaymentFields';
import { useAmountChange } from '../../../billing/hooks/useAmountChange';
import { PER_GUEST_UNITS } from '../../../extras/extraOptions';

/** Returns the ways to end the stay, each with its price and its request fields. */
function listPlans({ totalPrice, earlyCheckOut }) {
  const unchangedPlan = { name: 'keepStay', totalPrice, fields: {} };
  if (!earlyCheckOut) return [unchangedPlan];
  const { reducedPrice } = earlyCheckOut;
  return [
    { name: 'keepPrice', totalPrice, fields: { shortenStay: true } },
    {
      name: 'reducePrice',
      totalPrice: reducedPrice,
      fields: { shortenStay: true, totalPrice: reducedPrice },
    },
    unchangedPlan,
  ];
}

function isBilledPerGuest({ touristTax, charges }) {
  return (
    Boolean(touristTax) ||
    charges.some(
      ({ followsStay, pricingUnit }) => followsStay && PER_GUEST_UNITS.includes(pricingUnit),
    )
  );
}

export function CheckOutForm({ reservation, actions }) {
  const { t } = useTranslation();
  const today = useToday();
  const [planName, setPlanName] = useState(null);
  const [chosenParty, setChosenParty] = useState(null);
  const hasUnlistedGuests = countUnlistedGuests(reservation) > 0 && isBilledPerGuest(reservation);
  const party = hasUnlistedGuests ? chosenParty : null;
  const form = useForm({ defaultValues: CLOSING_PAYMENT_VALUES });
  // At midnight, an early check-out gains a night although `balance` stays the same.
  const amountKey = [reservation.balance, reservation.earlyCheckOut?.departure].join();
  const isBillChanged = useAmountChange(reservation, amountKey, () =>
    form.setValue('method', null),
  );
  const plans = listPlans(reservation);
  const plan = plans.find(({ name }) => name === planName) ?? plans[0];
  const options = { ...plan.fields, ...party };
  const changesBill = reservation.isActive && Boolean(reservation.earlyCheckOut || party);
  const previewQuery = useCheckOutPreviewQuery(reservation.id, options, { enabled: changesBill });

  async function checkOut(result) {
    const paymentFields = await confirmClosingPayments(form, result, today);
    if (paymentFields)
      actions.changeStatus('check_out', reservation, { ...options, ...paymentFields });
  }

  /** `result` is the reservation as the check-out will leave it, before its payments. */
  function renderBill(result) {
    return (
      <>
        {isBillChanged && <Notice tint="amber" message={t('bill.changes.amount')} />}
        <ClosingPaymentFields
          form={form}
          balance={result.balance}
          currency={result.currency}
          channelKind={result.channelKind}
          canSplit
        />
        <Card style={styles.bill}>
          <BillLines reservation={result} />
        </Card>
        <SheetFooter>
          <Button
            icon="logout"
            label={t('reservations.actions.check_out')}
            requiresConnection
            disabled={changesBill && previewQuery.isPlaceholderData}
            isLoading={actions.pendingChange !== null}
            onPress={() => checkOut(result)}
          />
        </SheetFooter>
      </>
    );
  }

  return (
    <>
      {reservation.earlyCheckOut && (
        <EarlyCheckOutField
          reservation={reservation}
          plans={plans}
          planName={plan.name}
          onChange={setPlanName}
        />
      )}
      {hasUnlistedGuests && (
        <UnlistedGuestsField
          reservation={reservation}
          party={party}
          onChange={setChosenParty}
          onAddPress={() => actions.runAction('add_guest', reservation)}
        />
      )}
      {changesBill ? (
        <QueryContent query={previewQuery} skeleton={<BillSkeleton />}>
          {renderBill}
        </QueryContent>
      ) : (
        renderBill(reservation)
      )}
    </>
  );
}

function BillSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonCard rowCount={4} RowComponent={SkeletonValueRow} />
    </Skeleton>
  );
}

function EarlyCheckOutField({ reservation, plans, planName, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { earlyCheckOut, departure, currency } = reservation;
  const count = countDaysBetween(earlyCheckOut.departure, departure);
  const label = t('reservations.checkOut.leavingEarly', { count });
  // A stay keeps at least one night, so a check-out on the arrival day ends it tomorrow.
  const context = earlyCheckOut.departure > today ? 'tomorrow' : undefined;
  const options = plans.map(({ name, totalPrice }) => ({
    value: name,
    label: t(`reservations.checkOut.${name}`, { context }),
    description: t(`reservations.checkOut.${name}Description`, {
      count,
      price: formatMoney(totalPrice, currency),
      date: formatDate(departure),
    }),
  }));

  return (
    <Field label={label}>
      <RadioCards label={label} options={options} value={planName} onChange={onChange} />
    </Field>
  );
}

/** `party` is the `{ adults, children }` that really stayed, or null for the booked party. */
function UnlistedGuestsField({ reservation, party, onChange, onAddPress }) {
  const { t } = useTranslation();
  const listedCount = reservation.guests.length;
  const adults = Math.max(Math.min(reservation.adults, listedCount), 1);
  const listedParty = { adults, children: Math.max(listedCount - adults, 0) };
  const label = t('reservations.checkOut.unlistedGuests', {
    count: countUnlistedGuests(reservation),
  });
  const options = [
    { value: false, label: t('reservations.checkOut.allStayed') },
    { value: true, label: t('reservations.checkOut.fewerCame') },
  ];

  function renderStepper(name, min) {
    const stepperLabel = t(`history.fields.${name}`);
    return (
      <Field label={stepperLabel}>
        <Stepper
          label={stepperLabel}
          value={party[name]}
          min={min}
          max={reservation[name]}
          onChange={(count) => onChange({ ...party, [name]: count })}
        />
      </Field>
    );
  }

  return (
    <>
      <Field
        label={label}
        action={
          <TextButton
            label={t('reservations.actions.add_guest')}
            isInline
            requiresConnection
            onPress={onAddPress}
          />
        }
      >
        <SegmentedControl
          label={label}
          options={options}
          value={party !== null}
          onChange={(isFewer) => onChange(isFewer ? listedParty : null)}
        />
      </Field>
      {party && (
        <FieldRow>
          {renderStepper('adults', Math.max(listedCount - party.children, 1))}
          {renderStepper('children', Math.max(listedCount - party.adults, 0))}
        </FieldRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bill: { paddingVertical: spacing.xs },
  skeleton: { padding: 0 },
});
