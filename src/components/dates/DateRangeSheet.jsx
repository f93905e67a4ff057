import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { DatePicker } from './DatePicker';
import { DateRangeSummary } from './DateRangeSummary';

/**
 * Picks `{ startDate, endDate }`. A range of `kind` "stay" has at least one night; a "period" can
 * be a single day. `children` are shown above the calendar. The optional `validateRange` takes a
 * complete range and returns an error message, or null.
 */
export function DateRangeSheet({ isOpen, onClose, title, onChange, children, ...pickerProps }) {
  function confirmRange(range) {
    onChange(range);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <DateRangePicker onConfirm={confirmRange} {...pickerProps} />
    </Sheet>
  );
}

function DateRangePicker({ kind, value, validateRange, onConfirm, ...pickerProps }) {
  const { t } = useTranslation();
  const [{ startDate, endDate }, setRange] = useState(value ?? { startDate: null, endDate: null });
  const errorMessage = endDate && validateRange?.({ startDate, endDate });

  function selectDay(date) {
    const completesRange = startDate && !endDate && date > startDate;
    setRange(completesRange ? { startDate, endDate: date } : { startDate: date, endDate: null });
  }

  return (
    <>
      <DateRangeSummary
        kind={kind}
        startDate={startDate}
        endDate={endDate}
        onEndPress={() => setRange({ startDate, endDate: null })}
      />
      <DatePicker startDate={startDate} endDate={endDate} onDayPress={selectDay} {...pickerProps} />
      {errorMessage && <Notice message={errorMessage} />}
      <Button
        label={t('common.done')}
        disabled={Boolean(errorMessage) || (kind === 'stay' ? !endDate : !startDate)}
        onPress={() => onConfirm({ startDate, endDate: endDate ?? startDate })}
      />
    </>
  );
}
