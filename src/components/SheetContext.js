import { createContext } from 'react';

/** True inside a Sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);
