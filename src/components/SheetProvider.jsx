import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { Column } from './Layout';
import { getCoveredViewProps, useIsAnySheetOpen } from './openSheets';

/** Displays the sheets of `children` above them. */
export function SheetProvider({ children }) {
  const isCovered = useIsAnySheetOpen();
  return (
    <BottomSheetModalProvider>
      <Column isFlexible {...getCoveredViewProps(isCovered)}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
