import { useTranslation } from 'react-i18next';

import { SelectAllButton } from './SelectAllButton';
import { Button, MultiOptionSheet } from '../../../components';

/** Selects among many `units`. "Select all" applies to the units that match the search. */
export function UnitSheet({ isOpen, onClose, units, selectedIds, onChange }) {
  const { t } = useTranslation();
  const counts = { selectedCount: selectedIds.length, totalCount: units.length };
  return (
    <MultiOptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bulkEdit.units')}
      subtitle={t('bulkEdit.selectedCount', counts)}
      options={units.map((unit) => ({ value: unit.id, label: unit.name }))}
      values={selectedIds}
      onChange={onChange}
      renderSearchAction={(matchingOptions) => (
        <SelectAllButton
          unitIds={matchingOptions.map((option) => option.value)}
          selectedIds={selectedIds}
          onChange={onChange}
        />
      )}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
}
