import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ROW_HEIGHT, SortableUnitRow } from './SortableUnitRow';
import { OptionSheet } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { useSheetState } from '../../../hooks/useSheetState';
import { spacing } from '../../../theme';
import { moveUnitId } from '../unitOrder';

/** Shows `units` in the order of `unitIds`. Only the rows near the viewport are mounted. */
export function SortableUnitList({ units, unitIds, onChange }) {
  const { t } = useTranslation();
  const pageHeight = useWindowDimensions().height;
  const [pageIndex, setPageIndex] = useState(0);
  const { subject: selectedUnitId, isOpen, openSheet, closeSheet } = useSheetState();
  const indexesById = new Map(unitIds.map((id, index) => [id, index]));
  const namesById = new Map(units.map((unit) => [unit.id, unit.name]));

  function isNearViewport(unit) {
    const pageOffset = (indexesById.get(unit.id) * ROW_HEIGHT) / pageHeight - pageIndex;
    return pageOffset >= -1 && pageOffset <= 2;
  }

  function moveUnit(unitId, targetIndex) {
    playSelectionHaptic();
    onChange(moveUnitId(unitIds, unitId, targetIndex));
  }

  return (
    <>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.y / pageHeight))
        }
        contentContainerStyle={{ height: units.length * ROW_HEIGHT + spacing.sm }}
      >
        {/* The views keep their original order, because moving a view would cancel its gesture. */}
        {units.filter(isNearViewport).map((unit) => (
          <SortableUnitRow
            key={unit.id}
            unit={unit}
            index={indexesById.get(unit.id)}
            lastIndex={units.length - 1}
            onMove={moveUnit}
            onPress={() => openSheet(unit.id)}
          />
        ))}
      </ScrollView>
      <OptionSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('units.reorder.moveTo')}
        options={unitIds.map((id, index) => ({
          value: index,
          label: `${index + 1}. ${namesById.get(id)}`,
        }))}
        value={indexesById.get(selectedUnitId)}
        onChange={(targetIndex) => moveUnit(selectedUnitId, targetIndex)}
      />
    </>
  );
}
