import { createContext } from 'react';

/** The function that scrolls a FormLayout to a field's view. It is null outside a FormLayout. */
export const ScrollToFieldContext = createContext(null);
