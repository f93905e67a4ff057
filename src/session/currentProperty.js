import { useContext } from 'react';

import { CurrentPropertyContext } from '../stores/currentPropertyContext';

/** @returns {import('../services/schema').PropertyResponse} */
export function useCurrentProperty() {
  return useContext(CurrentPropertyContext);
}

/** @param {import('../services/schema').Permission} permission */
export function hasPermission(property, permission) {
  return property.permissions.includes(permission);
}

/** @param {import('../services/schema').Permission} permission */
export function useHasPermission(permission) {
  return hasPermission(useCurrentProperty(), permission);
}
