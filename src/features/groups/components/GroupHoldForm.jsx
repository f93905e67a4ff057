import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSuccessToast, SubmitFooter } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildGroupAction } from '../../../queries/groups';
import { useCurrentProperty } from '../../../session/currentProperty';
import {
  buildHoldRequest,
  getExtensionValues,
  HoldEndFields,
} from '../../reservations/components/form/HoldFields';
import { closeOnVersionConflict } from '../../reservations/versionConflicts';
import { buildMemberFields, listEligibleMembers, mergeOptions } from '../memberActions';

/** Gives all options of `group` the same end. */
export function GroupHoldForm({ group: latestGroup, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  // A refetched `version` would let the default values overwrite a colleague's change.
  const [group] = useState(latestGroup);
  const option = mergeOptions(group);
  const members = listEligibleMembers(group, 'confirm').map(buildMemberFields);
  const { form, mutation, submitForm } = useMutationForm({
    schema: z.looseObject({}).transform((values) => ({
      members,
      holdUntil: buildHoldRequest(values, timeZone).holdUntil,
    })),
    defaultValues: getExtensionValues(option, timeZone),
    ...buildGroupAction(group.id, 'extend-hold'),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      showSuccessToast(t('reservations.actionResults.extend_hold'));
      onClose();
    },
  });
  return (
    <>
      <HoldEndFields control={form.control} departure={option.departure} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}
