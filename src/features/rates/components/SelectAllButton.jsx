import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components';

/** Adds all `units` to `selectedIds`, or removes them once they are all selected. */
export function SelectAllButton({ units, selectedIds, onChange, isInline }) {
  const { t } = useTranslation();
  const unitIds = units.map((unit) => unit.id);
  const otherIds = selectedIds.filter((id) => !unitIds.includes(id));
  const areAllSelected = unitIds.every((id) => selectedIds.includes(id));
  return (
    <TextButton
      isInline={isInline}
      label={areAllSelected ? t('bulkEdit.clearAll') : t('bulkEdit.selectAll')}
      onPress={() => onChange(areAllSelected ? otherIds : [...otherIds, ...unitIds])}
    />
  );
}
