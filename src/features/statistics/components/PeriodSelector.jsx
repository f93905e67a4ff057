import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Row, SegmentedControl } from '../../../components';
import { formatPeriod } from '../periods';

const MODES = ['thisMonth', 'lastMonth', 'custom'];

export function PeriodSelector({ mode, period, onMonthPress, onCustomPress }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('statistics.period.label')}
        options={MODES.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={mode}
        onChange={(value) => (value === 'custom' ? onCustomPress() : onMonthPress(value))}
      />
      {mode === 'custom' && (
        <Row style={styles.customPeriod}>
          <Chip
            label={formatPeriod(period)}
            aria-label={t('statistics.period.change', { period: formatPeriod(period) })}
            leadingIcon="calendar-range"
            trailingIcon="chevron-down"
            isSelected
            onPress={onCustomPress}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ customPeriod: { justifyContent: 'center' } });
