import { useTranslation } from 'react-i18next';

import { Chip, DateRangeSheet, Row, showErrorToast } from '../../../components';
import { useToday } from '../../properties/hooks/useToday';
import { buildPresetPeriods, isPeriodTooLong, isSamePeriod } from '../periods';

const PRESET_NAMES = ['thisYear', 'lastYear', 'next90Days'];

export function CustomPeriodSheet({ isOpen, onClose, period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const presets = buildPresetPeriods(today);

  function selectPreset(name) {
    onChange(presets[name]);
    onClose();
  }

  function selectRange(range) {
    if (isPeriodTooLong(range)) showErrorToast(t('statistics.period.tooLong'));
    else onChange(range);
  }

  return (
    <DateRangeSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('statistics.period.choose')}
      kind="period"
      today={today}
      value={period}
      onChange={selectRange}
    >
      <Row isWrapping>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`statistics.period.${name}`)}
            isSelected={isSamePeriod(period, presets[name])}
            onPress={() => selectPreset(name)}
          />
        ))}
      </Row>
    </DateRangeSheet>
  );
}
