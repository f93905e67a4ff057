import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormScreen,
  FormSkeleton,
  QueryContent,
  SaveForm,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import {
  buildPropertyUpdate,
  useLocaleOptionsQuery,
  usePropertyQuery,
} from '../../../queries/properties';
import { PropertyFields } from '../components/PropertyFields';
import { StayRoutineCard } from '../components/StayRoutineCard';
import { propertySettingsSchema } from '../propertySchemas';

export function EditPropertyScreen({ route }) {
  const { t } = useTranslation();
  const propertyQuery = usePropertyQuery(route.params.propertyId);
  const localeOptionsQuery = useLocaleOptionsQuery();
  const skeleton = <FormSkeleton fieldCount={4} />;
  return (
    <FormScreen title={t('properties.details')}>
      <QueryContent query={propertyQuery} skeleton={skeleton}>
        {(property) => (
          <QueryContent query={localeOptionsQuery} skeleton={skeleton}>
            {(localeOptions) => <PropertyForm property={property} localeOptions={localeOptions} />}
          </QueryContent>
        )}
      </QueryContent>
    </FormScreen>
  );
}

function PropertyForm({ property, localeOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useMutationForm({
    schema: propertySettingsSchema,
    // Parsing drops the fields that the form lacks.
    defaultValues: propertySettingsSchema.parse(property),
    ...buildPropertyUpdate(property.id),
  });
  return (
    <SaveForm {...editor} successMessage={t('properties.saved')}>
      <Card>
        <PropertyFields form={editor.form} localeOptions={localeOptions} savedProperty={property} />
      </Card>
      <StayRoutineCard control={editor.form.control} />
      <Button
        label={t('propertyDeletion.title')}
        icon="trash-can-outline"
        variant="dangerTinted"
        requiresConnection
        onPress={() => navigation.replace('DeleteProperty', { property })}
      />
    </SaveForm>
  );
}
