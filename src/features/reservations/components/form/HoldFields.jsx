import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField, ChipField, DateField, SwitchCard } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { formatAmountText } from '../../../../utils/amounts';
import { formatTimeOfDay } from '../../../../utils/dateFormats';
import { getDateTimeInTimeZone, getInstantInTimeZone, shiftDate } from '../../../../utils/dates';
import { createAmountSchema } from '../../../../utils/validation';
import { HOLD_TIMES, proposeHold } from '../../holdProposal';

/** Accepts typed text, and outputs a decimal string, or null if the text is empty. */
export function createDepositSchema(currency) {
  return z.preprocess((text) => text?.trim() || null, createAmountSchema(currency).nullable());
}

/** Proposes the values that extend `option`, a tentative reservation. */
export function getExtensionValues({ holdUntil, departure, requestedDeposit }, timeZone) {
  const start = getDateTimeInTimeZone(holdUntil ?? new Date(), timeZone);
  return getHoldValues(start, shiftDate(departure, -1), requestedDeposit);
}

/** The field `holdUntil` is a date, so that it shows the server's error for that timestamp. */
export function getHoldValues(start, lastDate, requestedDeposit) {
  return {
    ...proposeHold(start, lastDate),
    requestedDeposit: formatAmountText(requestedDeposit ?? ''),
  };
}

export function buildHoldRequest({ holdUntil, holdTime, requestedDeposit }, timeZone) {
  return {
    holdUntil: getInstantInTimeZone(`${holdUntil}T${holdTime}`, timeZone),
    requestedDeposit,
  };
}

/** The switch `isOption` of a new reservation, with the fields of its hold. */
export function OptionCard({ form }) {
  const { t } = useTranslation();
  return (
    <SwitchCard
      control={form.control}
      name="isOption"
      label={t('reservations.option.toggle')}
      hint={t('reservations.option.toggleHint')}
    >
      <NewHoldFields form={form} />
    </SwitchCard>
  );
}

/** Until the user changes them, the date and the time follow the stay, and end by its arrival day. */
function NewHoldFields({ form: { control, getFieldState, resetField } }) {
  const { timeZone } = useCurrentProperty();
  const [arrival, departure] = useWatch({ control, name: ['arrival', 'departure'] });
  useEffect(() => {
    const proposal = proposeHold(getDateTimeInTimeZone(new Date(), timeZone), arrival);
    for (const [name, defaultValue] of Object.entries(proposal)) {
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue });
    }
  }, [arrival, timeZone, getFieldState, resetField]);
  return (
    <>
      <HoldEndFields control={control} departure={departure} />
      <DepositField control={control} />
    </>
  );
}

/** The fields `holdUntil` and `holdTime`. */
export function HoldEndFields({ control, departure }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <DateField
        control={control}
        name="holdUntil"
        label={t('reservations.option.date')}
        today={today}
        minDate={today}
        maxDate={shiftDate(departure, -1)}
      />
      <ChipField
        control={control}
        name="holdTime"
        label={t('reservations.option.time')}
        hint={t('reservations.option.timeHint')}
        options={HOLD_TIMES.map((value) => ({
          value,
          label: formatTimeOfDay(value),
        }))}
      />
    </>
  );
}

export function DepositField({ control }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  return (
    <AmountField
      control={control}
      name="requestedDeposit"
      label={t('reservations.option.deposit')}
      placeholder={t('payments.optional')}
      currency={currency}
    />
  );
}
