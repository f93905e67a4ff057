import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPartyPriceFields, PartyPriceCard } from './PartyPriceCard';
import { Card, DateField, SaveForm, TextButton } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { UnitFields } from '../../properties/components/UnitFields';
import { createUnitSchema } from '../../properties/propertySchemas';

/** `write` creates or updates the unit. `children` follow the fields. */
export function UnitForm({ defaultValues, write, unitGroupId, children }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const mutationForm = useMutationForm({
    schema: createUnitSchema(currency).extend({
      firstServiceDate: z.string().nullable(),
      ...createPartyPriceFields(currency),
    }),
    defaultValues,
    ...write,
  });
  return (
    <SaveForm {...mutationForm} successMessage={t('units.saved')}>
      <Card>
        <UnitFields control={mutationForm.form.control} currency={currency} />
        <FirstServiceDateField control={mutationForm.form.control} />
      </Card>
      <PartyPriceCard form={mutationForm.form} unitGroupId={unitGroupId} />
      {children}
    </SaveForm>
  );
}

function FirstServiceDateField({ control }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name: 'firstServiceDate' });
  return (
    <DateField
      control={control}
      name="firstServiceDate"
      label={t('units.firstServiceDate')}
      hint={t('units.firstServiceDateHint')}
      today={today}
      action={
        field.value && (
          <TextButton label={t('units.clearDate')} isInline onPress={() => field.onChange(null)} />
        )
      }
    />
  );
}
