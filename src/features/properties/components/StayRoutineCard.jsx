import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FieldRow, SelectField, SwitchField } from '../../../components';
import { formatTimeOfDay } from '../../../utils/dateFormats';
import { buildTimeOptions } from '../../../utils/options';

const MAX_SERVICE_INTERVAL_NIGHTS = 30;

/** The check-in and check-out times, and the cleaning settings. */
export function StayRoutineCard({ control }) {
  const { t } = useTranslation();
  const intervalOptions = Array.from({ length: MAX_SERVICE_INTERVAL_NIGHTS }, (_, index) => ({
    value: index + 1,
    label: t('property.serviceInterval', { count: index + 1 }),
  }));
  return (
    <Card title={t('property.routine')}>
      <FieldRow>
        <TimeField control={control} name="checkInTime" firstHour={12} />
        <TimeField control={control} name="checkOutTime" firstHour={8} />
      </FieldRow>
      <SelectField
        control={control}
        name="serviceIntervalNights"
        label={t('property.service')}
        placeholder={t('property.noService')}
        options={[{ value: null, label: t('property.noService') }, ...intervalOptions]}
      />
      <SwitchField
        control={control}
        name="showsCleaningStatus"
        label={t('property.showsCleaningStatus')}
        hint={t('property.showsCleaningStatusHint')}
      />
    </Card>
  );
}

function TimeField({ control, name, firstHour }) {
  const { t } = useTranslation();
  const value = useWatch({ control, name });
  const options = buildTimeOptions(firstHour);
  // The API accepts any minute.
  if (!options.some((option) => option.value === value))
    options.unshift({ value, label: formatTimeOfDay(value) });
  return (
    <SelectField control={control} name={name} label={t(`property.${name}`)} options={options} />
  );
}
