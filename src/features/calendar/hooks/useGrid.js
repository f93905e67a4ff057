import { createContext, useContext } from 'react';

export const GridContext = createContext(null);

/** Returns the fields of `calculateGridMetrics`, the `days` and the shared value `scrollX`. */
export function useGrid() {
  return useContext(GridContext);
}
