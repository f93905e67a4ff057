import { createContext, useContext } from 'react';

export const GridContext = createContext(null);
// Apart from GridContext, so that its change does not render the mounted cells again.
export const IsFullyMountedContext = createContext(true);

/**
 * Returns the grid's metrics, model and handlers, the shared values `scrollX` and
 * `isPressSuppressed`, and `t` and `currency`, which save each cell two subscriptions.
 */
export function useGrid() {
  return useContext(GridContext);
}

/** False during the first paint, which has only what is in view. */
export function useIsFullyMounted() {
  return useContext(IsFullyMountedContext);
}

export function useMountedColumnCount() {
  const { days, visibleColumnCount } = useGrid();
  return useIsFullyMounted() ? days.length : visibleColumnCount;
}
