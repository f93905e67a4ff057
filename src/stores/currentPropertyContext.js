import { createContext, useContext } from 'react';

/** The PropertyResponse that the screens show. It is null for a user without a property. */
export const CurrentPropertyContext = createContext(null);

export function usePropertyId() {
  return useContext(CurrentPropertyContext).id;
}
