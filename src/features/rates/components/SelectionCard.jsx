import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateRangeChips } from './DateRangeChips';
import { UnitSheet } from './UnitSheet';
import { WeekdayToggles } from './WeekdayToggles';
import {
  Card,
  Chip,
  Column,
  Divider,
  Icon,
  Notice,
  OptionSheet,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useUnitGroupsQuery } from '../../../queries/unitGroups';
import { useToday } from '../../../session/useToday';
import { sizes, spacing } from '../../../theme';
import { describeRangeError } from '../bulkEditForm';
import { describeUnits } from '../bulkEditMessages';
import { findPresetName, formatWeekdays, WEEKDAY_PRESETS } from '../weekdays';

/** The units, dates and weekdays of a bulk edit. */
export function SelectionCard({ control, units }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field: ranges } = useController({ control, name: 'ranges' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const rangeError = describeRangeError(ranges.value);
  return (
    <Card style={styles.card}>
      <Column>
        <UnitsRow control={control} units={units} />
        <Divider />
      </Column>
      <DateRangeChips ranges={ranges.value} onChange={ranges.onChange}>
        <PresetChip weekdays={weekdays.value} onChange={weekdays.onChange} />
      </DateRangeChips>
      <WeekdayToggles weekdays={weekdays.value} onChange={weekdays.onChange} />
      {rangeError && <Notice message={rangeError} />}
      {ranges.value[0]?.from < today && <Notice tint="amber" message={t('bulkEdit.pastDays')} />}
    </Card>
  );
}

function UnitsRow({ control, units }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'unitIds' });
  const { data: unitGroups } = useUnitGroupsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIds = field.value;
  const groups = (unitGroups?.items ?? [])
    .map(({ id, name, unitIds }) => ({
      id,
      name,
      unitIds: unitIds.filter((unitId) => units.some((unit) => unit.id === unitId)),
    }))
    .filter((group) => group.unitIds.length > 0);

  function describeSelection() {
    if (selectedIds.length === 0) return t('bulkEdit.chooseUnits');
    if (selectedIds.length > 1 && selectedIds.length === units.length) {
      return t('bulkEdit.allUnitsShort', { count: units.length });
    }
    const selectedGroups = groups.filter(({ unitIds }) =>
      unitIds.every((unitId) => selectedIds.includes(unitId)),
    );
    return selectedGroups.flatMap((group) => group.unitIds).length === selectedIds.length
      ? selectedGroups.map((group) => group.name).join(', ')
      : describeUnits(selectedIds, units);
  }

  const selectionText = describeSelection();
  return (
    <>
      <Touchable
        aria-label={`${t('bulkEdit.units')}: ${selectionText}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="xs" style={styles.unitsRow}>
          <Text variant="title" style={styles.unitsLabel}>
            {t('bulkEdit.units')}
          </Text>
          <Text variant="title" color="primary" style={styles.unitsValue}>
            {selectionText}
          </Text>
          <Icon name="chevron-right" size={20} color="primary" />
        </Row>
      </Touchable>
      <UnitSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        units={units}
        groups={groups}
        selectedIds={selectedIds}
        onChange={field.onChange}
      />
    </>
  );
}

function PresetChip({ weekdays, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const presetName = findPresetName(weekdays);
  const label = t(`bulkEdit.presets.${presetName ?? 'custom'}`);
  const options = Object.entries(WEEKDAY_PRESETS).map(([name, presetWeekdays]) => ({
    value: name,
    label: t(`bulkEdit.presets.${name}`),
    description: formatWeekdays(presetWeekdays),
  }));

  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('bulkEdit.weekdays')}: ${label}`}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bulkEdit.weekdays')}
        options={options}
        value={presetName}
        onChange={(name) => onChange(WEEKDAY_PRESETS[name])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.sm },
  unitsRow: { minHeight: sizes.input, paddingVertical: spacing.sm },
  unitsLabel: { flexShrink: 0, marginRight: spacing.md },
  unitsValue: { flex: 1, textAlign: 'right' },
});
