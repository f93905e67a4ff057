import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildPropertyCreation, cacheNewProperty } from '../../../queries/properties';
import { useCurrentProperty } from '../../../session/currentProperty';
import { selectProperty } from '../../../stores/preferencesStore';
import { addCleaningDefault, getInitialPropertyValues } from '../propertyDefaults';
import { createUnitSchema, propertyDetailsSchema } from '../propertySchemas';

/** The form of both setup steps. `currency` is null until the details step is confirmed. */
export function usePropertySetupForm(localeOptions) {
  const queryClient = useQueryClient();
  const currentProperty = useCurrentProperty();
  const [currency, setCurrency] = useState(null);
  const { form, mutation, submitForm } = useMutationForm({
    schema: currency
      ? propertyDetailsSchema
          .extend({ units: z.array(createUnitSchema(currency)) })
          .transform(addCleaningDefault)
      : propertyDetailsSchema,
    defaultValues: getInitialPropertyValues(localeOptions, currentProperty),
    ...buildPropertyCreation(),
    onSuccess(property) {
      playSuccessHaptic();
      cacheNewProperty(queryClient, property);
      selectProperty(property.id);
    },
  });

  const confirmDetails = form.handleSubmit((details) => setCurrency(details.currency));

  return {
    form,
    mutation,
    submitForm,
    currency,
    confirmDetails,
    reopenDetails: () => setCurrency(null),
  };
}
