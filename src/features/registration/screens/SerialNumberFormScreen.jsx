import { useTranslation } from 'react-i18next';

import { Card, FormScreen, Notice, SaveForm, Text, TextField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildSerialNumberConfirmation } from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { serialNumberSchema } from '../formSchemas';

/** Confirms the next serial number of the route parameter `facility` after a restore. */
export function SerialNumberFormScreen({ route }) {
  const { t } = useTranslation();
  const { facilityId, nextSerialNumber } = route.params.facility;
  const propertyId = useCurrentProperty().id;
  const editor = useMutationForm({
    schema: serialNumberSchema,
    // Not prefilled, because the stored `nextSerialNumber` is the value in doubt.
    defaultValues: { nextSerialNumber: '' },
    ...buildSerialNumberConfirmation({ propertyId, facilityId }),
  });

  return (
    <FormScreen title={t('registration.restore.title')}>
      <SaveForm {...editor} successMessage={t('registration.restore.confirmed')}>
        <Text variant="secondary" color="textSecondary">
          {t('registration.restore.introduction')}
        </Text>
        <Card title={t('monthlyReport.facility', { facilityId })}>
          <TextField
            control={editor.form.control}
            name="nextSerialNumber"
            label={t('registration.facility.nextSerialNumber')}
            hint={t('registration.restore.numberHint', { nextSerialNumber })}
            inputMode="numeric"
          />
        </Card>
        <Notice tint="blue" message={t('registration.restore.waitingGuests')} />
      </SaveForm>
    </FormScreen>
  );
}
