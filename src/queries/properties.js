import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getLanguageCode } from '../i18n';
import { buildPropertyKey, PROPERTIES_QUERY_KEY } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { eraseRevokedData } from './revokedAccess';
import { buildCreation, buildEdit, buildWrite } from './writes';
import { fetchLocaleOptions } from '../services/locales';
import {
  createProperty,
  deleteProperty,
  fetchProperties,
  fetchProperty,
  fetchPropertyDeletionPreview,
  updateProperty,
} from '../services/properties';

async function loadProperties({ client, signal }) {
  const properties = await fetchProperties();
  // The `properties` of an aborted request can lack one that the user has just added.
  if (!signal.aborted) {
    eraseRevokedData(client, client.getQueryData(PROPERTIES_QUERY_KEY) ?? [], properties);
  }
  return properties;
}

export function usePropertiesQuery() {
  return useQuery({
    queryKey: PROPERTIES_QUERY_KEY,
    queryFn: loadProperties,
    ...PERSISTED_QUERY,

    // No screen opens without this list, so a full offline cache drops it last.
    meta: { isPersisted: true, isEssential: true },
  });
}

/** `gcTime` is 0, because forms take their `defaultValues` from this query. */
export function usePropertyQuery(propertyId) {
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.PROPERTY_DETAIL),
    queryFn: () => fetchProperty(propertyId),
    gcTime: 0,
  });
}

export function usePropertyDeletionQuery(propertyId) {
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.PROPERTY_DELETION),
    queryFn: () => fetchPropertyDeletionPreview(propertyId),
    gcTime: 0,
  });
}

export function useLocaleOptionsQuery() {
  // Android changes the language without a restart. A new query key has no data, which would
  // unmount the open form and discard its values.
  const [language] = useState(getLanguageCode);
  return useQuery({
    queryKey: [resources.LOCALE_OPTIONS, language],
    queryFn: () => fetchLocaleOptions(language),
    staleTime: Infinity,
  });
}

export function buildPropertyCreation() {
  return buildCreation([resources.PROPERTIES], createProperty);
}

/** The currency and the time zone affect every price and date. */
export function buildPropertyUpdate(propertyId) {
  return buildEdit(
    [
      resources.EXTRAS,
      resources.PROPERTIES,
      resources.PROPERTY_DETAIL,
      resources.UNITS,
      ...resources.RESERVATION_VIEWS,
    ],
    (values, key) => updateProperty(propertyId, values, key),
  );
}

export function buildPropertyDeletion(propertyId) {
  return buildWrite([resources.PROPERTIES], (values, key) =>
    deleteProperty(propertyId, values, key),
  );
}

/** Adds a property that the user has created or joined, so that its screens open at once. */
export function cacheNewProperty(queryClient, property) {
  queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) => [
    ...properties.filter(({ id }) => id !== property.id),
    property,
  ]);
}
