import { useState } from 'react';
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
import { getDateInTimeZone, getInstantInTimeZone, shiftDate } from '../../../../utils/dates';
import { createAmountSchema } from '../../../../utils/validation';
import { closeOnVersionConflict } from '../../versionConflicts';

const HOLD_TIMES = ['10:00', '14:00', '18:00', '23:59'];
const DEFAULT_HOLD_DAY_COUNT = 2;

/** Accepts typed text, and outputs a decimal string, or null if the text is empty. */
export function createDepositSchema(currency) {
  return z.preprocess((text) => text?.trim() || null, createAmountSchema(currency).nullable());
}

/** The field `holdUntil` is a date, so that it shows the server's error for that timestamp. */
export function getHoldValues(startDate, requestedDeposit) {
  return {
    holdUntil: shiftDate(startDate, DEFAULT_HOLD_DAY_COUNT),
    holdTime: '18:00',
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
export function OptionCard({ control }) {
  const { t } = useTranslation();
  return (
    <SwitchCard
      control={control}
      name="isOption"
      label={t('reservations.option.toggle')}
      hint={t('reservations.option.toggleHint')}
    >
      <HoldFields control={control} />
    </SwitchCard>
  );
}

/** The content of ActionSheet that extends an option. */
export function ExtendHoldForm({ reservation, onClose }) {
  const { t } = useTranslation();
  const { currency, timeZone } = useCurrentProperty();
  // A refetched `version` would let the default values overwrite a colleague's change.
  const [{ id, version, holdUntil, requestedDeposit }] = useState(reservation);
  const today = useToday();
  const { form, mutation, submitForm } = useMutationForm({
    schema: z
      .looseObject({ requestedDeposit: createDepositSchema(currency) })
      .transform((values) => ({ version, ...buildHoldRequest(values, timeZone) })),
    defaultValues: getHoldValues(
      holdUntil ? getDateInTimeZone(holdUntil, timeZone) : today,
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
      <HoldFields control={form.control} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}

function HoldFields({ control }) {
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
