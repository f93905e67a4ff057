import { useTranslation } from 'react-i18next';

import { Card, DeleteButton, FormScreen, SaveForm, SelectField, Text } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import { buildUnitFacilityRemoval, buildUnitFacilityUpdate } from '../../../queries/registration';
import { useUnitsQuery } from '../../../queries/units';
import { buildNameOptions } from '../../../utils/options';
import { FacilityFields } from '../components/FacilityFields';
import { getFacilityFormValues, omitUnchangedSerialNumber } from '../facilityValues';
import { unitFacilitySchema } from '../formSchemas';

/** Edits the route parameter `facility`, or gives a unit its own facility without it. */
export function UnitFacilityFormScreen({ route }) {
  const { t } = useTranslation();
  const facility = route.params?.facility;
  const { data: units = [] } = useUnitsQuery();
  const editor = useMutationForm({
    schema: unitFacilitySchema.transform((values) => omitUnchangedSerialNumber(values, facility)),
    defaultValues: { unitId: facility?.unitId ?? null, ...getFacilityFormValues(facility) },
    ...buildUnitFacilityUpdate(),
  });
  const deletion = useWrite(buildUnitFacilityRemoval(facility?.unitId));

  return (
    <FormScreen title={t('registration.facility.unitTitle')}>
      <SaveForm
        {...editor}
        successMessage={t('registration.facility.saved')}
        isDeleted={deletion.isSuccess}
      >
        <Text variant="secondary" color="textSecondary">
          {t('registration.facility.unitIntroduction')}
        </Text>
        <Card>
          <SelectField
            control={editor.form.control}
            name="unitId"
            label={t('registration.facility.unit')}
            placeholder={t('registration.facility.chooseUnit')}
            options={buildNameOptions(units)}
            disabled={Boolean(facility)}
          />
          <FacilityFields control={editor.form.control} />
        </Card>
        {facility && (
          <DeleteButton
            label={t('registration.facility.remove')}
            question={t('registration.facility.removeQuestion')}
            message={t('registration.facility.removeMessage')}
            mutation={deletion}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}
