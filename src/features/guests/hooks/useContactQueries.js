import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { usePreviousDataWhileOnline } from '../../../hooks/usePreviousDataWhileOnline';
import { fetchContact, fetchContacts, fetchContactStays } from '../../../services/contacts';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { PAGED_QUERY } from '../../../services/pagedQuery';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

const SUGGESTION_DELAY_MS = 200;
const MIN_SUGGESTION_TEXT_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;

/** Searches are not kept offline. */
export function useContactListQuery(searchText) {
  const propertyId = useCurrentProperty().id;
  return useInfiniteQuery({
    queryKey: ['property', propertyId, 'contacts', searchText],
    queryFn: ({ pageParam }) => fetchContacts({ propertyId, q: searchText, cursor: pageParam }),
    placeholderData: usePreviousDataWhileOnline(),
    ...PAGED_QUERY,
    ...(searchText ? {} : PERSISTED_QUERY),
  });
}

export function useContactQuery(contactId) {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'contact', contactId],
    queryFn: () => fetchContact(contactId),
    ...PERSISTED_QUERY,
  });
}

export function useContactStaysQuery(contactId) {
  const propertyId = useCurrentProperty().id;
  return useInfiniteQuery({
    queryKey: ['property', propertyId, 'contactStays', contactId],
    queryFn: ({ pageParam }) => fetchContactStays(contactId, pageParam),
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
  });
}

/** Returns the contacts that match a name being typed. A failed request suggests nobody. */
export function useContactSuggestions(typedName) {
  const propertyId = useCurrentProperty().id;
  const [searchText] = useDebounce(typedName.trim(), SUGGESTION_DELAY_MS);
  const isSearchable = searchText.length >= MIN_SUGGESTION_TEXT_LENGTH;
  const { data: page } = useQuery({
    queryKey: ['property', propertyId, 'contactSuggestions', searchText],
    queryFn: () => fetchContacts({ propertyId, q: searchText, limit: MAX_SUGGESTION_COUNT }),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });
  return isSearchable && page ? page.items : [];
}
