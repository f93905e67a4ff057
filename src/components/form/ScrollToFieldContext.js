import { createContext } from 'react';

/** The function that scrolls a FormLayout or a Sheet to a field's view. It is null outside them. */
export const ScrollToFieldContext = createContext(null);
