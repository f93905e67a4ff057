import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, RadioCards } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { formatDate } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';
import { getSettlement } from '../../../payments/balance';
import { SettlementFields } from '../../../payments/components/SettlementFields';

/** Returns the ways to check out, each with its request fields and the balance that results. */
function listPlans({ totalPrice, balance, touristTax, earlyCheckOut }) {
  const unchangedPlan = {
    name: 'keepStay',
    totalPrice,
    taxAmount: touristTax?.amount,
    balance,
    fields: {},
  };
  if (!earlyCheckOut) return [unchangedPlan];
  const { reducedPrice, reducedBalance, touristTaxAmount: taxAmount } = earlyCheckOut;
  return [
    {
      name: 'keepPrice',
      totalPrice,
      taxAmount,
      balance: earlyCheckOut.balance,
      fields: { shortenStay: true },
    },
    {
      name: 'reducePrice',
      totalPrice: reducedPrice,
      taxAmount,
      balance: reducedBalance,
      fields: { shortenStay: true, totalPrice: reducedPrice },
    },
    unchangedPlan,
  ];
}

export function CheckOutForm({ reservation, actions }) {
  const { t } = useTranslation();
  const today = useToday();
  const [planName, setPlanName] = useState(null);
  const [method, setMethod] = useState(null);
  const plans = listPlans(reservation);
  const plan = plans.find(({ name }) => name === planName) ?? plans[0];

  function checkOut() {
    const settlement = getSettlement(plan.balance);
    const payment = settlement && method ? { ...settlement, method, date: today } : undefined;
    actions.changeStatus('check_out', reservation, { ...plan.fields, payment });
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
      <SettlementFields
        balance={plan.balance}
        totalPrice={plan.totalPrice}
        taxAmount={plan.taxAmount}
        paidAmount={reservation.paidAmount}
        currency={reservation.currency}
        method={method}
        onMethodChange={setMethod}
      />
      <Button
        icon="logout"
        label={t('reservations.actions.check_out')}
        requiresConnection
        isLoading={actions.pendingChange !== null}
        onPress={checkOut}
      />
    </>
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
