import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button, Chip, Column, MultiOptionSheet, TextButton } from '../../../components';
import { spacing } from '../../../theme';

/** Adds all `unitIds` to `selectedIds`, or removes them once they are all selected. */
function toggleUnits(selectedIds, unitIds) {
  const otherIds = selectedIds.filter((id) => !unitIds.includes(id));
  return areAllSelected(selectedIds, unitIds) ? otherIds : [...otherIds, ...unitIds];
}

function areAllSelected(selectedIds, unitIds) {
  return unitIds.every((id) => selectedIds.includes(id));
}

/** Selects `units` singly or by `groups`. "Select all" applies to the units that match the search. */
export function UnitSheet({ isOpen, onClose, units, groups, selectedIds, onChange }) {
  const { t } = useTranslation();
  const counts = { selectedCount: selectedIds.length, totalCount: units.length };

  function renderSelectAllButton(matchingOptions) {
    const unitIds = matchingOptions.map((option) => option.value);
    return (
      <TextButton
        label={t(areAllSelected(selectedIds, unitIds) ? 'bulkEdit.clearAll' : 'bulkEdit.selectAll')}
        onPress={() => onChange(toggleUnits(selectedIds, unitIds))}
      />
    );
  }

  return (
    <MultiOptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bulkEdit.units')}
      subtitle={t('bulkEdit.selectedCount', counts)}
      options={units.map((unit) => ({ value: unit.id, label: unit.name }))}
      values={selectedIds}
      onChange={onChange}
      renderSearchAction={renderSelectAllButton}
      footer={
        <Column gap="sm">
          <GroupChips units={units} groups={groups} selectedIds={selectedIds} onChange={onChange} />
          <Button label={t('common.done')} onPress={onClose} />
        </Column>
      }
    />
  );
}

/** While every unit is selected, a group's chip selects that group alone. */
function GroupChips({ units, groups, selectedIds, onChange }) {
  const { t } = useTranslation();
  const allIds = units.map((unit) => unit.id);
  const hasAllUnits = areAllSelected(selectedIds, allIds);
  const idsToToggle = hasAllUnits ? [] : selectedIds;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <GroupChip
        label={t('bulkEdit.everyUnit')}
        isSelected={hasAllUnits}
        onPress={() => onChange(hasAllUnits ? [] : allIds)}
      />
      {groups.map(({ id, name, unitIds }) => (
        <GroupChip
          key={id}
          label={name}
          isSelected={areAllSelected(idsToToggle, unitIds)}
          onPress={() => onChange(toggleUnits(idsToToggle, unitIds))}
        />
      ))}
    </ScrollView>
  );
}

function GroupChip({ isSelected, ...props }) {
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      leadingIcon={isSelected ? 'check' : 'select-group'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
