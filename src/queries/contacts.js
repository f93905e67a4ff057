import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { buildPropertyKey } from './keys';
import { PAGED_QUERY, PERSISTED_QUERY, usePreviousDataWhileOnline } from './queryOptions';
import * as resources from './resources';
import { fetchContact, fetchContacts, fetchContactStays } from '../services/contacts';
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
export function useContactSuggestions(typedName) {
  const propertyId = usePropertyId();
  const [searchText] = useDebounce(typedName.trim(), SUGGESTION_DELAY_MS);
  const isSearchable = searchText.length >= MIN_SUGGESTION_TEXT_LENGTH;
  const { data: page } = useQuery({
    queryKey: buildPropertyKey(propertyId, resources.CONTACT_SUGGESTIONS, searchText),
    queryFn: () => fetchContacts({ propertyId, q: searchText, limit: MAX_SUGGESTION_COUNT }),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });
  return isSearchable && page ? page.items : [];
}
