import { createContext, useContext } from 'react';

/** Messages by field name, for prefilled values that the user should check. */
export const FieldWarningsContext = createContext(undefined);

/** A warning ends when its field is edited. */
export function useFieldWarning(name, fieldState) {
  const warning = useContext(FieldWarningsContext)?.[name];
  return warning && !fieldState.isDirty ? warning : undefined;
}
