import { createContext, useContext } from 'react';

/** Messages by field name, for prefilled values that the user should check. */
export const FieldWarningsContext = createContext(undefined);

/** Returns the warning for the field `name`, until `fieldState` is dirty. */
export function useFieldWarning(name, fieldState) {
  const warning = useContext(FieldWarningsContext)?.[name];
  return warning && !fieldState.isDirty ? warning : undefined;
}
