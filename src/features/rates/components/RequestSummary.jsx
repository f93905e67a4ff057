import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, Row, Text } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dateFormats';
import { describeChange, describeUnits } from '../bulkEditMessages';
import { findPresetName, formatWeekdays } from '../weekdays';

export function RequestSummary({ request: { unitIds, from, to, weekdays, changes }, units }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const presetName = findPresetName(weekdays);
  return (
    <ListCard>
      <SummaryRow label={t('bulkEdit.units')} value={describeUnits(unitIds, units)} />
      <SummaryRow label={t('bulkEdit.dates')} value={formatDateRange(from, to, 'dayLongMonth')} />
      <SummaryRow
        label={t('bulkEdit.days')}
        value={presetName ? t(`bulkEdit.presets.${presetName}`) : formatWeekdays(weekdays)}
      />
      {Object.entries(changes).map(([field, value]) => (
        <SummaryRow
          key={field}
          label={t(`bulkEdit.fields.${field}`)}
          value={describeChange(field, value, currency)}
        />
      ))}
    </ListCard>
  );
}

function SummaryRow({ label, value }) {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="title" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
