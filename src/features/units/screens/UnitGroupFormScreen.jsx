import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  DeleteButton,
  Field,
  FormScreen,
  MultiOptionSheet,
  PickerButton,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildUnitGroupCreation,
  buildUnitGroupDeletion,
  buildUnitGroupUpdate,
} from '../../../queries/unitGroups';
import { useUnitsQuery } from '../../../queries/units';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { buildNameOptions } from '../../../utils/options';
import { createRequiredTextSchema, translateFieldError } from '../../../utils/validation';

const groupSchema = z.object({
  name: createRequiredTextSchema(),
  unitIds: z.array(z.string()).min(2, translateFieldError('tooFewUnits')),
});

/** Edits the route parameter `group`. Without it, adds one, starting from `unitIds`. */
export function UnitGroupFormScreen({ route }) {
  const { t } = useTranslation();
  const { group, unitIds = [] } = route.params ?? {};
  const propertyId = usePropertyId();
  const mutationForm = useMutationForm({
    schema: groupSchema,
    defaultValues: { name: group?.name ?? '', unitIds },
    ...(group ? buildUnitGroupUpdate(group.id) : buildUnitGroupCreation(propertyId)),
  });
  const deletion = useWrite(buildUnitGroupDeletion(group?.id));
  const { control } = mutationForm.form;

  return (
    <FormScreen title={group ? t('units.groups.edit') : t('units.groups.add')}>
      <SaveForm
        {...mutationForm}
        successMessage={t('units.groups.saved')}
        isDeleted={deletion.isSuccess}
      >
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('units.groups.name')}
            placeholder={t('units.groups.namePlaceholder')}
            autoFocus={!group}
          />
          <UnitsField control={control} />
        </Card>
        {group && (
          <DeleteButton
            label={t('units.groups.remove')}
            question={t('units.groups.removeQuestion', { name: group.name })}
            message={t('units.groups.removeMessage')}
            mutation={deletion}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}

function UnitsField({ control }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'unitIds' });
  const options = buildNameOptions(useUnitsQuery().data);
  const chosenOptions = options.filter(({ value }) => field.value.includes(value));
  return (
    <Field label={t('units.title')} error={fieldState.error}>
      <PickerButton
        label={t('units.title')}
        text={chosenOptions.map(({ label }) => label).join(', ')}
        placeholder={t('units.groups.choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet
        title={t('units.title')}
        options={options}
        values={field.value}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={field.onChange}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      />
    </Field>
  );
}
