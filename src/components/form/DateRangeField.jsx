import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { formatDateRange } from '../../utils/dateFormats';
import { DateRangeSheet } from '../dates/DateRangeSheet';
import { describeRangeLength } from '../dates/DateRangeSummary';

/** Edits the two date fields `startName` and `endName`. `kind` is "stay", "period" or "nights". */
export function DateRangeField({ control, startName, endName, label, kind, today, renderMonth }) {
  const { t } = useTranslation();
  const start = useController({ control, name: startName });
  const end = useController({ control, name: endName });
  const [isOpen, setIsOpen] = useState(false);
  const startDate = start.field.value;
  const endDate = end.field.value;
  const error = start.fieldState.error ?? end.fieldState.error;

  function registerFieldHandle(handle) {
    start.field.ref(handle);
    end.field.ref(handle);
  }

  function setRange(range) {
    start.field.onChange(range.startDate);
    end.field.onChange(range.endDate);
  }

  return (
    <Field ref={registerFieldHandle} error={error}>
      <PickerButton
        label={label}
        icon="calendar-range"
        text={endDate && formatDateRange(startDate, endDate, 'weekdayDayMonth')}
        textVariant="title"
        placeholder={t('datePicker.chooseDates')}
        detail={endDate && describeRangeLength(t, kind, startDate, endDate)}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        kind={kind}
        today={today}
        renderMonth={renderMonth}

        value={{ startDate, endDate }}
        onChange={setRange}
      />
    </Field>
  );
}
