import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, SaveForm, SelectField, Text } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { setUnitFacility } from '../../../services/registration';
import { buildNameOptions } from '../../../utils/options';
import { useUnitsQuery } from '../../properties/hooks/useUnitsQuery';
import { DeleteButton } from '../components/DeleteButton';
import { FacilityFields } from '../components/FacilityFields';
import { getFacilityFormValues, omitUnchangedSerialNumber } from '../facilityValues';
import { unitFacilitySchema } from '../formSchemas';

/** Edits the route parameter `facility`, or gives a unit its own facility without it. */
export function UnitFacilityFormScreen({ route }) {
  const { t } = useTranslation();
  const facility = route.params?.facility;
  const { data: units = [] } = useUnitsQuery();
  const editor = useMutationForm({
    schema: unitFacilitySchema,
    defaultValues: { unitId: facility?.unitId ?? null, ...getFacilityFormValues(facility) },
    mutationFn: ({ unitId, ...values }) =>
      setUnitFacility(unitId, omitUnchangedSerialNumber(values, facility)),
  });
  const deletion = useMutation({
    mutationFn: () => setUnitFacility(facility.unitId, { facilityId: null }),
  });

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
