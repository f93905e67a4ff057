import { useEffect, useId } from 'react';
import { create } from 'zustand';

// `sheetIds` is ordered by the time of opening.
const useOpenSheetStore = create(() => ({ sheetIds: [] }));

export function useIsAnySheetOpen() {
  return useOpenSheetStore(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers a sheet while it `isOpen`. `isCovered` is true while a later sheet is open above it. */
export function useSheetRegistration(isOpen) {
  const sheetId = useId();
  const isCovered = useOpenSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));

  useEffect(() => {
    if (!isOpen) return undefined;
    const { setState } = useOpenSheetStore;
    setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);

  return { isCovered };
}

/**
 * Returns the View props that keep screen readers out of content below a sheet. The sheet's
 * `aria-modal` is not enough: Android ignores it, and iOS hides only that view's siblings.
 */
export function getCoveredViewProps(isCovered) {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // A flattened view would reparent its native children when these props change.
    collapsable: false,
  };
}
