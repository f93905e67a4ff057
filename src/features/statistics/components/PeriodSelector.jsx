import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, SegmentedControl, Text } from '../../../components';
import { useToday } from '../../../session/useToday';
import { spacing } from '../../../theme';
import {
  buildPresetPeriods,
  formatPeriod,
  getPeriodKind,
  isPeriodSupported,
  isSamePeriod,
  stepPeriod,
} from '../periods';

const MONTH_PRESETS = ['thisMonth', 'lastMonth'];
const SEGMENTS = [...MONTH_PRESETS, 'year', 'custom'];

export function PeriodSelector({ period, onChange, onCustomPress }) {
  const { t } = useTranslation();
  const presets = buildPresetPeriods(useToday());
  const kind = getPeriodKind(period);
  // A month that the arrows have reached selects no segment.
  const segment = MONTH_PRESETS.find((name) => isSamePeriod(period, presets[name])) ?? kind;

  function selectSegment(name) {
    if (name === 'custom') onCustomPress();
    else onChange(name === 'year' ? presets.thisYear : presets[name]);
  }

  function renderArrow(direction, name, icon) {
    const adjacentPeriod = stepPeriod(period, direction);
    return (
      <IconButton
        icon={icon}
        label={t(`statistics.period.${name}.${kind}`)}
        disabled={!isPeriodSupported(adjacentPeriod)}
        onPress={() => onChange(adjacentPeriod)}
      />
    );
  }

  return (
    <Column style={styles.selector}>
      <SegmentedControl
        label={t('statistics.period.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
      <Row isSpread>
        {renderArrow(-1, 'previous', 'chevron-left')}
        <Text role="heading" aria-live="polite" variant="section" isCentered>
          {formatPeriod(period)}
        </Text>
        {renderArrow(1, 'next', 'chevron-right')}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  selector: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
