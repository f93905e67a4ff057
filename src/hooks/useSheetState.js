import { useCallback, useState } from 'react';

/** `subject` outlives `isOpen`, so that a sheet keeps its content while it slides out. */
export function useSheetState() {
  const [subject, setSubject] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((newSubject) => {
    setSubject(newSubject);
    setIsOpen(true);
  }, []);
  return { subject, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
