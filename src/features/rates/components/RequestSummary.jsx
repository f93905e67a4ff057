import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, Row, Text } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import {
  describePriceChange,
  describeRanges,
  describeRestrictions,
  describeUnits,
} from '../bulkEditMessages';
import { findPresetName, formatWeekdays } from '../weekdays';

export function RequestSummary({ request: { unitIds, ranges, weekdays, changes }, units }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const presetName = findPresetName(weekdays);
  const valuesByLabelKey = {
    units: describeUnits(unitIds, units),
    dates: describeRanges(ranges),
    days: presetName ? t(`bulkEdit.presets.${presetName}`) : formatWeekdays(weekdays),
    price: describePriceChange(changes, currency),
    restrictions: describeRestrictions(changes),
  };
  return (
    <ListCard>
      {Object.entries(valuesByLabelKey)
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <Row key={labelKey} accessible gap="lg" style={styles.row}>
            <Text color="textSecondary">{t(`bulkEdit.${labelKey}`)}</Text>
            <Text variant="title" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
