import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { formatDate } from '../../utils/dateFormats';
import { DateSheet } from '../dates/DateSheet';

/** `sheetProps` are `today`, `minDate` and `maxDate` of DateSheet. */
export function DateField({ control, name, label, hint, action, ...sheetProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field ref={ref} label={label} hint={hint} action={action} error={fieldState.error}>
      <PickerButton
        label={label}
        icon="calendar-outline"
        text={field.value && formatDate(field.value, 'weekdayDayMonth')}
        placeholder={t('datePicker.chooseDate')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={field.value}
        onChange={field.onChange}
        {...sheetProps}
      />
    </Field>
  );
}
