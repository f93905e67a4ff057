import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SelectAllButton } from './SelectAllButton';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  Icon,
  ListRow,
  Row,
  SearchField,
  Sheet,
} from '../../../components';
import { spacing } from '../../../theme';
import { matchesSearchText } from '../../../utils/text';
import { toggleItem } from '../bulkEditForm';

/** Selects among many `units`. "Select all" applies to the units that match the search. */
export function UnitSheet({ isOpen, onClose, units, selectedIds, onChange }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const counts = { selectedCount: selectedIds.length, totalCount: units.length };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bulkEdit.units')}
      subtitle={t('bulkEdit.selectedCount', counts)}
      isFullHeight
    >
      <UnitChecklist units={units} selectedIds={selectedIds} onChange={onChange} />
      <Button
        label={t('common.done')}
        onPress={onClose}
        style={{ marginBottom: insets.bottom + spacing.md }}
      />
    </Sheet>
  );
}

function UnitChecklist({ units, selectedIds, onChange }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingUnits = units.filter((unit) => matchesSearchText(unit.name, searchText));

  function renderUnit({ item: unit }) {
    const isSelected = selectedIds.includes(unit.id);
    const icon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={unit.name}
        trailing={<Icon name={icon} size={24} color={isSelected ? 'primary' : 'textMuted'} />}
        onPress={() => onChange(toggleItem(selectedIds, unit.id))}
      />
    );
  }

  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <SearchField placeholder={t('common.search')} onSearch={setSearchText} delayMs={0} />
        </Column>
        {matchingUnits.length > 0 && (
          <SelectAllButton units={matchingUnits} selectedIds={selectedIds} onChange={onChange} />
        )}
      </Row>
      <BottomSheetFlatList
        data={matchingUnits}
        renderItem={renderUnit}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="magnify" tint="grey" title={t('common.noMatches')} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
