import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SelectAllButton } from './SelectAllButton';
import { UnitSheet } from './UnitSheet';
import { Card, Chip, Field } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { spacing } from '../../../theme';
import { toggleItem } from '../bulkEditForm';

const MAX_UNITS_WITHOUT_SHEET = 4;

export function UnitsCard({ control, units }) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'unitIds' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unitIds = units.map((unit) => unit.id);
  const selection = { selectedIds: field.value, onChange: field.onChange };
  const counts = { selectedCount: field.value.length, totalCount: units.length };

  function renderChip({ item: unit }) {
    const isSelected = field.value.includes(unit.id);
    return (
      <Chip
        role="checkbox"
        aria-checked={isSelected}
        isSelected={isSelected}
        leadingIcon={isSelected ? 'check' : undefined}
        label={unit.name}
        onPress={() => {
          playSelectionHaptic();
          field.onChange(toggleItem(field.value, unit.id));
        }}
      />
    );
  }

  const sheetChip = (
    <Chip
      label={t('bulkEdit.selectedCount', counts)}
      aria-label={t('bulkEdit.openUnitList', counts)}
      trailingIcon="menu-down"
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Card
      title={t('bulkEdit.units')}
      action={<SelectAllButton isInline unitIds={unitIds} {...selection} />}
    >
      <Field ref={ref} error={fieldState.error}>
        <FlatList
          horizontal
          data={units}
          renderItem={renderChip}
          ListHeaderComponent={units.length > MAX_UNITS_WITHOUT_SHEET ? sheetChip : null}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipList}
          contentContainerStyle={styles.chips}
        />
      </Field>
      <UnitSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        units={units}
        {...selection}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chipList: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
