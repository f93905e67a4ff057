import { useTranslation } from 'react-i18next';

import { Chip, DateRangeSheet, Row } from '../../../components';
import { useToday } from '../../../session/useToday';
import { buildPresetPeriods, isPeriodTooLong, isSamePeriod } from '../periods';

const PRESET_NAMES = ['lastYear', 'next90Days'];

export function CustomPeriodSheet({ isOpen, onClose, period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const presets = buildPresetPeriods(today);

  function selectPreset(name) {
    onChange(presets[name]);
    onClose();
  }

  return (
    <DateRangeSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('statistics.period.choose')}
      kind="period"
      today={today}
      value={period}
      validateRange={(range) => (isPeriodTooLong(range) ? t('statistics.period.tooLong') : null)}
      onChange={onChange}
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
