import * as resources from './resources';

export const PROPERTIES_QUERY_KEY = [resources.PROPERTIES];
export const NOTIFICATIONS_QUERY_KEY = [resources.NOTIFICATIONS];

/** `parts` are a resource and its parameters. Without them, the key matches the whole property. */
export function buildPropertyKey(propertyId, ...parts) {
  return ['property', propertyId, ...parts];
}

/** `propertyId` is undefined for a query that belongs to the user or the device. */
export function parseKey([prefix, propertyId, resource]) {
  return prefix === 'property' ? { propertyId, resource } : { resource: prefix };
}
