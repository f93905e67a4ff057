import { createContext, useContext } from 'react';

export const CurrentPropertyContext = createContext(null);

/** @returns {import('../../../services/schema').PropertyResponse} */
export function useCurrentProperty() {
  return useContext(CurrentPropertyContext);
}

export function useIsOwner() {
  return useCurrentProperty().role === 'owner';
}
