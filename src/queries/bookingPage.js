import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildEdit, buildWrite } from './writes';
import {
  deletePhoto,
  fetchBookingPage,
  makeCoverPhoto,
  updateBookingPage,
  updateListing,
  uploadPhoto,
} from '../services/bookingPage';
import { usePropertyId } from '../stores/currentPropertyContext';

const PAGE_VIEWS = [resources.BOOKING_PAGE];

export function useBookingPageQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.BOOKING_PAGE),
    queryFn: () => fetchBookingPage(propertyId),
    // It also follows units, company details and the reply address, which other screens edit.
    staleTime: 0,
    gcTime: 0,
  });
}

/** Nests each form field named like `headline_de` as `{ headline: { de } }`. */
function nestTranslations(values) {
  const body = {};
  for (const [fieldName, value] of Object.entries(values)) {
    const [name, language] = fieldName.split('_');
    body[name] = language ? { ...body[name], [language]: value } : value;
  }
  return body;
}

export function buildBookingPageUpdate(propertyId) {
  // Turning the page on creates its channel.
  return buildEdit([...PAGE_VIEWS, resources.CHANNELS], (values, key) =>
    updateBookingPage({ ...nestTranslations(values), propertyId }, key),
  );
}

export function buildListingUpdate(listingId) {
  return buildEdit(PAGE_VIEWS, (values, key) =>
    updateListing(listingId, nestTranslations(values), key),
  );
}

/** The write takes one picked image. */
export function buildPhotoUpload(propertyId, unitId) {
  return buildWrite(PAGE_VIEWS, (file) => uploadPhoto(propertyId, unitId, file));
}

export function buildCoverChange() {
  return { ...buildWrite(PAGE_VIEWS, makeCoverPhoto), getSubject: (id) => `cover ${id}` };
}

export function buildPhotoDeletion() {
  return { ...buildWrite(PAGE_VIEWS, deletePhoto), getSubject: (id) => `delete photo ${id}` };
}
