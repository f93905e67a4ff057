import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  ChipField,
  DateField,
  showSuccessToast,
  SubmitFooter,
  SwitchCard,
} from '../../../../components';
import { useMutationForm } from '../../../../hooks/useMutationForm';
import { buildHoldExtension } from '../../../../queries/reservationWrites';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { formatAmountText } from '../../../../utils/amounts';
import { formatTimeOfDay } from '../../../../utils/dateFormats';
import { getDateTimeInTimeZone, getInstantInTimeZone, shiftDate } from '../../../../utils/dates';
import { createAmountSchema } from '../../../../utils/validation';
import { HOLD_TIMES, proposeHold } from '../../holdProposal';
import { closeOnVersionConflict } from '../../versionConflicts';

/** Accepts typed text, and outputs a decimal string, or null if the text is empty. */
export function createDepositSchema(currency) {
  return z.preprocess((text) => text?.trim() || null, createAmountSchema(currency).nullable());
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
  return <HoldFields control={control} departure={departure} />;
}

/** The content of ActionSheet that extends an option. */
export function ExtendHoldForm({ reservation, onClose }) {
  const { t } = useTranslation();
  const { currency, timeZone } = useCurrentProperty();
  // A refetched `version` would let the default values overwrite a colleague's change.
  const [{ id, version, holdUntil, requestedDeposit, departure }] = useState(reservation);
  const { form, mutation, submitForm } = useMutationForm({
    schema: z
      .looseObject({ requestedDeposit: createDepositSchema(currency) })
      .transform((values) => ({ version, ...buildHoldRequest(values, timeZone) })),
    defaultValues: getHoldValues(
      getDateTimeInTimeZone(holdUntil ?? new Date(), timeZone),
      shiftDate(departure, -1),
      requestedDeposit,
    ),
    ...buildHoldExtension(id),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      showSuccessToast(t('reservations.actionResults.extend_hold'));
      onClose();
    },
  });
  return (
    <>
      <HoldFields control={form.control} departure={departure} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}

function HoldFields({ control, departure }) {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useCurrentProperty();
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
      <AmountField
        control={control}
        name="requestedDeposit"
        label={t('reservations.option.deposit')}
        placeholder={t('payments.optional')}
        currency={currency}
      />
    </>
  );
}
