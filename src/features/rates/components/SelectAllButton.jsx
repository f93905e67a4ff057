import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components';

/** Adds all `unitIds` to `selectedIds`, or removes them once they are all selected. */
export function SelectAllButton({ unitIds, selectedIds, onChange, isInline }) {
  const { t } = useTranslation();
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
