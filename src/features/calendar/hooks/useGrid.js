import { createContext, useContext } from 'react';

export const GridContext = createContext(null);

/**
 * Returns the grid's metrics, its `days`, the shared values `scrollX` and `isPressSuppressed`, and
 * `t`, which saves each cell a subscription to the language.
 */
export function useGrid() {
  return useContext(GridContext);
}
