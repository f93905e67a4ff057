import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeQuote, UnitOption } from './UnitOption';
import { Column, Field, OptionSheet, TextButton } from '../../../../components';
import { playSelectionHaptic } from '../../../../device/haptics';
import { useSheetState } from '../../../../hooks/useSheetState';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { hasSurcharges } from '../../quoteLines';
import { isAvailable } from '../../reservationForm';

const MAX_UNITS_WITHOUT_SHEET = 3;

/** Puts `pinnedUnitId` first and the available units next, keeping the display order otherwise. */
function sortQuotes(quotes, pinnedUnitId) {
  const getRank = (quote) => (quote.unitId === pinnedUnitId ? 0 : 2 - Number(isAvailable(quote)));
  return [...quotes].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the first of `sortedQuotes`. The selected one replaces the last if it ranks lower. */
function listVisibleQuotes(sortedQuotes, selectedUnitId) {
  const selectedIndex = sortedQuotes.findIndex((quote) => quote.unitId === selectedUnitId);
  if (selectedIndex < MAX_UNITS_WITHOUT_SHEET)
    return sortedQuotes.slice(0, MAX_UNITS_WITHOUT_SHEET);
  return [...sortedQuotes.slice(0, MAX_UNITS_WITHOUT_SHEET - 1), sortedQuotes[selectedIndex]];
}

/** A unit that is selected other than by a press in the list is pinned, so that it is in view. */
function usePinnedUnitId(selectedUnitId, pressedUnitId) {
  const [pinnedUnitId, setPinnedUnitId] = useState(selectedUnitId);
  const [previousUnitId, setPreviousUnitId] = useState(selectedUnitId);
  if (selectedUnitId !== previousUnitId) {
    setPreviousUnitId(selectedUnitId);
    if (selectedUnitId !== pressedUnitId) setPinnedUnitId(selectedUnitId);
  }
  return pinnedUnitId;
}

/** The first units with their prices, and a sheet of all units. */
export function UnitPicker({ ref, quotes, selectedUnitId, onChange, error }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  // `hasSheet` defers building the options, which formats one price per unit.
  const { subject: hasSheet, isOpen: isSheetOpen, openSheet, closeSheet } = useSheetState();
  const [pressedUnitId, setPressedUnitId] = useState(null);
  const pinnedUnitId = usePinnedUnitId(selectedUnitId, pressedUnitId);

  function selectFromList(unitId) {
    playSelectionHaptic();
    setPressedUnitId(unitId);
    onChange(unitId);
  }

  function selectFromSheet(unitId) {
    setPressedUnitId(null);
    onChange(unitId);
  }

  return (
    <Field
      ref={ref}
      label={t('reservationForm.freeUnitCount', {
        count: quotes.filter(isAvailable).length,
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
      hint={quotes.filter(isAvailable).some(hasSurcharges) && t('reservationForm.wholePrices')}
      error={error}
    >
      <Column role="radiogroup" aria-label={t('reservationForm.unit')} gap="sm">
        {listVisibleQuotes(sortQuotes(quotes, pinnedUnitId), selectedUnitId).map((quote) => (
          <UnitOption
            key={quote.unitId}
            quote={quote}
            isSelected={quote.unitId === selectedUnitId}
            onPress={() => selectFromList(quote.unitId)}
          />
        ))}
      </Column>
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
