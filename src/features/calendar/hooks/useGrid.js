import { createContext, useContext } from 'react';

export const GridContext = createContext(null);

/** Returns the grid's metrics, its `days`, and the shared values `scrollX` and `isPressSuppressed`. */
export function useGrid() {
  return useContext(GridContext);
}
