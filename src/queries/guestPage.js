import { useQuery } from '@tanstack/react-query';

import { GUEST_VIEWS } from './guests';
import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import {
  acceptSubmissions,
  correctSubmission,
  createGuestLink,
  discardSubmission,
  fetchGuestLink,
  fetchHostProfile,
  fetchSubmissions,
  revokeGuestLink,
  updateHostProfile,
} from '../services/guestPage';
import { usePropertyId } from '../stores/currentPropertyContext';

const SUBMISSION_VIEWS = [...resources.DETAIL_VIEWS, resources.GUEST_SUBMISSIONS];

/** The link is a secret, so it is not persisted and `gcTime` is 0. */
export function useGuestLinkQuery(reservationId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.GUEST_LINK, reservationId),
    queryFn: () => fetchGuestLink(reservationId),
    gcTime: 0,
  });
}

/** The response holds document numbers, so it is not persisted and `gcTime` is 0. */
export function useSubmissionsQuery(reservationId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.GUEST_SUBMISSIONS, reservationId),
    queryFn: () => fetchSubmissions(reservationId),
    gcTime: 0,
  });
}

export function useHostProfileQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.HOST_PROFILE),
    queryFn: () => fetchHostProfile(propertyId),
    // Its form must not start from the values before the last edit.
    gcTime: 0,
  });
}

export function buildGuestLinkCreation(reservationId) {
  return buildWrite([resources.GUEST_LINK], (_, key) => createGuestLink(reservationId, key));
}

export function buildGuestLinkRevocation(reservationId) {
  return buildWrite([resources.GUEST_LINK], (_, key) => revokeGuestLink(reservationId, key));
}

export function buildSubmissionAcceptance(reservationId) {
  return buildCreation(
    [...SUBMISSION_VIEWS, ...GUEST_VIEWS, ...resources.RESERVATION_VIEWS],
    (body, key) => acceptSubmissions(reservationId, body, key),
  );
}

export function buildSubmissionCorrection(submissionId) {
  return buildWrite([resources.GUEST_SUBMISSIONS], (values, key) =>
    correctSubmission(submissionId, values, key),
  );
}

export function buildSubmissionDiscard(submissionId) {
  return buildWrite(SUBMISSION_VIEWS, (_, key) => discardSubmission(submissionId, key));
}

export function buildHostProfileUpdate(propertyId) {
  return buildEdit([resources.HOST_PROFILE], (values, key) =>
    updateHostProfile({ ...values, propertyId }, key),
  );
}
