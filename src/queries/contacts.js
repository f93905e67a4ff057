import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { buildPropertyKey, parseKey } from './keys';
import { PAGED_QUERY, PERSISTED_QUERY, usePreviousDataWhileOnline } from './queryOptions';
import * as resources from './resources';
import { buildEdit, buildWrite } from './writes';
import {
  dismissDuplicate,
  eraseContact,
  fetchContact,
  fetchContacts,
  fetchContactStays,
  fetchDuplicates,
  fetchErasurePreview,
  mergeContacts,
  updateContact,
} from '../services/contacts';
import { usePropertyId } from '../stores/currentPropertyContext';

const SUGGESTION_DELAY_MS = 200;
const MIN_SUGGESTION_TEXT_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;

/** Only the list without `searchText` is persisted. */
export function useContactListQuery(searchText) {
  const propertyId = usePropertyId();
  return useInfiniteQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACTS, searchText),
    queryFn: ({ pageParam }) => fetchContacts({ propertyId, q: searchText, cursor: pageParam }),
    placeholderData: usePreviousDataWhileOnline(),
    ...PAGED_QUERY,
    ...(searchText ? {} : PERSISTED_QUERY),
  });
}

export function useContactQuery(contactId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT, contactId),
    queryFn: () => fetchContact(contactId),
    ...PERSISTED_QUERY,
  });
}

export function useContactStaysQuery(contactId) {
  const propertyId = usePropertyId();
  return useInfiniteQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT_STAYS, contactId),
    queryFn: ({ pageParam }) => fetchContactStays(contactId, pageParam),
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
  });
}

/** Returns the contacts that match a name being typed. A failed request suggests nobody. */
export function useContactSuggestions(typedName, limit = MAX_SUGGESTION_COUNT) {
  const propertyId = usePropertyId();
  const [searchText] = useDebounce(typedName.trim(), SUGGESTION_DELAY_MS);
  const isSearchable = searchText.length >= MIN_SUGGESTION_TEXT_LENGTH;
  const { data: page } = useQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT_SUGGESTIONS, searchText, limit),
    queryFn: () => fetchContacts({ propertyId, q: searchText, limit }),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });
  return isSearchable && page ? page.items : [];
}

export function useDuplicatesQuery(contactId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT_DUPLICATES, contactId),
    queryFn: () => fetchDuplicates(contactId),
  });
}

export function useErasurePreviewQuery(contactId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT_ERASURE, contactId),
    queryFn: () => fetchErasurePreview(contactId),
    gcTime: 0,
  });
}

/** Only a changed note is checked against `version`, because it can hold a colleague's text too. */
export function buildContactUpdate(contactId) {
  return buildEdit(
    resources.RESERVATION_VIEWS,
    (values, key) => updateContact(contactId, values, key),
    { linkedFields: ['note', 'version'] },
  );
}

export function buildContactMerge(contactId) {
  return buildWrite(resources.RESERVATION_VIEWS, (duplicateId, key) =>
    mergeContacts(contactId, duplicateId, key),
  );
}

export function buildDuplicateDismissal(contactId) {
  return buildWrite([resources.CONTACT_DUPLICATES], (duplicateId, key) =>
    dismissDuplicate(contactId, duplicateId, key),
  );
}

export function buildContactErasure(contactId) {
  return buildWrite([...resources.RESERVATION_VIEWS, resources.RETENTION], (_, key) =>
    eraseContact(contactId, key),
  );
}

/**
 * Drops each cached response that refers to a deleted contact, also from the offline cache. The
 * inbox and the Calendar have only the name.
 */
export function evictContact(queryClient, { id, name }) {
  function refersToContact({ queryKey, state }) {
    if (!resources.RESERVATION_VIEWS.includes(parseKey(queryKey).resource)) return false;
    const content = JSON.stringify(state.data ?? null);
    return content.includes(id) || content.includes(JSON.stringify(name));
  }
  return queryClient.resetQueries({ predicate: refersToContact });
}
