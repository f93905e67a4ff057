import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { describeQuote, UnitOption } from './UnitOption';
import { Field, OptionSheet, TextButton } from '../../../../components';
import { playSelectionHaptic } from '../../../../device/haptics';
import { useSheetState } from '../../../../hooks/useSheetState';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { spacing } from '../../../../theme';

const MAX_UNITS_WITHOUT_SHEET = 3;

/** Puts `pinnedUnitId` first and the bookable units next, keeping the display order otherwise. */
function sortQuotes(quotes, pinnedUnitId) {
  const getRank = (quote) => (quote.unitId === pinnedUnitId ? 0 : 2 - Number(quote.isBookable));
  return [...quotes].sort((first, second) => getRank(first) - getRank(second));
}

/** A unit that is selected other than by a press in the row is pinned, so that it is in view. */
function usePinnedUnitId(selectedUnitId, pressedUnitId) {
  const [pinnedUnitId, setPinnedUnitId] = useState(selectedUnitId);
  const [previousUnitId, setPreviousUnitId] = useState(selectedUnitId);
  if (selectedUnitId !== previousUnitId) {
    setPreviousUnitId(selectedUnitId);
    if (selectedUnitId !== pressedUnitId) setPinnedUnitId(selectedUnitId);
  }
  return pinnedUnitId;
}

/** A row of units with their prices, and a sheet of all units. */
export function UnitPicker({ ref, quotes, selectedUnitId, onChange, error }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const listRef = useRef(null);
  // `hasSheet` defers building the options, which formats one price per unit.
  const { subject: hasSheet, isOpen: isSheetOpen, openSheet, closeSheet } = useSheetState();
  const [pressedUnitId, setPressedUnitId] = useState(null);
  const pinnedUnitId = usePinnedUnitId(selectedUnitId, pressedUnitId);
  const sortedQuotes = sortQuotes(quotes, pinnedUnitId);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [pinnedUnitId]);

  function selectFromRow(unitId) {
    playSelectionHaptic();
    setPressedUnitId(unitId);
    onChange(unitId);
  }

  function selectFromSheet(unitId) {
    setPressedUnitId(null);
    onChange(unitId);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  return (
    <Field
      ref={ref}
      label={t('reservationForm.freeUnitCount', {
        count: quotes.filter((quote) => quote.isBookable).length,
      })}
      action={
        quotes.length > MAX_UNITS_WITHOUT_SHEET && (
          <TextButton
            label={t('reservationForm.allUnits')}
            isInline
            onPress={() => openSheet(true)}
          />
        )
      }
      error={error}
    >
      <FlatList
        ref={listRef}
        role="radiogroup"
        aria-label={t('reservationForm.unit')}
        horizontal
        data={sortedQuotes}
        keyExtractor={(quote) => quote.unitId}
        renderItem={({ item }) => (
          <UnitOption
            quote={item}
            isSelected={item.unitId === selectedUnitId}
            onPress={() => selectFromRow(item.unitId)}
          />
        )}
        initialNumToRender={5}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {hasSheet && (
        <OptionSheet
          isOpen={isSheetOpen}
          onClose={closeSheet}
          title={t('reservationForm.unit')}
          options={sortQuotes(quotes).map((quote) => ({
            value: quote.unitId,
            label: quote.unitName,
            description: describeQuote(t, quote, currency),
          }))}
          value={selectedUnitId}
          onChange={selectFromSheet}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
