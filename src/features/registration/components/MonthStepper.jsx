import { useTranslation } from 'react-i18next';

import { IconButton, Row, Text } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { shiftMonth } from '../../../utils/dates';

const FIRST_MONTH = '2017-01-01';

/** A month is the ISO date of its first day. */
export function MonthStepper({ month, lastMonth, onChange, style }) {
  const { t } = useTranslation();
  return (
    <Row isSpread style={style}>
      <IconButton
        icon="chevron-left"
        label={t('datePicker.previousMonth')}
        disabled={month <= FIRST_MONTH}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="section">
        {formatDate(month, 'monthYear')}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('datePicker.nextMonth')}
        disabled={month >= lastMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
