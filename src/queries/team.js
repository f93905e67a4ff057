import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  acceptInvite,
  changeMemberRole,
  createInvite,
  fetchReceivedInviteStatus,
  fetchTeam,
  previewInvite,
  removeMember,
  resendInvite,
  revokeInvite,
} from '../services/team';
import { usePropertyId } from '../stores/currentPropertyContext';

const RECEIVED_INVITE_QUERY_KEY = [resources.RECEIVED_INVITE];

const MEMBER_VIEWS = [resources.PROPERTIES, resources.TEAM];

export function useTeamQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.TEAM),
    queryFn: () => fetchTeam(propertyId),
    enabled: useRetryWhileFocused(),
    ...PERSISTED_QUERY,
  });
}

export function useReceivedInviteQuery({ enabled }) {
  return useQuery({
    queryKey: RECEIVED_INVITE_QUERY_KEY,
    queryFn: fetchReceivedInviteStatus,
    enabled,
    // A changed `hasPendingInvite` would replace the stack and discard the values of PropertySetup.
    staleTime: 'static',
  });
}

export function useInvitePreviewQuery(inviteCode) {
  return useQuery({
    queryKey: [resources.INVITE_PREVIEW, inviteCode],
    queryFn: () => previewInvite(inviteCode),
    // Each request counts against the server's limit on code attempts.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function buildInviteCreation(propertyId) {
  return buildCreation([resources.TEAM], (values, key) =>
    createInvite({ ...values, propertyId }, key),
  );
}

export function buildInviteResend(inviteId) {
  return buildWrite([resources.TEAM], (_, key) => resendInvite(inviteId, key));
}

export function buildInviteRevocation(inviteId) {
  return {
    ...buildWrite([resources.TEAM], (_, key) => revokeInvite(inviteId, key)),
    getSubject: () => `revoke ${inviteId}`,
  };
}

/** The write takes the invite code. */
export function buildInviteAcceptance() {
  return buildWrite([resources.PROPERTIES], acceptInvite);
}

export function buildRoleChange(propertyId, userId) {
  return buildWrite(MEMBER_VIEWS, (role, key) => changeMemberRole(propertyId, userId, role, key));
}

export function buildMemberRemoval(propertyId, userId) {
  return buildWrite(MEMBER_VIEWS, (_, key) => removeMember(propertyId, userId, key));
}

export function clearReceivedInvite(queryClient) {
  queryClient.setQueryData(RECEIVED_INVITE_QUERY_KEY, { hasPendingInvite: false });
}
