import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitFooter, TextField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildGroupUpdate } from '../../../queries/groups';
import { createRequiredTextSchema } from '../../../utils/validation';

export function NameForm({ group, onClose }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: z.object({ name: createRequiredTextSchema() }),
    defaultValues: { name: group.name },
    ...buildGroupUpdate(group.id),
    onSuccess: onClose,
  });
  return (
    <>
      <TextField control={form.control} name="name" label={t('groups.name')} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}
