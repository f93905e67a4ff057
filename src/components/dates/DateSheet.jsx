import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DatePicker } from './DatePicker';

/** Picks one date from `minDate` to `maxDate`. Both bounds are optional and inclusive. */
export function DateSheet({ isOpen, onClose, title, value, onChange, today, minDate, maxDate }) {
  const { t } = useTranslation();
  const isTodayAllowed = (minDate ?? today) <= today && today <= (maxDate ?? today);

  function selectDate(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DatePicker
        today={today}
        startDate={value}
        minDate={minDate}
        maxDate={maxDate}
        onDayPress={selectDate}
      />
      {isTodayAllowed && (
        <Button label={t('common.today')} variant="tinted" onPress={() => selectDate(today)} />
      )}
    </Sheet>
  );
}
