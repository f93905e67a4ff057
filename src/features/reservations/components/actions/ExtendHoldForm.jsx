import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSuccessToast, SubmitFooter } from '../../../../components';
import { useMutationForm } from '../../../../hooks/useMutationForm';
import { buildHoldExtension } from '../../../../queries/reservationWrites';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { closeOnVersionConflict } from '../../versionConflicts';
import {
  buildHoldRequest,
  createDepositSchema,
  DepositField,
  getExtensionValues,
  HoldEndFields,
} from '../form/HoldFields';

/** The content of ActionSheet that extends an option. */
export function ExtendHoldForm({ reservation, onClose }) {
  const { t } = useTranslation();
  const { currency, timeZone } = useCurrentProperty();
  // A refetched `version` would let the default values overwrite a colleague's change.
  const [option] = useState(reservation);
  const { form, mutation, submitForm } = useMutationForm({
    schema: z
      .looseObject({ requestedDeposit: createDepositSchema(currency) })
      .transform((values) => ({ version: option.version, ...buildHoldRequest(values, timeZone) })),
    defaultValues: getExtensionValues(option, timeZone),
    ...buildHoldExtension(option.id),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      showSuccessToast(t('reservations.actionResults.extend_hold'));
      onClose();
    },
  });
  return (
    <>
      <HoldEndFields control={form.control} departure={option.departure} />
      <DepositField control={form.control} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}
